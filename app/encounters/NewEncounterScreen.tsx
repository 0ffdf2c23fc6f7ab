import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { usePatientChart } from '@/app/patients/queries';
import { PatientAlerts } from '@/components/PatientAlerts';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';
import { useAppStore } from '@/store';
import { selectNewNoteDraft } from '@/store/noteDraftsSlice';

import { NoteForm } from './NoteForm';
import { useDefaultTemplate } from './queries';

export function NewEncounterScreen({ navigation, route }: ScreenProps<'NewEncounter'>) {
  const { patientId } = route.params;
  const { cryptography } = useServices();
  const store = useAppStore();
  const chartQuery = usePatientChart(patientId);
  const templateQuery = useDefaultTemplate();
  const [encounterId] = useState(
    () => selectNewNoteDraft(store.getState(), patientId)?.encounterId ?? cryptography.createUuid(),
  );

  const patient = chartQuery.data?.patient;
  const template = templateQuery.data;
  const header = (
    <ScreenHeader title={translate('encounters.newTitle')} subtitle={patient && formatIdentity(patient)} />
  );

  if (!patient || !template) {
    return (
      <Screen header={header}>
        <QueryBoundary<unknown> query={patient ? templateQuery : chartQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <NoteForm
      header={header}
      target={{ encounterId, patientId, templateId: template.id, revision: null }}
      patient={patient}
      template={template}
      onSent={() => navigation.replace('Encounter', { encounterId })}
    >
      <PatientAlerts patient={patient} />
    </NoteForm>
  );
}
