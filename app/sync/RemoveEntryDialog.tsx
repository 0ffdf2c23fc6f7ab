import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describeWrite } from '@/lib/outbox/describeEntry';
import type { OutboxEntry } from '@/lib/outbox/types';

interface RemoveEntryDialogProps {
  entry: OutboxEntry;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RemoveEntryDialog({ entry, onConfirm, onCancel }: RemoveEntryDialogProps) {
  const { unitSystem } = useCurrentUser();
  const { write, patient, capturedAt } = entry;
  const message = translate(
    write.type === 'reading' ? 'sync.removal.readingMessage' : 'sync.removal.message',
    {
      item: describeWrite(write, unitSystem),
      patient: patient.displayName,
      time: formatDateTime(capturedAt),
    },
  );
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-2"
      title={translate('sync.removal.title')}
      message={message}
      confirmLabel={translate('sync.remove')}
      cancelLabel={translate('sync.removal.keep')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
