import type { FormField } from '@tendline/clinical-rules';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { describeRejection } from '@/lib/drafts/describeRejection';
import { findRejection } from '@/lib/drafts/draftEntries';
import { translate } from '@/lib/i18n';

export function RejectedSubmissionBanner({
  encounterId,
  fields,
}: {
  encounterId: string;
  fields: FormField[];
}) {
  const currentRejection = useOutboxSelector(({ entries }) =>
    findRejection(entries, encounterId, 'encounter_submit'),
  );
  // The first correction removes the rejected entry, while the user still needs its reason.
  const [rejection, setRejection] = useState(currentRejection);
  if (currentRejection && currentRejection !== rejection) setRejection(currentRejection);
  if (!rejection) return null;

  return (
    <Banner
      tone="critical"
      icon="alert-circle"
      title={translate('forms.drafts.submissionRejected')}
      detail={translate('forms.drafts.submissionRejectedDetail', {
        reason: describeRejection(rejection, fields),
      })}
    />
  );
}
