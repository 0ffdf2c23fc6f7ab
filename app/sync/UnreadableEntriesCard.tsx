import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { StateCard } from '@/components/StateCard';
import { useSession } from '@/context/SessionContext';
import { translate } from '@/lib/i18n';

export function UnreadableEntriesCard({ count }: { count: number }) {
  const { outbox } = useSession();
  const retryEntries = useMutation({ mutationFn: outbox.retryUnreadableEntries });
  const removeEntries = useMutation({ mutationFn: outbox.removeUnreadableEntries });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ErrorBanner error={retryEntries.error ?? removeEntries.error} />
      <StateCard
        tone="critical"
        icon="hard-drive"
        title={translate(retryEntries.isSuccess ? 'sync.unreadable.retriedTitle' : 'sync.unreadable.title', {
          count,
        })}
        message={translate('sync.unreadable.reason')}
      >
        <Button
          isCompact
          icon="refresh-cw"
          label={translate('common.retry')}
          isLoading={retryEntries.isPending}
          onPress={() => retryEntries.mutate()}
        />
        <Button
          isCompact
          variant="secondary"
          label={translate('sync.remove')}
          onPress={() => setIsConfirming(true)}
        />
      </StateCard>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-2"
          title={translate('sync.removal.title')}
          message={translate('sync.removal.unreadableMessage')}
          confirmLabel={translate('sync.remove')}
          cancelLabel={translate('sync.removal.keep')}
          onConfirm={() => {
            setIsConfirming(false);
            removeEntries.mutate();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
