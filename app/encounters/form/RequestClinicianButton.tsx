import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';

/** Renders nothing for a clinician. */
export function RequestClinicianButton({ patientId }: { patientId: string }) {
  const navigation = useNavigation();
  if (useCurrentUser().role === 'clinician') return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="video"
      label={translate('forms.submission.requestClinician')}
      onPress={() => navigation.navigate('RequestClinician', { patientId })}
    />
  );
}
