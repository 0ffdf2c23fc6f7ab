import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { fontFamilies } from '@/constants/typography';
import { useIsCovered, useRecordActivity } from '@/context/LockContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import {
  finishField,
  getFieldName,
  isCompleteSystolic,
  setFieldText,
  type ValueField,
} from '@/lib/vitals/vitalDraft';

import type { VitalsCapture } from './useVitalsCapture';

const SINGLE_FONT_SIZE = 64;
const PAIR_FONT_SIZE = 44;
const DIGIT_WIDTH_EM = 0.64;
const UNIT_OFFSET_EM = 0.66;
const MAX_VALUE_LENGTH = 5;
const MAX_PRESSURE_LENGTH = 3;

/** The large number of the value card, or the two of a blood pressure. */
export function ValueInputs({ capture, color }: { capture: VitalsCapture; color: ColorName }) {
  const { type, unit, draft, updateDraft, evaluation, savingType } = capture;
  const colors = useColors();
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  // A hardware keyboard can reach a field below the lock screen.
  const isCovered = useIsCovered();
  const recordActivity = useRecordActivity();
  const valueRef = useRef<TextInput>(null);
  const diastolicRef = useRef<TextInput>(null);
  const [focusedField, setFocusedField] = useState<ValueField | null>(null);
  const isPair = type === 'bp';
  const fontSize = isPair ? PAIR_FONT_SIZE : SINGLE_FONT_SIZE;

  useEffect(() => {
    if (!isReadOnly) valueRef.current?.focus();
  }, [type, isReadOnly]);

  function handleChangeText(field: ValueField, text: string) {
    updateDraft((current) => setFieldText(current, field, text));
    // The decimal keypad of iOS has no Next key.
    if (isPair && field === 'value' && draft.value2 === '' && isCompleteSystolic(text))
      diastolicRef.current?.focus();
  }

  function renderInput(field: ValueField) {
    const name = getFieldName(type, field);
    const characterCount = isPair
      ? MAX_PRESSURE_LENGTH
      : Math.max(2, draft[field].replace(/[.,]/, '').length);
    const separatorCount = !isPair && /[.,]/.test(draft[field]) ? 1 : 0;
    return (
      <View>
        <TextInput
          ref={field === 'value2' ? diastolicRef : valueRef}
          aria-label={translate('vitals.capture.inputLabel', { name, unit })}
          value={draft[field]}
          placeholder="––"
          inputMode="decimal"
          autoComplete="off"
          maxLength={isPair ? MAX_PRESSURE_LENGTH : MAX_VALUE_LENGTH}
          readOnly={isReadOnly || isCovered || savingType === type}
          allowFontScaling={false}
          placeholderTextColor={colors.tones.neutral.border}
          cursorColor={colors.primary}
          onChange={recordActivity}
          onChangeText={(text) => handleChangeText(field, text)}
          onFocus={() => setFocusedField(field)}
          onBlur={() => {
            setFocusedField((current) => (current === field ? null : current));
            updateDraft((current) => finishField(current, field));
          }}
          style={[
            styles.input,
            focusedField === field && { borderBottomColor: colors[color] },
            {
              fontSize,
              height: fontSize * 1.25,
              width: fontSize * DIGIT_WIDTH_EM * (characterCount + separatorCount * 0.7) + 6,
              color: colors[color],
            },
            evaluation.error?.field === field && styles.invalid,
          ]}
        />
        {isPair && (
          <Text aria-hidden variant="caption" isCentered maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Row gap={4} style={styles.row}>
      {renderInput('value')}
      {isPair && (
        <Text aria-hidden color="placeholder" allowFontScaling={false} style={styles.slash}>
          /
        </Text>
      )}
      {isPair && renderInput('value2')}
      <Text
        aria-hidden
        variant={isPair ? 'tag' : 'heading'}
        color={color}
        allowFontScaling={false}
        style={{ marginTop: fontSize * UNIT_OFFSET_EM }}
      >
        {unit}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { alignItems: 'flex-start', justifyContent: 'center' },
  input: {
    padding: 0,
    textAlign: 'center',
    textAlignVertical: 'center',
    includeFontPadding: false,
    fontFamily: fontFamilies.extraBold,
    fontVariant: ['tabular-nums'],
    borderBottomWidth: 2,
    borderBottomColor: colors.track,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { color: colors.text, borderBottomColor: colors.critical },
  slash: { fontSize: 32, lineHeight: 54 },
}));
