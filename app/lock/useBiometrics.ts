import { useEffect, useState } from 'react';

import { useStoredAccounts } from '@/context/AuthenticationContext';
import { useServices } from '@/context/ServicesContext';
import type { Account } from '@/lib/accounts/accountStorage';
import { canOfferBiometrics } from '@/lib/accounts/unlockMethods';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';
import type { BiometricType } from '@/services/biometrics';

/** Null unless the device has biometrics and `account` may use them. It says nothing of the user's opt-in. */
export function useBiometrics(account: Account) {
  const { biometrics } = useServices();
  const { accounts } = useStoredAccounts();
  const [biometricType, setBiometricType] = useState<BiometricType | null>(null);
  useEffect(() => {
    biometrics
      .getBiometricType()
      .then(setBiometricType, (error: unknown) => reportError('getBiometricType', error));
  }, [biometrics]);

  if (!biometricType || !canOfferBiometrics(account, accounts)) return null;
  return {
    type: biometricType,
    label: translate(`lock.biometrics.${biometricType}`),
    authenticate: () => biometrics.authenticate(translate('lock.biometrics.prompt')),
  };
}
