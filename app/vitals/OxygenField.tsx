import { useIsReadOnly } from '@/app/organization/queries';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { SegmentedControl } from '@/components/SegmentedControl';
import { translate } from '@/lib/i18n';
import { finishField, OXYGEN_SUPPLIES, setFieldText } from '@/lib/vitals/vitalDraft';

import type { VitalsCapture } from './useVitalsCapture';

const MAX_FLOW_LENGTH = 4;

/** Nothing is preselected: an unanswered question is stored as unknown, never as room air. */
export function OxygenField({ capture }: { capture: VitalsCapture }) {
  const { type, draft, updateDraft, evaluation, savingType } = capture;
  const isLocked = useIsReadOnly() || savingType === type;
  const error = evaluation.error?.field === 'oxygenFlow' ? evaluation.error.message : undefined;
  const flowLabel = translate('vitals.capture.oxygenFlow');

  return (
    <>
      <Field label={translate('vitals.capture.oxygen')} isOptional>
        <SegmentedControl
          label={translate('vitals.capture.oxygen')}
          options={OXYGEN_SUPPLIES.map((value) => ({
            value,
            label: translate(`vitals.capture.oxygenSupplies.${value}`),
          }))}
          value={draft.oxygenSupply}
          isDisabled={isLocked}
          onChange={(oxygenSupply) => updateDraft((current) => ({ ...current, oxygenSupply }))}
        />
      </Field>
      {draft.oxygenSupply === 'supplemental' && (
        <Field label={flowLabel} error={error}>
          <Input
            label={flowLabel}
            icon="wind"
            value={draft.oxygenFlow}
            inputMode="decimal"
            autoComplete="off"
            autoFocus={draft.oxygenFlow === ''}
            maxLength={MAX_FLOW_LENGTH}
            readOnly={isLocked}
            isInvalid={error !== undefined}
            onChangeText={(text) => updateDraft((current) => setFieldText(current, 'oxygenFlow', text))}
            onBlur={() => updateDraft((current) => finishField(current, 'oxygenFlow'))}
          />
        </Field>
      )}
    </>
  );
}
