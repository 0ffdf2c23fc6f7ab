import type { FormSection } from '@tendline/clinical-rules';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { translate } from '@/lib/i18n';
import type { MoveOffset } from '@/lib/templates/editFields';
import { getRowTitle, type FieldRow, type SectionRow } from '@/lib/templates/outlineRows';

export interface OutlineControls {
  isReordering: boolean;
  onEdit: (row: FieldRow | SectionRow) => void;
  onOpenActions: (row: FieldRow | SectionRow) => void;
  onMove: (row: FieldRow | SectionRow, offset: MoveOffset) => void;
  onAddField: (section: FormSection) => void;
}

/** The row's menu button, or its arrows while reordering. */
export function RowControls({ row, controls }: { row: FieldRow | SectionRow; controls: OutlineControls }) {
  const name = getRowTitle(row);
  if (!controls.isReordering) {
    return (
      <IconButton
        isPlain
        icon="more-horizontal"
        label={translate('templates.actionsFor', { name })}
        onPress={() => controls.onOpenActions(row)}
      />
    );
  }
  return (
    <Row>
      <IconButton
        icon="arrow-up"
        label={translate('templates.reorder.up', { name })}
        isDisabled={!row.canMoveUp}
        onPress={() => controls.onMove(row, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={translate('templates.reorder.down', { name })}
        isDisabled={!row.canMoveDown}
        onPress={() => controls.onMove(row, 1)}
      />
    </Row>
  );
}
