import { View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { FieldRow } from '@/lib/templates/outlineRows';

import { FIELD_TYPE_ICONS } from '../appearance';
import { FieldSummary } from './FieldSummary';
import { RowControls, type OutlineControls } from './RowControls';

interface FieldOutlineRowProps {
  row: FieldRow;
  controls: OutlineControls | undefined;
  isHighlighted: boolean;
}

export function FieldOutlineRow({ row, controls, isHighlighted }: FieldOutlineRowProps) {
  const styles = useStyles();
  const isReordering = controls?.isReordering ?? false;
  const isEditable = controls !== undefined && !isReordering;
  const content = (
    <>
      {/* The second arrow takes the icon's width, so reordering wraps no text and shifts no row. */}
      {!isReordering && (
        <IconTile
          icon={FIELD_TYPE_ICONS[row.field.type]}
          tone={row.problems.length > 0 ? 'critical' : 'primary'}
        />
      )}
      <FieldSummary row={row} />
    </>
  );
  return (
    // While editing, the section's "Add question" row closes the card.
    <CardSegment isFirst={row.isFirstInSection} isLast={row.isLastInSection && !controls}>
      <Row gap={0} style={[styles.row, isHighlighted && styles.highlighted]}>
        {isEditable ? (
          <Touchable onPress={() => controls.onEdit(row)} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {controls && <RowControls row={row} controls={controls} />}
      </Row>
    </CardSegment>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingRight: 8 },
  highlighted: { backgroundColor: colors.selectedSurface },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 12,
  },
}));
