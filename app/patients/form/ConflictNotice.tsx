import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { translate } from '@/lib/i18n';
import type { FieldChange } from '@/lib/patients/describeChanges';

import { DetailRow } from '../DetailRow';
import { RecordCard } from '../RecordCard';

interface ConflictNoticeProps {
  changes: FieldChange[];
  onSave: () => void;
}

/** Opens with the other user's changes, and leaves a banner that shows them again. */
export function ConflictNotice({ changes, onSave }: ConflictNoticeProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const closeSheet = () => setIsSheetOpen(false);

  if (!isSheetOpen) {
    return (
      <Banner
        tone="warning"
        icon="users"
        title={translate('patients.conflict.banner')}
        trailing={
          <TextButton
            label={translate('patients.conflict.showChanges')}
            color="warning"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
    );
  }

  // The buttons scroll with the content, so that the user passes every change on the way to Save.
  return (
    <Sheet title={translate('patients.conflict.title')} onClose={closeSheet}>
      <Text color="secondaryText">{translate('patients.conflict.message')}</Text>
      {changes.map(({ label, baseText, remoteText, mergedText }) => (
        <RecordCard key={label} title={label}>
          <DetailRow label={translate('patients.conflict.base')} value={baseText} color="secondaryText" />
          <DetailRow label={translate('patients.conflict.remote')} value={remoteText} />
          {mergedText !== null && (
            <DetailRow label={translate('patients.conflict.merged')} value={mergedText} color="warning" />
          )}
        </RecordCard>
      ))}

      <Button
        label={translate('patients.conflict.saveAgain')}
        onPress={() => {
          closeSheet();
          onSave();
        }}
      />
      <Button variant="secondary" label={translate('common.discard.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
