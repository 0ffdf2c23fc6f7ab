import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useController, type Control } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Row';
import { hasReason, toggleReason, type CallFormValues } from '@/lib/calls/callForm';
import { translate } from '@/lib/i18n';

interface ReasonFieldProps {
  control: Control<CallFormValues>;
  placeholder: string;
  commonReasons: string[];
}

/** Free text, with chips that add a common reason to it or take it out again. */
export function ReasonField({ control, placeholder, commonReasons }: ReasonFieldProps) {
  const { field } = useController({ control, name: 'reason' });
  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={translate('calls.request.reason')}
        placeholder={placeholder}
        maxLength={INPUT_LIMITS.reasonLength}
        autoComplete="off"
        returnKeyType="done"
      />
      <Row isWrapping>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            role="checkbox"
            label={reason}
            isSelected={hasReason(field.value, reason)}
            onPress={() => field.onChange(toggleReason(field.value, reason))}
          />
        ))}
      </Row>
    </>
  );
}
