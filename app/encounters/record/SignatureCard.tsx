import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import type { Encounter } from '@/lib/api/types';
import { formatSignatureStatus, formatSignatureTime } from '@/lib/encounters/noteStatus';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { LabelledText } from '../LabelledText';

/** Who signed and when, what they signed, and the way to the other versions. */
export function SignatureCard({ encounter, signedAt }: { encounter: Encounter; signedAt: string }) {
  const navigation = useNavigation();
  const { id, assessment, plan, version, nextVersionId, amendmentReason } = encounter;
  const hasOtherVersions = version > 1 || nextVersionId !== null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="lock" tone={nextVersionId ? 'neutral' : 'primary'} isFilled />}
        title={formatSignatureStatus(encounter)}
        subtitle={joinDetails(formatSignatureTime(signedAt), translate('encounters.record.locked'))}
      />
      <View style={styles.text}>
        <LabelledText label={translate('encounters.assessment')} text={assessment} />
        <LabelledText label={translate('encounters.plan')} text={plan} />
        <LabelledText label={translate('encounters.amendmentReason')} text={amendmentReason} />
      </View>
      {hasOtherVersions && (
        <ListRow
          leading={<IconTile icon="clock" tone="info" />}
          title={translate('encounters.history.title')}
          subtitle={translate('encounters.history.thisVersion', { version })}
          onPress={() => navigation.navigate('EncounterHistory', { encounterId: id })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 16, padding: 16 },
});
