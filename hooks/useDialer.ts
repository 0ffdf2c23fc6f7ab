import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

/** Opens the telephone app. On a device without one, `failedNumber` is for `DialFailureBanner`. */
export function useDialer() {
  const { dialer } = useServices();
  const dial = useMutation({ mutationFn: (phoneNumber: string) => dialer.dialNumber(phoneNumber) });
  return { dialNumber: dial.mutate, failedNumber: dial.isError ? dial.variables : null };
}
