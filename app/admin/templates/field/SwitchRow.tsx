import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from '@/components/ListRow';
import { useColors } from '@/hooks/useColors';
import type { FieldFormValues } from '@/lib/templates/fieldForm';

interface SwitchRowProps {
  name: 'required' | 'isMultiline';
  title: string;
  subtitle: string;
}

/** The whole row is the control, so its switch takes no touch and no focus. */
export function SwitchRow({ name, title, subtitle }: SwitchRowProps) {
  const colors = useColors();
  const { value, onChange } = useController<FieldFormValues, SwitchRowProps['name']>({ name }).field;
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.primary} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
