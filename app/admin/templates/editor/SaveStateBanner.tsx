import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/TextButton';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';
import { listLabels } from '@/lib/templates/describeForm';
import type { MergeResult } from '@/lib/templates/mergeEdits';

import type { SaveState } from './useTemplateDraft';

function describeMerge({ duplicatedLabels, replacedTexts }: MergeResult): string {
  const sentences = [
    translate('templates.save.mergedDetail'),
    duplicatedLabels.length > 0 &&
      translate('templates.save.duplicated', { labels: listLabels(duplicatedLabels) }),
    replacedTexts.length > 0 && translate('templates.save.replaced', { labels: listLabels(replacedTexts) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SaveStateBanner({ saveState, onRename }: { saveState: SaveState; onRename: () => void }) {
  switch (saveState.status) {
    case 'restored':
      return <Banner tone="info" icon="rotate-ccw" title={translate('templates.save.restored')} />;
    case 'saved':
      return <Banner tone="primary" icon="check-circle" title={translate('templates.save.saved')} />;
    case 'merged':
      return (
        <Banner
          tone="warning"
          icon="users"
          title={translate('templates.save.mergedTitle')}
          detail={describeMerge(saveState.merge)}
        />
      );
    case 'failed': {
      const { error } = saveState;
      const isNameTaken = hasErrorCode(error, 'template_name_taken');
      return (
        <Banner
          tone="critical"
          icon={hasErrorCode(error, 'network_error') ? 'wifi-off' : 'alert-circle'}
          title={getErrorMessage(saveState.error)}
          detail={isNameTaken ? undefined : translate('templates.save.failedDetail')}
          trailing={
            isNameTaken && (
              <TextButton label={translate('templates.actions.rename')} color="critical" onPress={onRename} />
            )
          }
        />
      );
    }
    default:
      return null;
  }
}
