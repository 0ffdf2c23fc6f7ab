import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Encounter, FormTemplate, VitalReading } from '@/lib/api/types';
import type { NoteContent } from '@/lib/drafts/noteDraft';
import { getNoteChanges } from '@/lib/encounters/noteChanges';
import { translate } from '@/lib/i18n';
import { formatFullName } from '@/lib/patients/formatPatient';

import { ChangeList } from '../ChangeList';
import { LabelledText } from '../LabelledText';

interface AmendmentSheetProps {
  encounter: Encounter;
  template: FormTemplate;
  content: NoteContent;
  readings: VitalReading[];
  onSign: () => void;
  onClose: () => void;
}

/** What signing `content` would change. The button scrolls with it, so that the clinician passes every change. */
export function AmendmentSheet({
  encounter,
  template,
  content,
  readings,
  onSign,
  onClose,
}: AmendmentSheetProps) {
  const { unitSystem } = useCurrentUser();
  const changes = getNoteChanges(template, encounter, content, { unitSystem, readings });
  const closeButton = (
    <Button variant="secondary" label={translate('common.discard.cancel')} onPress={onClose} />
  );

  if (changes.length === 0) {
    return (
      <Sheet title={translate('encounters.amend.unchanged')} onClose={onClose}>
        <Text color="secondaryText">{translate('encounters.amend.unchangedDetail')}</Text>
        {closeButton}
      </Sheet>
    );
  }
  return (
    <Sheet title={translate('encounters.amend.signTitle')} onClose={onClose}>
      <Text color="secondaryText">
        {translate('encounters.amend.signMessage', {
          version: encounter.version + 1,
          patientName: formatFullName(encounter.patient),
        })}
      </Text>
      <Card style={styles.card}>
        <LabelledText label={translate('encounters.amendmentReason')} text={content.amendmentReason.trim()} />
        <Divider bold />
        <ChangeList changes={changes} />
      </Card>
      <Button label={translate('encounters.amend.sign')} icon="edit-3" onPress={onSign} />
      {closeButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
});
