import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

export function OpenChartButton({ patientId }: { patientId: string }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="clipboard"
      label={translate('encounters.openChart')}
      onPress={() => navigation.navigate('PatientChart', { patientId })}
    />
  );
}
