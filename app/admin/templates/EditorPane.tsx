import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { translate } from '@/lib/i18n';

interface EditorPaneProps {
  title: string;
  subtitle?: string;
  headerButton?: ReactNode;
  /** Shown above the main button. */
  banner?: ReactNode;
  submitLabel?: string;
  hasUnsavedInput: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Edits one part of a form in front of its outline. It is a `Screen`, which keeps inputs above the keyboard. */
export function EditorPane({
  title,
  subtitle,
  headerButton,
  banner,
  submitLabel = translate('common.done'),
  hasUnsavedInput,
  onSubmit,
  onClose,
  children,
}: EditorPaneProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }
  useAndroidBack(requestClose);
  useAnnouncement(title);

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={title} subtitle={subtitle} trailing={headerButton} onBack={requestClose} />
        }
        footer={
          <>
            {banner}
            <Button label={submitLabel} onPress={onSubmit} />
          </>
        }
      >
        {children}
      </Screen>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
