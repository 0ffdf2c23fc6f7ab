import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StateCard } from '@/components/StateCard';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import type { Chart } from '@/lib/api/types';
import { getDiscardedIds } from '@/lib/drafts/draftList';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { DraftRow } from './drafts/DraftRow';
import { useDraftList } from './drafts/useDraftList';
import { ENCOUNTER_TONES, EncounterStatusTag } from './EncounterStatusTag';
import { usePatientEncounters } from './queries';

/** How many of the newest encounters the chart response carries. */
const CHART_ENCOUNTER_COUNT = 20;

export function EncounterList({ chart }: { chart: Chart }) {
  const navigation = useNavigation();
  const patientId = chart.patient.id;
  const ownDrafts = useDraftList(patientId);
  const discardedIds = getDiscardedIds(useOutboxEntries());
  const [isShowingOlder, setIsShowingOlder] = useState(false);
  const pagedQuery = usePatientEncounters(patientId, isShowingOlder);

  const pagedEncounters = isShowingOlder ? pagedQuery.data : undefined;
  const storedEncounters = pagedEncounters ?? chart.encounters;
  // A draft's row replaces its encounter's, unless the note has moved on and the draft needs no attention.
  const drafts = ownDrafts.filter(
    ({ encounterId, status }) =>
      status === 'rejected' ||
      !storedEncounters.some((stored) => stored.id === encounterId && stored.status !== 'draft'),
  );
  const omittedIds = [...discardedIds, ...drafts.map(({ encounterId }) => encounterId)];
  const encounters = storedEncounters.filter(({ id }) => !omittedIds.includes(id));
  const hasOlder = pagedEncounters
    ? pagedQuery.hasNextPage
    : storedEncounters.length >= CHART_ENCOUNTER_COUNT;

  if (encounters.length === 0 && drafts.length === 0) {
    return (
      <StateCard
        icon="file-text"
        title={translate('forms.list.emptyTitle')}
        message={translate('forms.list.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.encounterId} draft={draft} />
        ))}
        {encounters.map(({ id, status, reason, templateName, createdAt, createdByName, signedByName }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={reason ? 'video' : 'file-text'} tone={ENCOUNTER_TONES[status]} />}
            title={reason ?? templateName}
            subtitle={joinDetails(formatDateTime(createdAt), signedByName ?? createdByName)}
            titleTag={<EncounterStatusTag status={status} />}
            trailing={false}
            onPress={() => navigation.navigate('Encounter', { encounterId: id })}
          />
        ))}
      </ListCard>
      <ErrorBanner error={pagedQuery.error} />
      {hasOlder && (
        <Button
          variant="secondary"
          isCompact
          label={translate('forms.list.showOlder')}
          isLoading={pagedQuery.isFetching}
          onPress={() => (isShowingOlder ? void pagedQuery.fetchNextPage() : setIsShowingOlder(true))}
        />
      )}
    </>
  );
}
