import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { CallRequest } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { CallControls } from './CallControls';
import { CallNotice } from './CallNotice';
import { useCallSession } from './useCallSession';
import { StageBackground, VideoStage } from './VideoStage';
import { VisitChartPanel, VisitChartSheet } from './VisitChart';
import { VisitFrame } from './VisitFrame';
import { VisitHeader } from './VisitHeader';

interface LiveVisitProps {
  callRequest: CallRequest;
  isEnding: boolean;
  onEnd: () => void;
}

/** Holds the camera and microphone while it is mounted, also underneath another screen. */
export function LiveVisit({ callRequest, isEnding, onEnd }: LiveVisitProps) {
  const { id: callRequestId, patient, encounterId, status, direction } = callRequest;
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const { session, state } = useCallSession(callRequestId);
  const [isPanelOpen, setIsPanelOpen] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, () => setIsConfirmingEnd(true));

  function endVisit() {
    setIsConfirmingEnd(false);
    // Leaving the room before the server has ended the call would show the other side a dropped connection.
    session.setMuted(true);
    onEnd();
  }

  function renderMainAction(patientId: string) {
    if (role !== 'clinician') {
      return (
        <Row gap={12} isWrapping>
          {encounterId && (
            <Button
              variant="secondary"
              icon="file-text"
              label={translate('encounters.title')}
              onPress={() => navigation.navigate('Encounter', { encounterId })}
            />
          )}
          <Button
            icon="activity"
            label={translate('visit.takeVitals')}
            onPress={() => navigation.navigate('VitalsCapture', { patientId })}
            style={styles.mainAction}
          />
        </Row>
      );
    }
    return (
      encounterId && (
        <Button
          icon="edit-3"
          label={translate('visit.writeNote')}
          onPress={() => navigation.navigate('Encounter', { encounterId })}
        />
      )
    );
  }

  const isRequeuedOnEnd = role === 'clinician' && status === 'accepted' && direction === 'site_to_clinician';
  const toggleChart = () => (isTablet ? setIsPanelOpen(!isPanelOpen) : setIsSheetOpen(true));
  const chartProps = patient && { callRequest, patient, mainAction: renderMainAction(patient.id) };
  if (isSheetOpen && !isFocused) setIsSheetOpen(false);

  return (
    <VisitFrame sidePanel={chartProps && isTablet && isPanelOpen && <VisitChartPanel {...chartProps} />}>
      <VisitHeader callRequest={callRequest} />
      {isEnding ? (
        <StageBackground>
          <CallNotice title={translate('visit.ending.title')} message={translate('visit.ending.message')} />
        </StageBackground>
      ) : (
        <>
          <VideoStage callRequest={callRequest} state={state} onRetry={session.start} />
          <CallControls
            session={session}
            state={state}
            isChartOpen={isTablet && isPanelOpen}
            onToggleChart={patient ? toggleChart : undefined}
            onEnd={() => setIsConfirmingEnd(true)}
          />
        </>
      )}
      {chartProps && isSheetOpen && <VisitChartSheet {...chartProps} onClose={() => setIsSheetOpen(false)} />}
      {isConfirmingEnd && (
        <ConfirmDialog
          icon="phone-off"
          isDestructive
          title={translate('visit.confirmEnd.title')}
          message={translate(
            isRequeuedOnEnd ? 'visit.confirmEnd.requeueMessage' : 'visit.confirmEnd.message',
          )}
          confirmLabel={translate('visit.confirmEnd.confirm')}
          cancelLabel={translate('visit.confirmEnd.cancel')}
          onConfirm={endVisit}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </VisitFrame>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});
