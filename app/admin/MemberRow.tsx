import type { ComponentProps, ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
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
  /** Follows the availability tag. */
  checkbox?: ReactNode;
}

export function MemberRow({ member, checkbox, ...props }: MemberRowProps) {
  const { name, availability, licensedStates, active = true } = member;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={formatUserName(member)}
      subtitle={licensedStates.join(', ') || translate('queues.members.noLicense')}
      trailing={
        <Row gap={10}>
          <Tag
            tone={active ? AVAILABILITY_TONES[availability] : 'critical'}
            label={translate(active ? `common.availability.${availability}` : 'queues.members.deactivated')}
          />
          {checkbox}
        </Row>
      }
      {...props}
    />
  );
}
