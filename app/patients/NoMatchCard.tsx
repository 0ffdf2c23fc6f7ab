import { Button } from '@/components/Button';
import { StateCard } from '@/components/StateCard';
import { translate } from '@/lib/i18n';

interface NoMatchCardProps {
  /** The filter that may be hiding the patient. */
  filter?: { label: string; onClear: () => void };
}

export function NoMatchCard({ filter }: NoMatchCardProps) {
  return (
    <StateCard
      icon="search"
      tone="neutral"
      title={translate('patients.noMatch.title')}
      message={
        filter
          ? translate('patients.noMatch.filter', { filter: filter.label })
          : translate('patients.noMatch.search')
      }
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
