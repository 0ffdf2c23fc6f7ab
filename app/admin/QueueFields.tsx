import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { TextField } from '@/components/form/TextField';
import type { CallQueue } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { getCoverageRequest, type QueueFormValues } from '@/lib/queues/queueForm';

import { CoverageFailure, UncoveredHoursWarning, UnlicensedStateWarnings } from './CoverageWarnings';
import { HoursSection } from './HoursSection';
import { MembersSection } from './MembersSection';
import { PhoneField } from './PhoneField';
import { useDraftCoverage } from './queries';
import { StepsSection } from './StepsSection';

interface QueueFieldsProps {
  queueId: string;
  savedMembers: CallQueue['members'];
  otherQueues: CallQueue[];
  onEditMembers: () => void;
}

export function QueueFields({ queueId, savedMembers, otherQueues, onEditMembers }: QueueFieldsProps) {
  const { control } = useFormContext<QueueFormValues>();
  const isReadOnly = useIsReadOnly();
  const [revision, memberIds, hours, escalation] = useWatch({
    control,
    name: ['revision', 'memberIds', 'hours', 'escalation'],
  });
  const coverageQuery = useDraftCoverage({
    id: queueId,
    ...getCoverageRequest({ memberIds, hours, escalation }),
  });
  // A blank form covers nothing, which its empty member list already says.
  const isBlank = revision === null && memberIds.length === 0;
  const coverage = isBlank ? undefined : coverageQuery.data;

  return (
    <>
      <ReadOnlyBanner />
      {coverageQuery.isError && <CoverageFailure onRetry={() => void coverageQuery.refetch()} />}
      {coverage && <UnlicensedStateWarnings coverage={coverage} />}
      <TextField
        control={control}
        name="name"
        label={translate('queues.name')}
        placeholder={translate('queues.namePlaceholder')}
        maxLength={INPUT_LIMITS.nameLength}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        readOnly={isReadOnly}
      />
      <MembersSection savedMembers={savedMembers} onEdit={onEditMembers} />
      <HoursSection />
      {coverage && <UncoveredHoursWarning coverage={coverage} />}
      <StepsSection otherQueues={otherQueues} />
      <PhoneField
        name="fallbackPhone"
        label={translate('queues.fallbackPhone')}
        hint={translate('queues.fallbackHint')}
        isOptional
        style={styles.fallbackPhone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fallbackPhone: { marginTop: 8 },
});
