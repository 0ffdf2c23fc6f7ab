import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { BORDER_WIDTH } from '@/constants/layout';
import { translate } from '@/lib/i18n';
import { getRowTitle, type SectionRow } from '@/lib/templates/outlineRows';

import { Annotation } from './Annotation';
import { RowControls, type OutlineControls } from './RowControls';

export function SectionOutlineRow({
  row,
  controls,
}: {
  row: SectionRow;
  controls: OutlineControls | undefined;
}) {
  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <Text variant="overline">{translate('templates.section.number', { number: row.number })}</Text>
        <Text role="heading" variant="subheading">
          {getRowTitle(row)}
        </Text>
        {row.problems.map((problem) => (
          <Annotation key={problem} type="problem" text={problem} />
        ))}
      </View>
      {controls && <RowControls row={row} controls={controls} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The right padding aligns the controls with those inside the card below.
  row: { paddingTop: 20, paddingBottom: 8, paddingRight: 8 + BORDER_WIDTH },
  text: { flex: 1 },
});
