import moment from 'moment';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useIsTablet } from '@/hooks/useIsTablet';
import { playHaptic } from '@/lib/haptics';
import { toggleDay, WEEK_DAYS } from '@/lib/queues/weeklyHours';

/** Narrower than `Chip`, so that the week fits on one line of a phone. */
export function WeekdayChips({ days, onChange }: { days: number[]; onChange: (days: number[]) => void }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Row isWrapping gap={isTablet ? 8 : 2}>
      {WEEK_DAYS.map((day) => {
        const isChecked = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={moment.weekdays(day)}
            aria-checked={isChecked}
            onPress={() => {
              playHaptic('selection');
              onChange(toggleDay(days, day));
            }}
            style={[styles.chip, isChecked && styles.checked]}
          >
            <Text variant="tag" color={isChecked ? 'onPrimary' : 'secondaryText'}>
              {moment.weekdaysShort(day)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.selectedSurface,
    borderRadius: radii.round,
  },
  checked: { backgroundColor: colors.primary },
}));
