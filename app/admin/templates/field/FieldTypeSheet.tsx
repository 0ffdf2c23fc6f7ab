import type { FieldType } from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

import { ActionSheet } from '../ActionSheet';
import { FIELD_TYPE_ICONS } from '../appearance';

const TYPES_BY_FREQUENCY: FieldType[] = ['yesno', 'choice', 'multi', 'text', 'number', 'vitals', 'date'];

export function FieldTypeSheet({
  onSelect,
  onClose,
}: {
  onSelect: (type: FieldType) => void;
  onClose: () => void;
}) {
  return (
    <ActionSheet
      title={translate('templates.field.type')}
      actions={TYPES_BY_FREQUENCY.map((type) => ({
        icon: FIELD_TYPE_ICONS[type],
        label: translate(`templates.types.${type}.name`),
        detail: translate(`templates.types.${type}.detail`),
        onPress: () => onSelect(type),
      }))}
      onClose={onClose}
    />
  );
}
