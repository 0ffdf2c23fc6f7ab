import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { CallRequest } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatLocation } from '@/lib/patients/formatPatient';

import { NoteRow } from './NoteRow';

/** Links to the note and the chart, for a user who may see the patient. */
export function RelatedRecords({ callRequest }: { callRequest: CallRequest }) {
  const navigation = useNavigation();
  const { patient, encounterId, facility, status } = callRequest;
  if (!patient) return null;

  return (
    <ListCard>
      {encounterId && status === 'completed' && <NoteRow encounterId={encounterId} />}
      <ListRow
        title={translate('calls.actions.openChart')}
        subtitle={joinDetails(facility.name, formatLocation(patient))}
        leading={<IconTile icon="user" />}
        onPress={() => navigation.navigate('PatientChart', { patientId: patient.id })}
      />
    </ListCard>
  );
}
