import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHasTwoColumns } from '@/app/auth/AuthFrame';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';
import { PIN_LENGTH } from '@/lib/lock/pin';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_KEY_SIZE = 84;
// The window's height in keys, which leaves room for what is above and below the keypad.
const STACKED_HEIGHT_IN_KEYS = 12;
const TWO_COLUMN_HEIGHT_IN_KEYS = 8.5;

interface IconKey {
  icon: ReactNode;
  label: string;
  onPress: () => void;
}

interface PinPadProps {
  prompt: string;
  /** The key left of the zero. */
  extraKey?: IconKey | null;
  /** Resolves to the text that says why `pin` was refused, if it was. The digits are then cleared. */
  onComplete: (pin: string) => Promise<string | undefined>;
}

export function PinPad({ prompt, extraKey, onComplete }: PinPadProps) {
  const colors = useColors();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const heightInKeys = useHasTwoColumns() ? TWO_COLUMN_HEIGHT_IN_KEYS : STACKED_HEIGHT_IN_KEYS;
  const keySize = clamp(Math.floor(height / heightInKeys), MIN_TOUCH_SIZE, MAX_KEY_SIZE);
  const keyShape = { width: Math.max(keySize, 72), height: keySize };
  const [digits, setDigits] = useState('');
  const [refusal, setRefusal] = useState<string>();
  useAnnouncement(refusal ?? prompt);

  async function addDigit(digit: string) {
    if (digits.length === PIN_LENGTH) return;
    playHaptic('selection');
    const pin = digits + digit;
    setDigits(pin);
    setRefusal(undefined);
    if (pin.length < PIN_LENGTH) return;

    const message = await onComplete(pin);
    if (message) playHaptic('error');
    setRefusal(message);
    setDigits('');
  }

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => void addDigit(digit)}
      style={[styles.key, styles.digitKey, keyShape]}
    >
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: IconKey) => (
    <Touchable aria-label={label} onPress={onPress} style={[styles.key, keyShape]}>
      {icon}
    </Touchable>
  );

  return (
    <View style={[styles.pad, { gap: Math.round(keySize / 6) }]}>
      <Text variant="item" color="secondaryText" isCentered maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {prompt}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={translate('lock.digitCount', { count: digits.length, length: PIN_LENGTH })}
        gap={14}
      >
        {times(PIN_LENGTH, (index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < digits.length && styles.filledDot,
              Boolean(refusal) && styles.refusedDot,
            ]}
          />
        ))}
      </Row>
      <Text variant="label" color="critical" isCentered style={styles.refusal}>
        {refusal}
      </Text>
      {DIGIT_ROWS.map((row) => (
        <Row key={row[0]} gap={22}>
          {row.map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={22}>
        {extraKey ? renderIconKey(extraKey) : <View style={keyShape} />}
        {renderDigitKey('0')}
        {renderIconKey({
          icon: <Icon name="delete" size={26} color={colors.heading} />,
          label: translate('lock.deleteDigit'),
          onPress: () => setDigits(digits.slice(0, -1)),
        })}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: { alignItems: 'center' },
  dot: { width: 16, height: 16, borderRadius: radii.round, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  refusedDot: { borderColor: colors.critical },
  // Holds its line while empty, so that the keys do not move under a finger.
  refusal: { minHeight: 20, marginVertical: -4 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  digitKey: { backgroundColor: colors.surface, borderWidth: BORDER_WIDTH, borderColor: colors.border },
}));
