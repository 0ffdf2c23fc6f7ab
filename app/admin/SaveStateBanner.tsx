import { useFormState } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { translate } from '@/lib/i18n';

import type { SaveState } from './useQueueForm';

export function SaveStateBanner({ saveState }: { saveState: SaveState }) {
  const { errors, isDirty } = useFormState();
  switch (saveState.status) {
    case 'saved':
      return !isDirty && <Banner tone="primary" icon="check-circle" title={translate('queues.saved')} />;
    case 'invalid':
      if (Object.keys(errors).length === 0) return null;
      return <Banner tone="critical" icon="alert-circle" title={translate('queues.errors.summary')} />;
    case 'failed':
      return <ErrorBanner error={saveState.error} />;
    case 'conflict': {
      const sections = saveState.changedSections
        .map((section) => translate(`queues.conflict.sections.${section}`))
        .join(', ');
      return (
        <Banner
          tone="warning"
          icon="users"
          title={translate('queues.conflict.title')}
          detail={translate(sections ? 'queues.conflict.detail' : 'queues.conflict.unchangedDetail', {
            sections,
          })}
        />
      );
    }
    default:
      return null;
  }
}
