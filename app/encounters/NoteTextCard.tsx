import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface NoteTextCardProps {
  entries: { label: string; savedValue: string | null }[];
}

/** Labelled paragraphs. Renders nothing if all are empty. */
export function NoteTextCard({ entries }: NoteTextCardProps) {
  const writtenEntries = entries.filter(({ savedValue }) => savedValue);
  if (writtenEntries.length === 0) return null;
  return (
    <Card style={styles.card}>
      {writtenEntries.map(({ label, savedValue }) => (
        <View key={label} style={styles.entry}>
          <Text role="heading" variant="overline">
            {label}
          </Text>
          <Text selectable>{savedValue}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  entry: { gap: 4 },
});
