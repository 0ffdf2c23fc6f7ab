import { useState } from 'react';

import { AccountFlow, type AccountStep } from '@/app/auth/AccountFlow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSession } from '@/context/SessionContext';
import { useBackHandler } from '@/hooks/useAndroidBack';
import { translate } from '@/lib/i18n';

import { useLockControls } from './LockControlsContext';
import { UnlockScreen } from './UnlockScreen';
import { useActiveAccount } from './useActiveAccount';
import { useHasOpenRequest } from './useHasOpenRequest';

/** Unlocks the active session, or lets another user in. The session stays connected until one has got in. */
export function LockScreen() {
  const { idleLock } = useSession();
  const account = useActiveAccount();
  const hasOpenRequest = useHasOpenRequest();
  const { accountStep, setAccountStep, deferredAction, cancelDeferredAction } = useLockControls();
  const [stepToConfirm, setStepToConfirm] = useState<AccountStep | null>(null);

  useBackHandler(true, () => {
    cancelDeferredAction();
    setAccountStep(accountStep && accountStep.name !== 'list' ? { name: 'list' } : null);
  });

  function changeStep(step: AccountStep) {
    if (step.name === 'unlock' && step.userId === account.userId) setAccountStep(null);
    else if (step.name !== 'list' && hasOpenRequest) setStepToConfirm(step);
    else setAccountStep(step);
  }

  if (!accountStep) {
    return (
      <UnlockScreen
        account={account}
        purpose={deferredAction?.purpose ?? 'unlock'}
        onVerified={idleLock.unlock}
        onSwitchUser={() => setAccountStep({ name: 'list' })}
        onBackToCall={deferredAction?.purpose === 'answer' ? cancelDeferredAction : undefined}
      />
    );
  }

  return (
    <>
      <AccountFlow step={accountStep} onStepChange={changeStep} onClose={() => setAccountStep(null)} />
      {stepToConfirm && (
        <ConfirmDialog
          isDestructive
          icon="phone-off"
          title={translate('lock.accounts.openRequestTitle')}
          message={translate('lock.accounts.openRequestWarning', { name: account.name })}
          confirmLabel={translate('lock.accounts.switchAnyway')}
          onConfirm={() => {
            setAccountStep(stepToConfirm);
            setStepToConfirm(null);
          }}
          onCancel={() => setStepToConfirm(null)}
        />
      )}
    </>
  );
}
