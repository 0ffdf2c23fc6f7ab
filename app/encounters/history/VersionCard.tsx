import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { getNoteChanges } from '@/lib/encounters/noteChanges';
import { formatSignatureStatus, formatSignatureTime } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';

import { ChangeList } from '../ChangeList';
import { LabelledText } from '../LabelledText';

interface VersionCardProps {
  encounter: Encounter;
  /** Undefined for the original. */
  previous: Encounter | undefined;
  template: FormTemplate;
}

export function VersionCard({ encounter, previous, template }: VersionCardProps) {
  const navigation = useNavigation<ScreenProps<'EncounterHistory'>['navigation']>();
  const { unitSystem } = useCurrentUser();
  const { id, version, nextVersionId, signedAt, amendmentReason, vitals } = encounter;
  const isCurrent = nextVersionId === null;
  return (
    <Card style={styles.card}>
      <Row gap={12} style={styles.header}>
        <IconTile icon={previous ? 'edit-3' : 'file-text'} tone={isCurrent ? 'primary' : 'neutral'} />
        <View style={styles.signature}>
          <Row isWrapping isSpread>
            <Text role="heading" variant="item">
              {translate('encounters.record.version', { version })}
            </Text>
            <Tag
              tone={isCurrent ? 'primary' : 'neutral'}
              label={translate(isCurrent ? 'encounters.history.current' : 'encounters.history.superseded')}
            />
          </Row>
          <Text variant="caption" color="text">
            {formatSignatureStatus(encounter)}
          </Text>
          {signedAt && <Text variant="caption">{formatSignatureTime(signedAt)}</Text>}
        </View>
      </Row>
      {previous && (
        <>
          <LabelledText label={translate('encounters.amendmentReason')} text={amendmentReason} />
          <Divider bold />
          <ChangeList
            changes={getNoteChanges(template, previous, encounter, {
              unitSystem,
              readings: [...previous.vitals, ...vitals],
            })}
          />
        </>
      )}
      <Button
        variant="secondary"
        isCompact
        label={translate('encounters.history.openVersion', { version })}
        onPress={() => navigation.push('Encounter', { encounterId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  header: { alignItems: 'flex-start' },
  signature: { flex: 1, gap: 1 },
});
