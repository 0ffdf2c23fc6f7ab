import { useState } from 'react';

import { useAuthentication } from '@/context/AuthenticationContext';
import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { savePin } from '@/lib/accounts/unlockMethods';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';
import { isGuessablePin } from '@/lib/lock/pin';

import { PinPad } from './PinPad';

/** Takes a new PIN twice, and stores it for the current user. */
export function NewPinPad({ onSaved }: { onSaved: () => void }) {
  const { cryptography } = useServices();
  const { registry } = useAuthentication().deviceAccounts;
  const userId = useCurrentUser().id;
  const [chosenPin, setChosenPin] = useState<string | null>(null);

  async function submitPin(pin: string) {
    if (chosenPin === null) {
      if (isGuessablePin(pin)) return translate('lock.pin.guessable');
      setChosenPin(pin);
      return;
    }
    if (pin !== chosenPin) {
      setChosenPin(null);
      return translate('lock.pin.mismatch');
    }
    try {
      await savePin(registry, cryptography, userId, pin);
    } catch (error) {
      return getErrorMessage(error);
    }
    playHaptic('success');
    onSaved();
  }

  return (
    <PinPad
      prompt={translate(chosenPin === null ? 'lock.pin.choose' : 'lock.pin.confirm')}
      onComplete={submitPin}
    />
  );
}
