import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { foreground, container } = useColors().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="tag" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
