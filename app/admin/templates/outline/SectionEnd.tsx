import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import type { SectionEndRow } from '@/lib/templates/outlineRows';

import type { OutlineControls } from './RowControls';

export function SectionEnd({ row, controls }: { row: SectionEndRow; controls: OutlineControls | undefined }) {
  const colors = useColors();
  if (controls) {
    return (
      <CardSegment isFirst={row.isEmpty} isLast>
        <Touchable
          aria-label={translate('templates.field.addTo', { section: row.section.title })}
          onPress={() => controls.onAddField(row.section)}
          style={styles.row}
        >
          <Icon name="plus" size={18} color={colors.primary} />
          <Text variant="label" color="primary">
            {translate('templates.field.add')}
          </Text>
        </Touchable>
      </CardSegment>
    );
  }
  if (!row.isEmpty) return null;
  return (
    <CardSegment isFirst isLast>
      <View style={styles.row}>
        <Text variant="caption">{translate('templates.section.empty')}</Text>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
