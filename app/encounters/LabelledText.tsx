import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

/** A paragraph of a note under its label. Renders nothing without text. */
export function LabelledText({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <View style={styles.paragraph}>
      <Text role="heading" variant="overline">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: 4 },
});
