import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { describeField } from '@/lib/templates/describeForm';
import { describeRule } from '@/lib/templates/describeRule';
import { getRowTitle, type FieldRow } from '@/lib/templates/outlineRows';

import { Annotation } from './Annotation';

/** A field's wording, settings, rule and problems. `isBrief` leaves out the settings. */
export function FieldSummary({ row, isBrief }: { row: FieldRow; isBrief?: boolean }) {
  const { unitSystem } = useCurrentUser();
  const { field, sourceField, problems } = row;
  return (
    <View style={styles.summary}>
      <Text variant="item">{getRowTitle(row)}</Text>
      {!isBrief && <Text variant="caption">{describeField(field)}</Text>}
      {field.showIf && sourceField && (
        <Annotation
          type="rule"
          text={describeRule(field.showIf, sourceField, unitSystem)}
          emphasis={sourceField.label}
        />
      )}
      {problems.map((problem) => (
        <Annotation key={problem} type="problem" text={problem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 1 },
});
