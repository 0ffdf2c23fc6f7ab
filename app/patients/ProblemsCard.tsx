import { Text } from '@/components/Text';
import type { Patient } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { RecordCard } from './RecordCard';

export function ProblemsCard({ patient }: { patient: Patient }) {
  return (
    <RecordCard title={translate('patients.fields.problems')}>
      {patient.problems.map((problem, index) => (
        <Text key={index}>{problem}</Text>
      ))}
    </RecordCard>
  );
}
