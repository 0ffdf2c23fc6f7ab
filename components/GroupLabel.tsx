import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** The small heading above a group of rows or fields. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" style={styles.label}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginBottom: -2 },
});
