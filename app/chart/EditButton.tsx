import { useNavigation } from '@react-navigation/native';

import { useIsReadOnly } from '@/app/organization/queries';
import { IconButton } from '@/components/IconButton';
import { translate } from '@/lib/i18n';

export function EditButton({ patientId }: { patientId: string }) {
  const navigation = useNavigation();
  if (useIsReadOnly()) return null;
  return (
    <IconButton
      icon="edit-2"
      label={translate('patients.form.editTitle')}
      onPress={() => navigation.navigate('PatientForm', { patientId })}
    />
  );
}
