import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ErrorBanner } from '@/components/ErrorBanner';
import { getColumnStyle, ScreenFrame, useBottomInset } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useOutboxEntries, useOutboxSelector } from '@/hooks/useOutboxEntries';
import { useRefreshControl } from '@/hooks/useRefreshControl';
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
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(outbox.flush);
  const retryEntry = useMutation({ mutationFn: outbox.retryEntry });
  const removeEntry = useMutation({ mutationFn: outbox.removeEntry });
  const [removalId, setRemovalId] = useState<string | null>(null);

  const rows = useMemo(
    () => [...entries.filter(({ state }) => state.status === 'rejected'), ...getPendingItems({ entries })],
    [entries],
  );
  const entryToRemove = entries.find(({ id, state }) => id === removalId && state.status === 'rejected');

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader title={translate('sync.title')} />
          <ErrorBanner error={retryEntry.error ?? removeEntry.error} />
        </>
      }
    >
      <CardList
        items={rows}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset + 24 }}
        ListHeaderComponent={<ListHeader isListEmpty={rows.length === 0} />}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            onRetry={() => retryEntry.mutate(entry.id)}
            onRemove={() => setRemovalId(entry.id)}
          />
        )}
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

function ListHeader({ isListEmpty }: { isListEmpty: boolean }) {
  const styles = useStyles();
  const unreadableCount = useOutboxSelector(({ unreadableSequences }) => unreadableSequences.length);
  const hasEntry = useOutboxSelector(({ entries }) => entries.length > 0);

  return (
    <View style={[getColumnStyle(), styles.listHeader]}>
      <SyncStatusBanner />
      {unreadableCount > 0 && <UnreadableEntriesCard count={unreadableCount} />}
      {isListEmpty && unreadableCount === 0 && (
        <StateCard
          icon="check"
          title={translate('sync.upToDate')}
          message={translate(hasEntry ? 'sync.empty.backgroundMessage' : 'sync.empty.message')}
        />
      )}
      {/* An empty last child makes the gap separate any banner from the first row. */}
      <View />
    </View>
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
  listHeader: { gap: 12, paddingTop: 4 },
  footer: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: 8, paddingVertical: 12 },
}));
