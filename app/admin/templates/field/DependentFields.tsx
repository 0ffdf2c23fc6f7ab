import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { GroupLabel } from '@/components/GroupLabel';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';
import { getDependentFields } from '@/lib/templates/dependentFields';
import type { FieldFormValues } from '@/lib/templates/fieldForm';
import { getOutlineRows } from '@/lib/templates/outlineRows';
import type { TemplateContent } from '@/lib/templates/templateContent';

import { FieldSummary } from '../outline/FieldSummary';

const MAX_ROW_COUNT = 10;

interface DependentFieldsProps {
  content: TemplateContent;
  fieldKey: string;
  applyValues: (values: FieldFormValues) => TemplateContent;
}

function DependentRows({ fieldKey, applyValues }: DependentFieldsProps) {
  const { control } = useFormContext<FieldFormValues>();
  const values = useWatch({ control, compute: (currentValues: FieldFormValues) => currentValues });
  const rows = getOutlineRows(applyValues(values))
    .filter((row) => row.type === 'field')
    .filter(({ field }) => field.showIf?.fieldKey === fieldKey);
  return (
    <>
      <GroupLabel title={translate('templates.field.dependents')} />
      <ListCard>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <Row key={row.id} accessible style={styles.row}>
            <FieldSummary row={row} isBrief />
          </Row>
        ))}
      </ListCard>
      {rows.length > MAX_ROW_COUNT && (
        <Text variant="caption">
          {translate('templates.field.moreDependents', { count: rows.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}

/** The rules on the field being edited, as they will read once the edit is applied. */
export function DependentFields(props: DependentFieldsProps) {
  return getDependentFields(props.content, props.fieldKey).length > 0 && <DependentRows {...props} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
});
