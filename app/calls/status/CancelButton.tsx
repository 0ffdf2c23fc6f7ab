import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { CallRequest } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { useCallAction } from '../queries';

/** Asks before it cancels a request for a clinician. A clinician's own call is hung up at once. */
export function CancelButton({ callRequest: { id, direction } }: { callRequest: CallRequest }) {
  const cancel = useCallAction('cancel');
  const [isConfirming, setIsConfirming] = useState(false);
  const isSiteCall = direction === 'clinician_to_site';

  return (
    <>
      <ErrorBanner error={cancel.error} />
      <Button
        variant="secondary"
        label={translate(isSiteCall ? 'calls.actions.cancelCall' : 'calls.actions.cancelRequest')}
        isLoading={cancel.isPending}
        onPress={() => (isSiteCall ? cancel.mutate(id) : setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="phone-off"
          title={translate('calls.status.cancelTitle')}
          message={translate('calls.status.cancelMessage')}
          confirmLabel={translate('calls.actions.cancelRequest')}
          cancelLabel={translate('calls.status.keepWaiting')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            cancel.mutate(id);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
