import { useNavigation } from '@react-navigation/native';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import type { QueryState } from '@/lib/api/queryState';
import type { TemplateFamily } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeVersionCounts, type ListedVersion } from '@/lib/templates/versionLists';

import { ListFooter } from '../../ListFooter';
import { useVersionActions } from './useVersionActions';
import { VersionRow } from './VersionRow';

interface TemplateListProps {
  query: QueryState<ListedVersion[]>;
  families: TemplateFamily[] | undefined;
  selectedId: string | undefined;
  onSelect: (templateId: string) => void;
}

export function TemplateList({ query, families, selectedId, onSelect }: TemplateListProps) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const actions = useVersionActions();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('templates.title')}
          subtitle={families && describeVersionCounts(families)}
        />
      }
    >
      <PagedList
        query={query}
        header={<ReadOnlyBanner />}
        renderRow={(version) => (
          <VersionRow
            version={version}
            isSelected={version.id === selectedId}
            isBusy={version.id === actions.busyVersionId}
            onPress={() => onSelect(version.id)}
            onOpenActions={isReadOnly ? undefined : () => actions.openSheet(version)}
          />
        )}
        emptyState={
          <StateCard
            icon="file-text"
            title={translate('templates.list.emptyTitle')}
            message={translate('templates.list.emptyMessage')}
          />
        }
      />
      {families && !isReadOnly && (
        <ListFooter>
          <ErrorBanner error={actions.error} />
          <Button
            icon="plus"
            variant={selectedId ? 'secondary' : 'primary'}
            label={translate('templates.list.add')}
            onPress={() => navigation.navigate('TemplateEditor', {})}
          />
        </ListFooter>
      )}
      {actions.overlay}
    </ScreenFrame>
  );
}
