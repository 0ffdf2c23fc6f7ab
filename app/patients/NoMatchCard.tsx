import { Button } from '@/components/Button';
import { StateCard } from '@/components/StateCard';
import { translate } from '@/lib/i18n';

interface NoMatchCardProps {
  /** The search covered only the device's copy, which can lack a new patient. */
  isSavedList: boolean;
  /** The filter that may be hiding the patient. */
  filter?: { label: string; onClear: () => void };
}

export function NoMatchCard({ isSavedList, filter }: NoMatchCardProps) {
  const hint = filter
    ? translate('patients.noMatch.filter', { filter: filter.label })
    : translate('patients.noMatch.search');
  return (
    <StateCard
      icon="search"
      tone="neutral"
      title={translate('patients.noMatch.title')}
      message={isSavedList ? `${hint} ${translate('patients.noMatch.savedList')}` : hint}
    >
      {filter && (
        <Button
          variant="secondary"
          label={translate('patients.noMatch.clearFilter')}
          onPress={filter.onClear}
        />
      )}
    </StateCard>
  );
}
