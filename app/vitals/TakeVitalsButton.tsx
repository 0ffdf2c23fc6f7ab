import { useNavigation } from '@react-navigation/native';
import type { VitalType } from '@tendline/clinical-rules';

import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { translate } from '@/lib/i18n';

/** The way out of an empty state. Renders nothing while the organization is read-only. */
export function TakeVitalsButton({ patientId, type }: { patientId: string; type?: VitalType }) {
  const navigation = useNavigation();
  if (useIsReadOnly()) return null;
  return (
    <Button
      isCompact
      icon="plus"
      label={translate('vitals.trend.takeReading')}
      onPress={() => navigation.navigate('VitalsCapture', { patientId, type })}
    />
  );
}
