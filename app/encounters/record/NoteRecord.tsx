import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/app/navigation/routes';
import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { QueryState } from '@/lib/api/queryState';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { canWriteNote, formatSignatureStatus } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { UnsentDraftNotice } from '../drafts/UnsentDraftNotice';
import { NoteFindings } from '../NoteFindings';
import { OpenChartButton } from '../OpenChartButton';
import { SignatureCard } from './SignatureCard';
import { SignedNoteActions } from './SignedNoteActions';

interface NoteRecordProps {
  encounter: Encounter;
  template: FormTemplate;
  query: QueryState<unknown>;
}

/** A note, read-only. Once it is signed, assessment and plan come first: the bedside acts on them. */
export function NoteRecord({ encounter, template, query }: NoteRecordProps) {
  const navigation = useNavigation<ScreenProps<'Encounter'>['navigation']>();
  const isSuspended = useIsReadOnly();
  const isWritable = canWriteNote(encounter, useCurrentUser());
  const { id, patient, answers, vitals, signedAt, nextVersionId } = encounter;

  function renderFooter() {
    if (nextVersionId) {
      return (
        <Button
          label={translate('encounters.record.openNewer')}
          onPress={() => navigation.replace('Encounter', { encounterId: nextVersionId })}
        />
      );
    }
    if (signedAt) return <SignedNoteActions encounter={encounter} />;
    return (
      isWritable && (
        <Button
          icon="edit-3"
          label={translate('encounters.record.addAnswers')}
          isDisabled={isSuspended}
          onPress={() =>
            navigation.replace('EncounterForm', {
              encounterId: id,
              patientId: patient.id,
              templateId: template.id,
            })
          }
        />
      )
    );
  }

  const header = (
    <>
      <ScreenHeader
        title={template.name}
        subtitle={formatIdentity(patient)}
        trailing={<OpenChartButton patientId={patient.id} />}
      />
      {nextVersionId && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={translate('encounters.record.superseded', { version: encounter.version })}
          detail={translate('encounters.record.supersededDetail')}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={renderFooter()} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <ReadOnlyBanner />
      <PatientAlerts patient={patient} />
      {signedAt ? (
        <SignatureCard encounter={encounter} signedAt={signedAt} />
      ) : (
        <Banner
          tone="info"
          icon={encounter.reviewerName ? 'eye' : 'clock'}
          title={formatSignatureStatus(encounter)}
          detail={translate('encounters.record.awaitingDetail')}
        />
      )}
      {!isWritable && <UnsentDraftNotice encounter={encounter} template={template} />}
      <NoteFindings encounter={encounter} template={template} answers={answers} readings={vitals} />
    </Screen>
  );
}
