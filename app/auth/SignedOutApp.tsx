import { useState } from 'react';

import { useStoredAccounts } from '@/context/AuthenticationContext';
import { useBackHandler } from '@/hooks/useAndroidBack';

import { AccountFlow, type AccountStep } from './AccountFlow';

/** Starts on the list of accounts if somebody else is still signed in, and otherwise on the sign-in form. */
export function SignedOutApp({ hasSessionExpired }: { hasSessionExpired: boolean }) {
  const isAnyoneSignedIn = useStoredAccounts().accounts.some(({ token }) => token !== null);
  const firstStep: AccountStep = { name: isAnyoneSignedIn && !hasSessionExpired ? 'list' : 'sign_in' };
  const [step, setStep] = useState<AccountStep>(firstStep);
  useBackHandler(step.name !== firstStep.name, () => setStep(firstStep));

  return <AccountFlow step={step} onStepChange={setStep} hasSessionExpired={hasSessionExpired} />;
}
