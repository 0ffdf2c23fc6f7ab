import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SearchInput } from '@/components/form/SearchInput';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';
import type { User } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';
import type { QueueFormValues } from '@/lib/queues/queueForm';
import { searchClinicians } from '@/lib/queues/searchClinicians';

import { ListFooter } from './ListFooter';
import { MemberRow } from './MemberRow';
import { useClinicians } from './queries';

/** Takes the editor's place, and writes each choice straight to its form. */
export function MemberPicker({ onClose }: { onClose: () => void }) {
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const cliniciansQuery = useClinicians();
  const { field } = useController<QueueFormValues, 'memberIds'>({ name: 'memberIds' });
  const memberIds = field.value;
  // The order is fixed on opening, so that a row does not move under the finger that toggles it.
  const [initialMemberIds] = useState(() => new Set(memberIds));
  const [searchText, setSearchText] = useState('');
  useAndroidBack(onClose);

  const isFull = memberIds.length >= INPUT_LIMITS.queueMemberCount;
  const candidates = cliniciansQuery.data && [
    ...cliniciansQuery.data.filter(({ id }) => initialMemberIds.has(id)),
    ...cliniciansQuery.data.filter(({ id, active }) => active && !isReadOnly && !initialMemberIds.has(id)),
  ];

  function toggleMember(memberId: string) {
    playHaptic('selection');
    if (memberIds.includes(memberId)) field.onChange(memberIds.filter((id) => id !== memberId));
    else if (!isFull) field.onChange([...memberIds, memberId].sort());
  }

  function renderRow(clinician: User) {
    if (isReadOnly) return <MemberRow member={clinician} />;
    const isChecked = memberIds.includes(clinician.id);
    return (
      <MemberRow
        member={clinician}
        role="checkbox"
        aria-checked={isChecked}
        isSelected={isChecked}
        trailing={false}
        leading={
          <Icon
            name={isChecked ? 'check-square' : 'square'}
            size={22}
            color={isChecked ? colors.primary : colors.placeholder}
          />
        }
        onPress={() => toggleMember(clinician.id)}
      />
    );
  }

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader
            title={translate(isReadOnly ? 'queues.members.title' : 'queues.members.choose')}
            subtitle={translate('queues.members.selected', { count: memberIds.length })}
            onBack={onClose}
          />
          <SearchInput
            label={translate('queues.members.search')}
            text={searchText}
            onChange={setSearchText}
          />
          {isFull && (
            <Banner
              tone="info"
              icon="info"
              title={translate('queues.members.limit', { count: INPUT_LIMITS.queueMemberCount })}
            />
          )}
        </>
      }
    >
      <PagedList
        query={{ ...cliniciansQuery, data: candidates && searchClinicians(candidates, searchText) }}
        scrollResetKey={searchText}
        renderRow={renderRow}
        emptyState={
          <StateCard
            icon={searchText ? 'search' : 'users'}
            title={translate(searchText ? 'queues.members.noMatchTitle' : 'queues.members.noCliniciansTitle')}
            message={translate(
              searchText ? 'queues.members.noMatchMessage' : 'queues.members.noCliniciansMessage',
            )}
          />
        }
      />
      <ListFooter>
        <Button label={translate('common.done')} onPress={onClose} />
      </ListFooter>
    </ScreenFrame>
  );
}
