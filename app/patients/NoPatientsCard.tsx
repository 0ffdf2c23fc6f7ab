import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { StateCard } from '@/components/StateCard';
import { translate } from '@/lib/i18n';

import { useCanAddPatient } from './useCanAddPatient';

export function NoPatientsCard() {
  const navigation = useNavigation();
  const canAddPatient = useCanAddPatient();
  return (
    <StateCard
      icon="users"
      title={translate('patients.empty.title')}
      message={translate(canAddPatient ? 'patients.empty.message' : 'patients.empty.messageWithoutAdd')}
    >
      {canAddPatient && (
        <Button
          icon="plus"
          label={translate('common.add')}
          onPress={() => navigation.navigate('PatientForm', {})}
        />
      )}
    </StateCard>
  );
}
