import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import type { ListedVersion } from '@/lib/templates/versionLists';

import { STATUS_APPEARANCES } from '../appearance';

interface VersionRowProps {
  version: ListedVersion;
  isSelected: boolean;
  isBusy: boolean;
  onPress: () => void;
  onOpenActions: (() => void) | undefined;
}

export function VersionRow({ version, isSelected, isBusy, onPress, onOpenActions }: VersionRowProps) {
  const styles = useStyles();
  const { name, status, fieldCount, family } = version;
  const { icon, tone } = STATUS_APPEARANCES[status];
  const statusLabel = translate(`templates.statuses.${status}`);
  return (
    <Row gap={0} style={isSelected && styles.selected}>
      <Touchable aria-selected={isSelected} onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={tone} isFilled={isSelected} />
        <View style={styles.text}>
          <Text variant="item">{name}</Text>
          <Text variant="caption">
            {joinDetails(
              translate('templates.version', { version: version.version }),
              translate('templates.field.count', { count: fieldCount }),
            )}
          </Text>
          <Row isWrapping gap={6} style={styles.tags}>
            <Tag tone={tone} label={statusLabel} />
            {family.isDefault && status === 'published' && (
              <Tag icon="video" label={translate('templates.list.usedForCalls')} />
            )}
          </Row>
        </View>
      </Touchable>
      <View style={styles.trailing}>
        {isBusy && <ActivityIndicator size={20} aria-label={translate('common.loading')} />}
        {!isBusy && onOpenActions && (
          <IconButton
            isPlain
            icon="more-horizontal"
            label={translate('templates.actionsFor', { name: `${name}, ${statusLabel}` })}
            onPress={onOpenActions}
          />
        )}
      </View>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: colors.selectedSurface },
  content: { flex: 1, flexDirection: 'row', gap: 12, paddingLeft: 16, paddingVertical: 14 },
  text: { flex: 1, gap: 1 },
  tags: { marginTop: 7 },
  trailing: { width: MIN_TOUCH_SIZE, marginRight: 6 },
}));
