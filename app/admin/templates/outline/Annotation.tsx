import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

const TYPES = {
  rule: { icon: 'git-branch', tone: 'info' },
  problem: { icon: 'alert-circle', tone: 'critical' },
} as const;

interface AnnotationProps {
  type: keyof typeof TYPES;
  text: string;
  /** Words inside `text` to set in bold. */
  emphasis?: string;
}

/** A rule or a problem, below the item that it belongs to. */
export function Annotation({ type, text, emphasis = '' }: AnnotationProps) {
  const emphasisIndex = text.indexOf(` ${emphasis}`) + 1;
  const { icon, tone } = TYPES[type];
  const color = useColors().tones[tone].foreground;
  return (
    <View style={styles.annotation}>
      <View style={styles.icon}>
        <Icon name={icon} size={13} color={color} />
      </View>
      <Text variant="caption" style={[styles.text, { color }]}>
        {text.slice(0, emphasisIndex)}
        <Text variant="caption" style={[styles.emphasis, { color }]}>
          {emphasis}
        </Text>
        {text.slice(emphasisIndex + emphasis.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  annotation: { flexDirection: 'row', gap: 6, marginTop: 3 },
  icon: { marginTop: 3 },
  text: { flex: 1 },
  emphasis: { fontFamily: fontFamilies.bold },
});
