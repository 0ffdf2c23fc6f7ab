import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Runs when the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/**
 * Asks before the screen is left with unsaved input. To leave after a save, navigate from an effect
 * that runs once `hasUnsavedInput` has rendered as false.
 */
export function DiscardGuard({ hasUnsavedInput, onDiscard }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
