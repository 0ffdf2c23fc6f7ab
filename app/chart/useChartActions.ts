import { useNavigation } from '@react-navigation/native';

import { useQueues } from '@/app/calls/queries';
import { useFacilities, useIsReadOnly } from '@/app/organization/queries';
import type { IconName } from '@/components/Icon';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDialer } from '@/hooks/useDialer';
import type { Patient } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

export interface ChartAction {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function useFallbackPhone(facilityId: string): string | null {
  const facility = useFacilities().data?.find(({ id }) => id === facilityId);
  const defaultQueue = useQueues(facilityId).data?.find(({ id }) => id === facility?.defaultQueueId);
  return defaultQueue?.fallbackPhone ?? null;
}

/** What the user's role can do for the patient. */
export function useChartActions({ id: patientId, facilityId }: Patient) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const fallbackPhone = useFallbackPhone(facilityId);
  const { dialNumber, failedNumber } = useDialer();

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
    if (fallbackPhone) {
      actions.push({
        label: translate('chart.actions.call'),
        icon: 'phone',
        onPress: () => dialNumber(fallbackPhone),
      });
    }
  }

  return { actions, failedNumber };
}
