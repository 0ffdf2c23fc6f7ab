import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { PatientAlerts } from '@/components/PatientAlerts';
import { QueryBoundary, StaleDataBanner } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { canWriteNote, getBedsideFields } from '@/lib/encounters/noteFields';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { NoteForm } from './NoteForm';
import { NoteReadings } from './NoteReadings';
import { NoteRecord } from './NoteRecord';
import { NoteTextCard } from './NoteTextCard';
import { useEncounter } from './queries';

export function EncounterScreen({ route }: ScreenProps<'Encounter'>) {
  return <StoredNote encounterId={route.params.encounterId} />;
}

/** A note that the server has: a form while the user may write to it, then a record. */
export function StoredNote({ encounterId }: { encounterId: string }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useEncounter(encounterId);
  const note = query.data;

  const header = (
    <ScreenHeader
      title={note?.template.name ?? translate('encounters.title')}
      subtitle={note && formatIdentity(note.encounter.patient)}
      trailing={
        note && (
          <IconButton
            icon="clipboard"
            label={translate('encounters.openChart')}
            onPress={() => navigation.navigate('PatientChart', { patientId: note.encounter.patientId })}
          />
        )
      }
    />
  );

  if (!note || !canWriteNote(note.encounter, user)) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryBoundary query={query}>{(data) => <NoteRecord {...data} />}</QueryBoundary>
      </Screen>
    );
  }

  const { encounter, template } = note;
  const { patientId, patient, templateId, revision, reason, callRequestId } = encounter;
  const isClinician = user.role === 'clinician';
  const bedsideAnswers = isClinician ? getBedsideFields(template, encounter) : [];
  return (
    <NoteForm
      header={header}
      target={{ encounterId, patientId, templateId, revision }}
      patient={patient}
      template={template}
      encounter={encounter}
    >
      <StaleDataBanner query={query} />
      <PatientAlerts patient={patient} />
      {callRequestId && !isClinician && (
        <Banner
          tone="info"
          icon="clock"
          title={translate('encounters.awaitingSignature')}
          detail={translate('encounters.addBeforeSignature')}
        />
      )}
      <NoteTextCard
        entries={[{ label: translate('encounters.reason'), savedValue: reason }, ...bedsideAnswers]}
      />
      <NoteReadings readings={encounter.vitals} />
    </NoteForm>
  );
}
