import { getAgeInYears } from '@tendline/clinical-rules';

import { useFacilities } from '@/app/organization/queries';
import { DetailRow } from '@/app/patients/DetailRow';
import { MedicationsCard } from '@/app/patients/MedicationsCard';
import { ProblemsCard } from '@/app/patients/ProblemsCard';
import { RecordCard } from '@/app/patients/RecordCard';
import { Text } from '@/components/Text';
import type { Patient } from '@/lib/api/types';
import { formatDate, formatDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { CardColumns } from './CardColumns';
import { RepresentativeCard } from './RepresentativeCard';

export function ProfileSection({ patient }: { patient: Patient }) {
  const { allergies, allergyStatus, codeStatus, precautions } = patient;
  return (
    <CardColumns>
      <DemographicsCard patient={patient} />
      <>
        <RecordCard
          title={translate('patients.fields.allergies')}
          emptyText={translate(
            allergyStatus === 'none_known' ? 'clinical.noKnownAllergies' : 'clinical.allergiesNotRecorded',
          )}
        >
          {allergies.map((allergy, index) => (
            <Text key={index} color="critical">
              {allergy}
            </Text>
          ))}
        </RecordCard>
        <RecordCard
          title={translate('patients.fields.codeStatus')}
          emptyText={translate('clinical.codeStatusNotRecorded')}
        >
          {codeStatus && <Text>{translate(`clinical.codeStatuses.${codeStatus}`)}</Text>}
        </RecordCard>
        <RecordCard title={translate('patients.fields.precautions')}>
          {precautions.map((precaution, index) => (
            <Text key={index}>{precaution}</Text>
          ))}
        </RecordCard>
      </>
      <MedicationsCard patient={patient} />
      <ProblemsCard patient={patient} />
      <RepresentativeCard patient={patient} />
    </CardColumns>
  );
}

function DemographicsCard({ patient }: { patient: Patient }) {
  const facility = useFacilities().data?.find(({ id }) => id === patient.facilityId);
  const birthDate = translate('chart.birthDateWithAge', {
    date: formatDate(patient.birthDate),
    age: getAgeInYears(patient.birthDate, formatDateOnly(new Date())),
  });
  return (
    <RecordCard title={translate('chart.demographics')}>
      <DetailRow label={translate('patients.fields.birthDate')} value={birthDate} />
      <DetailRow
        label={translate('patients.fields.sex')}
        value={translate(`clinical.sexes.${patient.sex}`)}
      />
      <DetailRow label={translate('patients.fields.mrn')} value={patient.mrn} />
      {facility && <DetailRow label={translate('patients.fields.facilityId')} value={facility.name} />}
      {patient.unit !== null && <DetailRow label={translate('patients.fields.unit')} value={patient.unit} />}
      {patient.room !== null && <DetailRow label={translate('patients.fields.room')} value={patient.room} />}
    </RecordCard>
  );
}
