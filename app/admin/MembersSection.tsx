import { useController } from 'react-hook-form';

import { useIsReadOnly } from '@/app/organization/queries';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { CallQueue } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import type { QueueFormValues } from '@/lib/queues/queueForm';

import { MemberRow } from './MemberRow';
import { useClinicians } from './queries';

const PREVIEW_MEMBER_COUNT = 4;

interface MembersSectionProps {
  /** Shown until the clinicians have loaded. */
  savedMembers: CallQueue['members'];
  onEdit: () => void;
}

export function MembersSection({ savedMembers, onEdit }: MembersSectionProps) {
  const isReadOnly = useIsReadOnly();
  const { field, fieldState } = useController<QueueFormValues, 'memberIds'>({ name: 'memberIds' });
  const clinicians = useClinicians().data ?? savedMembers;
  const memberIds = new Set(field.value);
  const previewMembers = clinicians.filter(({ id }) => memberIds.has(id)).slice(0, PREVIEW_MEMBER_COUNT);
  const remainingCount = memberIds.size - previewMembers.length;

  return (
    <>
      <SectionHeader
        icon="users"
        title={translate('queues.members.title')}
        trailing={
          !isReadOnly && (
            <TextButton
              label={translate('common.edit')}
              accessibilityLabel={translate('queues.members.edit')}
              onPress={onEdit}
            />
          )
        }
      />
      <ListCard>
        {memberIds.size === 0 && (
          <ListRow
            leading={<IconTile icon="user-plus" tone="neutral" size={44} isRound />}
            title={translate('queues.members.emptyTitle')}
            subtitle={translate('queues.members.emptyMessage')}
            onPress={isReadOnly ? undefined : onEdit}
          />
        )}
        {previewMembers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {remainingCount > 0 && (
          <ListRow
            leading={<IconTile icon="more-horizontal" tone="neutral" size={44} isRound />}
            title={translate('queues.members.more', { count: remainingCount })}
            onPress={onEdit}
          />
        )}
      </ListCard>
      {memberIds.size > 0 && <Text variant="caption">{translate('queues.members.reachabilityHint')}</Text>}
      {fieldState.error && (
        <Text role="alert" variant="caption" color="critical">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}
