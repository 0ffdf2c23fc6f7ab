import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PagedList } from '@/components/PagedList';
import { getColumnStyle, ScreenFrame, useBottomInset } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useOutboxEntries, useOutboxSelector } from '@/hooks/useOutboxEntries';
import { formatTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { getPendingItems } from '@/lib/outbox/countItems';

import { EntryRow } from './EntryRow';
import { RemoveEntryDialog } from './RemoveEntryDialog';
import { SyncStatusBanner } from './SyncStatusBanner';
import { UnreadableEntriesCard } from './UnreadableEntriesCard';

export function SyncScreen() {
  const { outbox } = useSession();
  const entries = useOutboxEntries();
  const unreadableCount = useOutboxSelector(({ unreadableSequences }) => unreadableSequences.length);
  const retryEntry = useMutation({ mutationFn: outbox.retryEntry });
  const removeEntry = useMutation({ mutationFn: outbox.removeEntry });
  const [removalId, setRemovalId] = useState<string | null>(null);

  const rows = useMemo(
    () => [...entries.filter(({ state }) => state.status === 'rejected'), ...getPendingItems({ entries })],
    [entries],
  );
  const entryToRemove = entries.find(({ id, state }) => id === removalId && state.status === 'rejected');
  const hasPendingEntry = entries.some(({ state }) => state.status === 'pending');

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader title={translate('sync.title')} />
          <ErrorBanner error={retryEntry.error ?? removeEntry.error} />
        </>
      }
    >
      <PagedList
        query={{ data: rows, dataUpdatedAt: 0, error: null, isFetching: false, refetch: outbox.flush }}
        header={
          <>
            <SyncStatusBanner />
            {unreadableCount > 0 && <UnreadableEntriesCard count={unreadableCount} />}
          </>
        }
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            onRetry={() => retryEntry.mutate(entry.id)}
            onRemove={() => setRemovalId(entry.id)}
          />
        )}
        emptyState={
          unreadableCount === 0 && (
            <StateCard
              icon="check"
              title={translate('sync.upToDate')}
              message={translate(hasPendingEntry ? 'sync.empty.backgroundMessage' : 'sync.empty.message')}
            />
          )
        }
      />
      {rows.some(({ state }) => state.status === 'pending') && <UploadFooter />}
      {entryToRemove && (
        <RemoveEntryDialog
          entry={entryToRemove}
          onConfirm={() => {
            setRemovalId(null);
            removeEntry.mutate(entryToRemove.id);
          }}
          onCancel={() => setRemovalId(null)}
        />
      )}
    </ScreenFrame>
  );
}

function UploadFooter() {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { outbox } = useSession();
  const flush = useMutation({ mutationFn: outbox.flush });
  const hasFailed = useOutboxSelector(({ failureCode }) => failureCode !== null);

  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={[getColumnStyle(), styles.footerContent]}>
        {flush.isSuccess && hasFailed && (
          <Text role="alert" variant="caption" isCentered>
            {translate('sync.lastAttemptFailed', { time: formatTime(flush.submittedAt) })}
          </Text>
        )}
        <Button
          icon="upload-cloud"
          label={translate('sync.uploadNow')}
          isLoading={flush.isPending}
          onPress={() => flush.mutate()}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: 8, paddingVertical: 12 },
}));
