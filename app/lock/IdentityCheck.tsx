import { useEffect, useEffectEvent, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAuthentication } from '@/context/AuthenticationContext';
import { useServices } from '@/context/ServicesContext';
import type { Account } from '@/lib/accounts/accountStorage';
import { canUsePin, checkPin, verifyPassword } from '@/lib/accounts/unlockMethods';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';
import { MAX_FAILED_PIN_COUNT } from '@/lib/lock/pin';
import { reportError } from '@/lib/reportError';

import { BiometricIcon } from './BiometricIcon';
import { PasswordForm } from './PasswordForm';
import { PinPad } from './PinPad';
import { useBiometrics } from './useBiometrics';

export interface IdentityCheckProps {
  account: Account;
  /** Words the prompt. Biometrics do not count for `change`, which replaces the PIN. */
  purpose: 'unlock' | 'answer' | 'view' | 'change';
  onVerified: () => void | Promise<void>;
  /** Replaces the check of the password, and its call of `onVerified`. */
  onSubmitPassword?: (password: string) => Promise<void>;
}

/** Asks for the account's PIN, or for its password if it has no PIN or no attempt left. */
export function IdentityCheck({ account, purpose, onVerified, onSubmitPassword }: IdentityCheckProps) {
  const { apiUrl, cryptography } = useServices();
  const { registry } = useAuthentication().deviceAccounts;
  const deviceBiometrics = useBiometrics(account);
  const biometrics = account.isBiometricsEnabled && purpose !== 'change' ? deviceBiometrics : null;
  const [prefersPassword, setPrefersPassword] = useState(false);
  // The last attempt is counted before it is checked, and may yet be correct.
  const [isCheckingPin, setIsCheckingPin] = useState(false);

  async function submitPin(pin: string) {
    setIsCheckingPin(true);
    try {
      const result = await checkPin(registry, cryptography, account.userId, pin);
      if (!result.isCorrect) return translate('lock.wrongPin', { count: result.remainingAttemptCount });
      await onVerified();
    } catch (error) {
      return getErrorMessage(error);
    } finally {
      setIsCheckingPin(false);
    }
  }

  async function submitPassword(password: string) {
    // The check restores the PIN's attempts, which would otherwise bring the keypad back for a moment.
    setPrefersPassword(true);
    if (onSubmitPassword) return onSubmitPassword(password);
    await verifyPassword(registry, apiUrl, account.userId, password);
    await onVerified();
  }

  function promptForBiometrics() {
    biometrics
      ?.authenticate()
      .then((isMatch) => (isMatch ? onVerified() : undefined))
      .catch((error: unknown) => reportError('unlockWithBiometrics', error));
  }

  // An emergent offer lasts 15 s, so an answer does not wait for a tap on the key.
  const shouldPrompt = biometrics !== null && purpose === 'answer';
  const promptForAnswer = useEffectEvent(promptForBiometrics);
  useEffect(() => {
    if (shouldPrompt) promptForAnswer();
  }, [shouldPrompt]);

  if (isCheckingPin || (canUsePin(account) && !prefersPassword)) {
    const biometricKey = biometrics && {
      icon: <BiometricIcon type={biometrics.type} size={32} />,
      label: biometrics.label,
      onPress: promptForBiometrics,
    };
    return (
      <>
        <PinPad
          prompt={translate(`lock.prompts.pin.${purpose}`)}
          extraKey={biometricKey}
          onComplete={submitPin}
        />
        <TextButton label={translate('lock.usePassword')} onPress={() => setPrefersPassword(true)} />
      </>
    );
  }

  return (
    <>
      <Text variant="item" color="secondaryText" isCentered>
        {translate(`lock.prompts.password.${purpose}`)}
      </Text>
      {account.failedPinCount >= MAX_FAILED_PIN_COUNT && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={translate('lock.pinBlocked')}
          detail={translate('lock.pinBlockedDetail')}
        />
      )}
      <PasswordForm
        submitLabel={translate(purpose === 'change' ? 'lock.continue' : 'lock.unlock')}
        onSubmit={submitPassword}
      />
      {canUsePin(account) && (
        <TextButton label={translate('lock.usePin')} onPress={() => setPrefersPassword(false)} />
      )}
    </>
  );
}
