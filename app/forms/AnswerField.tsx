import { isAnswered, type FormField } from '@tendline/clinical-rules';
import { memo, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TextButton } from '@/components/TextButton';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { BranchPosition } from '@/lib/forms/branchLayout';
import { getInputName, getUnsavedReadingName, type FormValue } from '@/lib/forms/formValues';
import { translate } from '@/lib/i18n';

import type { AnswerInputProps } from './fields/answerInputProps';
import { ChoiceAnswer, DateAnswer, MultiAnswer, YesNoAnswer } from './fields/PickedAnswer';
import { SampleVitalsAnswer } from './fields/SampleVitalsAnswer';
import { NumberAnswer, TextAnswer } from './fields/TypedAnswer';
import { VitalsAnswer } from './fields/VitalsAnswer';
import type { AnswersForm } from './useAnswersForm';

export const FIELD_GAP = 18;

/** Picking again cannot empty these, so an optional one gets a Clear button. */
const SINGLE_PICK_TYPES: FormField['type'][] = ['choice', 'yesno', 'date', 'vitals'];

/** Asks for a field to be scrolled into view. Each new object is a new request. */
export interface ScrollRequest {
  fieldKey: string;
  scrollToView: (view: View) => void;
}

interface AnswerFieldProps {
  answersForm: AnswersForm;
  field: FormField;
  branchPosition: BranchPosition;
  patientId?: string;
  scrollRequest?: ScrollRequest;
}

/** One question. It subscribes to its own value and error, so typing in it renders no other field. */
export const AnswerField = memo(function AnswerField({
  answersForm: { control, setValue, trigger },
  field,
  branchPosition,
  patientId,
  scrollRequest,
}: AnswerFieldProps) {
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const name = getInputName(field.key);
  const { field: controller, fieldState } = useController({ control, name });
  const value = controller.value ?? null;
  const hasAnswer = isAnswered(value ?? undefined);

  useEffect(() => {
    if (viewRef.current) scrollRequest?.scrollToView(viewRef.current);
  }, [scrollRequest]);

  function updateError() {
    if (fieldState.invalid) void trigger(name);
  }

  function changeValue(nextValue: FormValue) {
    controller.onChange(nextValue);
    updateError();
  }

  function markUnsavedReading(hasUnsavedValue: boolean) {
    setValue(getUnsavedReadingName(field.key), hasUnsavedValue);
    updateError();
  }

  const isClearable = hasAnswer && !field.required && SINGLE_PICK_TYPES.includes(field.type);
  const inputProps: AnswerInputProps = {
    field,
    value,
    onChange: changeValue,
    fieldProps: {
      label: field.label,
      isOptional: !field.required,
      description: field.helpText,
      error: fieldState.error?.message,
      action: isClearable && (
        <TextButton
          label={translate('forms.clear')}
          accessibilityLabel={translate('forms.clearAnswer', { label: field.label })}
          onPress={() => changeValue(null)}
        />
      ),
    },
  };

  function renderInput() {
    switch (field.type) {
      case 'text':
        return <TextAnswer {...inputProps} />;
      case 'number':
        return <NumberAnswer {...inputProps} onBlur={() => hasAnswer && void trigger(name)} />;
      case 'choice':
        return <ChoiceAnswer {...inputProps} />;
      case 'multi':
        return <MultiAnswer {...inputProps} />;
      case 'date':
        return <DateAnswer {...inputProps} />;
      case 'yesno':
        return <YesNoAnswer {...inputProps} />;
      case 'vitals':
        if (!field.vitalType) return null;
        if (!patientId)
          return <SampleVitalsAnswer key={field.vitalType} {...inputProps} type={field.vitalType} />;
        return (
          <VitalsAnswer
            {...inputProps}
            patientId={patientId}
            type={field.vitalType}
            onUnsavedChange={markUnsavedReading}
          />
        );
    }
  }

  return (
    <View
      ref={viewRef}
      style={[branchPosition !== 'none' && styles.branch, branchPosition === 'following' && styles.following]}
    >
      {renderInput()}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  branch: { paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.border },
  // Extends the line across the gap, so that the follow-up questions share one.
  following: { marginTop: -FIELD_GAP, paddingTop: FIELD_GAP },
}));
