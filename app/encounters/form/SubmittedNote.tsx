import { useNavigation } from '@react-navigation/native';
import type { Answers } from '@tendline/clinical-rules';

import { AnswerSummary } from '@/app/forms/AnswerSummary';
import { useKnownReadings } from '@/app/forms/useKnownReadings';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { getEncounterEntries } from '@/lib/drafts/draftEntries';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import type { DraftTarget } from '../drafts/draftEditor';
import { RequestClinicianButton } from './RequestClinicianButton';

const BANNERS = {
  sending: { tone: 'neutral', icon: 'send' },
  pending: { tone: 'info', icon: 'upload-cloud' },
  sent: { tone: 'primary', icon: 'check-circle' },
} as const;

/** A submission from the moment that it is on the device until the server's copy of it has been fetched. */
export function SubmittedNote({
  encounterId,
  patient,
  template,
  encounter,
  answers,
}: DraftTarget & { answers: Answers }) {
  const navigation = useNavigation();
  const readings = useKnownReadings(patient.id, encounter?.vitals);
  const status = useOutboxSelector(({ entries, isDelayed }) => {
    if (getEncounterEntries(entries, encounterId).length === 0) return 'sent';
    return isDelayed ? 'pending' : 'sending';
  });

  return (
    <Screen
      header={<ScreenHeader title={template.name} subtitle={formatIdentity(patient)} />}
      footer={<Button label={translate('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Banner
        {...BANNERS[status]}
        title={translate(`forms.submission.${status}.title`)}
        detail={translate(`forms.submission.${status}.detail`)}
      />
      <RequestClinicianButton patientId={patient.id} />
      <AnswerSummary form={template} answers={answers} readings={readings} />
    </Screen>
  );
}
