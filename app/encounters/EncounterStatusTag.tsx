import { Tag } from '@/components/Tag';
import type { Tone } from '@/constants/colors';
import type { Encounter } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

export const ENCOUNTER_TONES: Record<Encounter['status'], Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  in_review: 'warning',
  signed: 'primary',
  amended: 'info',
};

export function EncounterStatusTag({ status }: Pick<Encounter, 'status'>) {
  return <Tag tone={ENCOUNTER_TONES[status]} label={translate(`encounters.statuses.${status}`)} />;
}
