import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describeRejection, describeWrite } from '@/lib/outbox/describeEntry';
import type { OutboxEntry, OutboxWrite } from '@/lib/outbox/types';

const ICONS: Record<OutboxWrite['type'], IconName> = {
  reading: 'activity',
  encounter_submit: 'file-text',
  encounter_draft: 'edit-3',
  encounter_discard: 'trash-2',
  audit_event: 'eye',
};

interface EntryRowProps {
  entry: OutboxEntry;
  onRetry: () => void;
  onRemove: () => void;
}

export function EntryRow({ entry: { write, patient, capturedAt, state }, onRetry, onRemove }: EntryRowProps) {
  const navigation = useNavigation();
  const title = describeWrite(write, useCurrentUser().unitSystem);
  const isRejected = state.status === 'rejected';
  const isNote = write.type === 'encounter_submit' || write.type === 'encounter_draft';
  const getLabelProps = (label: string) => ({
    label,
    accessibilityLabel: translate('sync.actionLabel', {
      action: label,
      item: title,
      patient: patient.displayName,
    }),
  });

  return (
    <>
      <ListRow
        accessible
        leading={<IconTile icon={ICONS[write.type]} tone={isRejected ? 'critical' : 'primary'} />}
        title={title}
        titleTag={
          <Tag
            tone={isRejected ? 'critical' : 'info'}
            label={translate(`vitals.uploadStatuses.${state.status}`)}
          />
        }
        subtitle={joinDetails(patient.displayName, formatDateTime(capturedAt))}
      />
      {isRejected && (
        <View style={styles.rejection}>
          <Text variant="caption" color="critical">
            {describeRejection(write, state)}
          </Text>
          <Row isWrapping>
            {isNote && (
              <Button
                isCompact
                {...getLabelProps(translate('sync.open'))}
                onPress={() => {
                  const { encounterId, patientId, templateId } = write;
                  navigation.navigate('EncounterForm', { encounterId, patientId, templateId });
                }}
              />
            )}
            <Button
              isCompact
              variant="secondary"
              icon="refresh-cw"
              {...getLabelProps(translate('common.retry'))}
              onPress={onRetry}
            />
            <View style={styles.removal}>
              <TextButton color="critical" {...getLabelProps(translate('sync.remove'))} onPress={onRemove} />
            </View>
          </Row>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rejection: { gap: 10, paddingHorizontal: 16, paddingBottom: 14 },
  removal: { marginLeft: 'auto' },
});
