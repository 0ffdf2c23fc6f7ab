import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { formatPhoneNumber } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

/** Opens the telephone app. On a device without one, `errorMessage` tells the user what to dial. */
export function useDialer() {
  const { dialer } = useServices();
  const dial = useMutation({ mutationFn: (phoneNumber: string) => dialer.dialNumber(phoneNumber) });
  return {
    dialNumber: dial.mutate,
    errorMessage: dial.isError
      ? translate('common.dialFailed', { phoneNumber: formatPhoneNumber(dial.variables) })
      : null,
  };
}
