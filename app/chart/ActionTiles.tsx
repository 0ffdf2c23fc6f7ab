import { useWindowDimensions } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BORDER_WIDTH, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

import type { ChartAction } from './useChartActions';

// Below this window width, at the default font size, a label's longest word does not fit a quarter row.
const MIN_SINGLE_ROW_WIDTH = 356;

export function ActionTiles({ actions }: { actions: ChartAction[] }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Row isWrapping style={styles.row}>
      {actions.map(({ label, icon, isPrimary, isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          isDisabled={isDisabled}
          onPress={onPress}
          style={[styles.tile, hasTwoColumns && styles.halfWidth, isDisabled && styles.disabled]}
        >
          <IconTile icon={icon} size={44} isRound isFilled={isPrimary} />
          <Text variant="tag" color="heading" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  halfWidth: { flexBasis: '40%' },
  disabled: { opacity: 0.45 },
}));
