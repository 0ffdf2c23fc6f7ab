import { Banner } from '@/components/Banner';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { getEncounterEntries } from '@/lib/drafts/draftEntries';
import { translate } from '@/lib/i18n';

const APPEARANCES = {
  sending: { tone: 'neutral', icon: 'send' },
  pending: { tone: 'info', icon: 'upload-cloud' },
  sent: { tone: 'primary', icon: 'check-circle' },
} as const;

/** Where a submission stands, from its device write until the server's copy of it has been fetched. */
export function SubmissionBanner({ encounterId }: { encounterId: string }) {
  const status = useOutboxSelector(({ entries, isDelayed }) => {
    if (getEncounterEntries(entries, encounterId).length === 0) return 'sent';
    return isDelayed ? 'pending' : 'sending';
  });
  return (
    <Banner
      {...APPEARANCES[status]}
      title={translate(`forms.submission.${status}.title`)}
      detail={translate(`forms.submission.${status}.detail`)}
    />
  );
}
