import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { translate } from '@/lib/i18n';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before the screen is left with unsaved input. To leave after a save, navigate from an effect
 * that runs once `hasUnsavedInput` has rendered as false.
 */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      icon="trash-2"
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
