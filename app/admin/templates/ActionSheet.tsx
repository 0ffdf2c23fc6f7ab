import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { Tone } from '@/constants/colors';

export interface Action {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** `false` stands for an action that does not apply. */
  actions: (Action | false)[];
  /** For actions that each open another view. */
  hasChevrons?: boolean;
  onClose: () => void;
}

/** Closes, then runs the chosen action. */
export function ActionSheet({ title, actions, hasChevrons, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions
          .filter((action) => action !== false)
          .map(({ icon, label, detail, tone, onPress }, index) => (
            <ListRow
              key={index}
              leading={<IconTile icon={icon} tone={tone} />}
              title={label}
              subtitle={detail}
              trailing={hasChevrons ? undefined : false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
