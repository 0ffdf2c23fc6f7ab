import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Row';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { DialButton } from './DialButton';
import { useCallAction, useReportPhoneOutcome } from './queries';

interface TelephoneStepActionsProps {
  callRequest: CallRequest;
  isCompact?: boolean;
  onDial?: () => void;
}

/** Call, and then the result of the call. Renders nothing outside a telephone step. */
export function TelephoneStepActions({ callRequest, isCompact, onDial }: TelephoneStepActionsProps) {
  const { id, phoneNumber, nextStep } = callRequest;
  const dial = useCallAction('dial');
  const outcome = useReportPhoneOutcome(id);
  if (!phoneNumber || !isActionAllowed(callRequest, 'dial')) return null;

  const hasDialed = isActionAllowed(callRequest, 'report_phone_outcome');
  return (
    <>
      <ErrorBanner error={outcome.error ?? dial.error} />
      {hasDialed && (
        <Row isWrapping>
          <Button
            variant="secondary"
            label={translate(nextStep ? 'calls.actions.tryNext' : 'calls.actions.notReached')}
            isCompact={isCompact}
            isLoading={outcome.isPending && !outcome.variables}
            onPress={() => outcome.mutate(false)}
            style={styles.button}
          />
          <Button
            label={translate('calls.actions.reached')}
            isCompact={isCompact}
            isLoading={outcome.isPending && outcome.variables}
            onPress={() => outcome.mutate(true)}
            style={styles.button}
          />
        </Row>
      )}
      <DialButton
        phoneNumber={phoneNumber}
        label={hasDialed ? translate('calls.actions.callAgain') : undefined}
        variant={hasDialed ? 'secondary' : 'primary'}
        isCompact={isCompact}
        onDial={() => {
          dial.mutate(id);
          onDial?.();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
