import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

interface EmptySectionProps {
  icon: IconName;
  title: string;
  detail: string;
  onPress?: () => void;
}

/** An empty state of one row, which leaves the next section in view. */
export function EmptySection({ icon, title, detail, onPress }: EmptySectionProps) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} size={44} isRound />}
        title={title}
        subtitle={detail}
        onPress={onPress}
      />
    </ListCard>
  );
}
