import type { Urgency } from '@tendline/clinical-rules';

import { Tag } from '@/components/Tag';
import type { Tone } from '@/constants/colors';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

const URGENCY_TONES: Record<Urgency, Tone> = { routine: 'neutral', urgent: 'warning', emergent: 'critical' };

export function UrgencyTag({ urgency, detail }: { urgency: Urgency; detail?: string }) {
  return (
    <Tag
      tone={URGENCY_TONES[urgency]}
      icon={urgency === 'emergent' ? 'alert-triangle' : undefined}
      label={joinDetails(translate(`clinical.urgencies.${urgency}`), detail)}
    />
  );
}
