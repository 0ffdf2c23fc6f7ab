import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';
import { BLANK_OPTION, type FieldFormValues } from '@/lib/templates/fieldForm';
import { getCopyName } from '@/lib/templates/templateContent';

import { ActionSheet, type Action } from '../ActionSheet';

const getOptionLabel = (index: number) => translate('templates.options.label', { number: index + 1 });

export function OptionRows() {
  const { control, getValues, setFocus } = useFormContext<FieldFormValues>();
  const { fields: rows, append, insert, move, remove } = useFieldArray({ control, name: 'options' });
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const isFull = rows.length >= INPUT_LIMITS.fieldOptionCount;

  function focusNextRow(index: number) {
    if (index < rows.length - 1) setFocus(`options.${index + 1}.text`);
    else if (!isFull && getValues(`options.${index}.text`).trim()) append(BLANK_OPTION);
  }

  function moveRow(index: number, targetIndex: number) {
    move(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      translate('templates.reorder.optionMoved', { number: targetIndex + 1, count: rows.length }),
    );
  }

  function getActions(index: number): (Action | false)[] {
    const copyText = getCopyName(getValues(`options.${index}.text`), INPUT_LIMITS.fieldOptionLength);
    return [
      index > 0 && {
        icon: 'arrow-up',
        label: translate('templates.reorder.moveUp'),
        onPress: () => moveRow(index, index - 1),
      },
      index < rows.length - 1 && {
        icon: 'arrow-down',
        label: translate('templates.reorder.moveDown'),
        onPress: () => moveRow(index, index + 1),
      },
      !isFull && {
        icon: 'copy',
        label: translate('templates.actions.duplicate'),
        onPress: () => insert(index + 1, { ...BLANK_OPTION, text: copyText.trim() }),
      },
      rows.length > 1 && {
        icon: 'trash-2',
        label: translate('templates.actions.remove'),
        tone: 'critical',
        onPress: () => remove(index),
      },
    ];
  }

  return (
    <>
      {rows.map((row, index) => (
        <TextField
          key={row.id}
          control={control}
          name={`options.${index}.text`}
          label={getOptionLabel(index)}
          maxLength={INPUT_LIMITS.fieldOptionLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusNextRow(index)}
          trailing={
            <IconButton
              isPlain
              icon="more-horizontal"
              label={translate('templates.actionsFor', { name: getOptionLabel(index) })}
              onPress={() => setMenuIndex(index)}
            />
          }
        />
      ))}
      {isFull ? (
        <Text variant="caption">{translate('templates.limits.options', { count: rows.length })}</Text>
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={translate('templates.options.add')}
          onPress={() => append(BLANK_OPTION)}
          style={styles.addButton}
        />
      )}
      {menuIndex !== null && (
        <ActionSheet
          title={getValues(`options.${menuIndex}.text`) || getOptionLabel(menuIndex)}
          actions={getActions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
});
