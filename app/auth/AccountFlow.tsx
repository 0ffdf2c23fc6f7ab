import { UnlockScreen } from '@/app/lock/UnlockScreen';
import { useAuthentication } from '@/context/AuthenticationContext';

import { AccountListScreen } from './AccountListScreen';
import { SignInScreen } from './SignInScreen';
import { useListedAccounts } from './useListedAccounts';

export type AccountStep = { name: 'list' } | { name: 'unlock'; userId: string } | { name: 'sign_in' };

interface AccountFlowProps {
  step: AccountStep;
  onStepChange: (step: AccountStep) => void;
  hasSessionExpired?: boolean;
  /** Leaves the list of accounts. */
  onClose?: () => void;
}

/** The steps by which a user who is not active takes over the device. */
export function AccountFlow({ step, onStepChange, hasSessionExpired = false, onClose }: AccountFlowProps) {
  const { signIn, switchUser } = useAuthentication();
  const accounts = useListedAccounts();
  const openList = () => onStepChange({ name: 'list' });

  if (step.name === 'sign_in' || accounts.length === 0) {
    return (
      <SignInScreen
        hasSessionExpired={hasSessionExpired}
        onSwitchUser={accounts.length > 0 ? openList : undefined}
      />
    );
  }

  const account = step.name === 'unlock' && accounts.find(({ userId }) => userId === step.userId);
  if (account) {
    return (
      <UnlockScreen
        account={account}
        purpose="unlock"
        onVerified={() => switchUser(account.userId)}
        onSubmitPassword={(password) => signIn({ email: account.email, password })}
        onSwitchUser={openList}
      />
    );
  }

  return (
    <AccountListScreen
      onSelectAccount={(userId) => onStepChange({ name: 'unlock', userId })}
      onSelectSomeoneElse={() => onStepChange({ name: 'sign_in' })}
      onBack={onClose}
    />
  );
}
