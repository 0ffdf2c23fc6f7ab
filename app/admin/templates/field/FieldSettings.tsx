import { hasOptions, INPUT_LIMITS, VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PickerField } from '@/components/form/PickerField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { translate } from '@/lib/i18n';
import type { FieldFormValues } from '@/lib/templates/fieldForm';

import { FieldTypeSheet } from './FieldTypeSheet';
import { SIGNED_NUMBER_INPUT_PROPS } from './inputProps';
import { OptionRows } from './OptionRows';
import { SwitchRow } from './SwitchRow';

const getVitalName = (type: VitalType) => translate(`clinical.vitalNames.${type}`);

function NumberSettings() {
  const { control } = useFormContext<FieldFormValues>();
  return (
    <>
      <Row gap={12} style={styles.range}>
        {(['min', 'max'] as const).map((name) => (
          <TextField
            {...SIGNED_NUMBER_INPUT_PROPS}
            key={name}
            control={control}
            name={name}
            label={translate(`templates.field.${name}`)}
            isOptional
            style={styles.limit}
          />
        ))}
      </Row>
      <TextField
        control={control}
        name="unit"
        label={translate('templates.field.unit')}
        hint={translate('templates.field.unitHint')}
        maxLength={INPUT_LIMITS.fieldUnitLength}
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}

function VitalTypeField() {
  const { getValues, setValue } = useFormContext<FieldFormValues>();
  const { field, fieldState } = useController<FieldFormValues, 'vitalType'>({ name: 'vitalType' });

  function changeVitalType(vitalType: VitalType) {
    // The vital sign's name is the question until the admin writes another.
    const label = getValues('label').trim();
    if (label === '' || (field.value && label === getVitalName(field.value))) {
      setValue('label', getVitalName(vitalType), { shouldDirty: true, shouldValidate: true });
    }
    field.onChange(vitalType);
  }

  return (
    <SelectField
      label={translate('templates.field.vitalType')}
      error={fieldState.error?.message}
      options={VITAL_TYPES.map((value) => ({ value, label: getVitalName(value) }))}
      value={field.value}
      onChange={changeVitalType}
    />
  );
}

/** A field's wording, its type, and the settings of that type. */
export function FieldSettings({ isNew }: { isNew: boolean }) {
  const { control, clearErrors } = useFormContext<FieldFormValues>();
  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field;
  const [isPickingType, setIsPickingType] = useState(false);
  return (
    <>
      <TextField
        control={control}
        name="label"
        label={translate('templates.field.label')}
        maxLength={INPUT_LIMITS.fieldLabelLength}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <PickerField
        label={translate('templates.field.type')}
        valueLabel={translate(`templates.types.${type}.name`)}
        icon="chevron-down"
        onPress={() => setIsPickingType(true)}
      />
      {hasOptions(type) && <OptionRows />}
      {type === 'number' && <NumberSettings />}
      {type === 'vitals' && <VitalTypeField />}
      <TextField
        control={control}
        name="helpText"
        label={translate('templates.field.helpText')}
        placeholder={translate('templates.field.helpTextPlaceholder')}
        maxLength={INPUT_LIMITS.helpTextLength}
        multiline
        isOptional
      />
      <ListCard>
        <SwitchRow
          name="required"
          title={translate('templates.field.required')}
          subtitle={translate('templates.field.requiredDetail')}
        />
        {type === 'text' && (
          <SwitchRow
            name="isMultiline"
            title={translate('templates.field.multiline')}
            subtitle={translate('templates.field.multilineDetail')}
          />
        )}
      </ListCard>
      {isPickingType && (
        <FieldTypeSheet
          onSelect={(nextType) => {
            clearErrors(['options', 'min', 'max', 'vitalType']);
            changeType(nextType);
          }}
          onClose={() => setIsPickingType(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
  limit: { flex: 1 },
});
