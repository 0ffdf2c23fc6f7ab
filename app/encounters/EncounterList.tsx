import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StateCard } from '@/components/StateCard';
import type { Chart } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { useAppSelector } from '@/store';
import { selectNewNoteDraft } from '@/store/noteDraftsSlice';

import { ENCOUNTER_TONES, EncounterStatusTag } from './EncounterStatusTag';
import { usePatientEncounters } from './queries';

/** How many of the newest encounters the chart response carries. */
const CHART_ENCOUNTER_COUNT = 20;

export function EncounterList({ chart }: { chart: Chart }) {
  const navigation = useNavigation();
  const patientId = chart.patient.id;
  const hasLocalDraft = useAppSelector((state) => selectNewNoteDraft(state, chart) !== undefined);
  const [isShowingOlder, setIsShowingOlder] = useState(false);
  const pagedQuery = usePatientEncounters(patientId, isShowingOlder);

  const pagedEncounters = isShowingOlder ? pagedQuery.data : undefined;
  const encounters = pagedEncounters ?? chart.encounters;
  const hasOlder = pagedEncounters ? pagedQuery.hasNextPage : encounters.length >= CHART_ENCOUNTER_COUNT;

  if (encounters.length === 0 && !hasLocalDraft) {
    return (
      <StateCard
        icon="file-text"
        title={translate('encounters.emptyTitle')}
        message={translate('encounters.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {hasLocalDraft && (
          <ListRow
            leading={<IconTile icon="edit-3" tone="neutral" />}
            title={translate('encounters.localDraft')}
            subtitle={translate('encounters.localDraftDetail')}
            onPress={() => navigation.navigate('NewEncounter', { patientId })}
          />
        )}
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
          label={translate('encounters.showOlder')}
          isLoading={pagedQuery.isFetching}
          onPress={() => (isShowingOlder ? void pagedQuery.fetchNextPage() : setIsShowingOlder(true))}
        />
      )}
    </>
  );
}
