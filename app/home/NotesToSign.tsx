import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import type { EncounterSummary } from '@/lib/api/types';
import { getWaitingSince, sortByPriority } from '@/lib/encounters/noteStatus';
import { joinDetails } from '@/lib/format/text';
import { formatElapsedTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatListName } from '@/lib/patients/formatPatient';
import { FLAG_TONES } from '@/lib/vitals/formatVital';

const COLLAPSED_ROW_COUNT = 5;
const MINUTE_MS = 60_000;

/** The notes that the bedside submitted. Any clinician of the facility may sign one. */
export function NotesToSign({ notes }: { notes: EncounterSummary[] }) {
  return (
    <>
      <SectionHeader
        icon="edit-3"
        title={translate('encounters.toSign.title')}
        trailing={
          <Text variant="label" color="primary">
            {translate('encounters.toSign.count', { count: notes.length })}
          </Text>
        }
      />
      <UnsignedNoteList notes={notes} />
    </>
  );
}

export function UnsignedNoteList({ notes }: { notes: EncounterSummary[] }) {
  const nowMs = useNow(MINUTE_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  const listedNotes = sortByPriority(notes).slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  return (
    <>
      <ListCard>
        {listedNotes.map((note) => (
          <UnsignedNoteRow key={note.id} note={note} nowMs={nowMs} />
        ))}
      </ListCard>
      {listedNotes.length < notes.length && (
        <Button
          variant="secondary"
          isCompact
          label={translate('encounters.toSign.showAll', { count: notes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function describeWait(note: EncounterSummary, nowMs: number): string {
  const waitingSince = getWaitingSince(note);
  const wait =
    nowMs - Date.parse(waitingSince) < MINUTE_MS
      ? translate('encounters.toSign.justNow')
      : translate('encounters.toSign.waiting', { duration: formatElapsedTime(waitingSince, nowMs) });
  return joinDetails(
    wait,
    note.reviewerName && translate('encounters.inReviewWith', { name: note.reviewerName }),
  );
}

function UnsignedNoteRow({ note, nowMs }: { note: EncounterSummary; nowMs: number }) {
  const navigation = useNavigation();
  const { id, patient, reason, templateName, submittedByName, reviewerName, worstFlag } = note;
  const subject = joinDetails(
    reason ?? templateName,
    submittedByName ?? translate('encounters.toSign.visitNote'),
  );
  return (
    <ListRow
      leading={<IconTile icon={reviewerName ? 'eye' : 'edit-3'} tone={reviewerName ? 'info' : 'warning'} />}
      title={formatListName(patient)}
      titleTag={
        worstFlag &&
        worstFlag !== 'normal' && (
          <Tag
            tone={FLAG_TONES[worstFlag]}
            icon="activity"
            label={translate(`clinical.flags.${worstFlag}`)}
          />
        )
      }
      subtitle={`${subject}\n${describeWait(note, nowMs)}`}
      trailing={false}
      onPress={() => navigation.navigate('Encounter', { encounterId: id })}
    />
  );
}
