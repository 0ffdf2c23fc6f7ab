import { useNavigation } from '@react-navigation/native';

import { useIsReadOnly } from '@/app/organization/queries';
import type { IconName } from '@/components/Icon';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { useFallbackCall } from './useFallbackCall';

export interface ChartAction {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** What the user's role can do for the patient. */
export function useChartActions({ id: patientId, facilityId }: PatientSummary) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const phoneCall = useFallbackCall(facilityId);

  const actions: ChartAction[] = [
    {
      label: translate('chart.actions.takeVitals'),
      icon: 'activity',
      isDisabled: isReadOnly,
      onPress: () => navigation.navigate('VitalsCapture', { patientId }),
    },
    {
      label: translate('chart.actions.newEncounter'),
      icon: 'file-text',
      isDisabled: isReadOnly,
      onPress: () => navigation.navigate('NewEncounter', { patientId }),
    },
  ];

  if (role === 'clinician') {
    actions.push({
      label: translate('chart.actions.call'),
      icon: 'video',
      isPrimary: true,
      isDisabled: isReadOnly,
      onPress: () => navigation.navigate('CallFacility', { facilityId, patientId }),
    });
  } else {
    // Enabled while read-only too, because that screen then offers the fallback number and 911.
    actions.push({
      label: translate('chart.actions.requestClinician'),
      icon: 'video',
      isPrimary: true,
      onPress: () => navigation.navigate('RequestClinician', { patientId }),
    });
    if (phoneCall.phoneNumber) {
      actions.push({
        label: translate('chart.actions.call'),
        icon: 'phone',
        onPress: phoneCall.startCall,
      });
    }
  }

  return { actions, phoneCall };
}
