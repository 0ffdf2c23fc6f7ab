import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { getGapLabels } from '@/lib/queues/coverage';
import { describeHours } from '@/lib/queues/describeHours';

import { AvailableCountTag } from './AvailableCountTag';

interface QueueRowProps {
  queue: Schemas['CallQueueListItem'];
  isSelected: boolean;
  onPress: () => void;
}

export function QueueRow({ queue, isSelected, onPress }: QueueRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const memberCount = translate('queues.members.count', { count: queue.memberIds.length });
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IconTile icon="git-merge" isFilled={isSelected} />
      <View style={styles.text}>
        <Text variant="item">{queue.name}</Text>
        <Text variant="caption">{joinDetails(describeHours(queue.hours), memberCount)}</Text>
        <Row isWrapping gap={6} style={styles.tags}>
          <AvailableCountTag queue={queue} />
          {getGapLabels(queue.coverage).map((label) => (
            <Tag key={label} tone="warning" icon="alert-triangle" label={label} />
          ))}
        </Row>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color={colors.secondaryText} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  selected: { backgroundColor: colors.selectedSurface },
  text: { flex: 1, gap: 1 },
  tags: { marginTop: 7 },
  chevron: { marginTop: 10 },
}));
