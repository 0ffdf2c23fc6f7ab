import { translate } from '@/lib/i18n';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks whether to drop unsaved input. `DiscardGuard` does so when the whole screen is left. */
export function DiscardDialog(props: { onConfirm: () => void; onCancel: () => void }) {
  return (
    <ConfirmDialog
      icon="trash-2"
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}
