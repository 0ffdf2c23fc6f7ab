import type { ComponentProps } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { Tone } from '@/constants/colors';
import type { Schemas, User } from '@/lib/api/types';
import { formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

const AVAILABILITY_TONES: Record<User['availability'], Tone> = {
  available: 'primary',
  busy: 'warning',
  offline: 'neutral',
};

interface MemberRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  member: Schemas['QueueMember'] & { active?: boolean };
}

export function MemberRow({ member, ...props }: MemberRowProps) {
  const { name, availability, licensedStates, active = true } = member;
  const states = licensedStates.join(', ');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={formatUserName(member)}
      titleTag={
        <Tag
          tone={active ? AVAILABILITY_TONES[availability] : 'critical'}
          label={translate(active ? `common.availability.${availability}` : 'queues.members.deactivated')}
        />
      }
      subtitle={translate(states ? 'queues.members.licensedIn' : 'queues.members.noLicense', { states })}
      {...props}
    />
  );
}
