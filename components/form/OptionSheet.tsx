import { useColors } from '@/hooks/useColors';

import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: OptionSheetProps<Value>) {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.detail}
              isSelected={isSelected}
              trailing={isSelected && <Icon name="check" color={colors.primary} />}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
