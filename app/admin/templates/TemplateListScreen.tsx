import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { SplitPane } from '@/components/SplitPane';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getListedVersions, type ListedVersion } from '@/lib/templates/versionLists';

import { TemplateList } from './list/TemplateList';
import { useTemplateFamilies, useTemplateVersion } from './queries';
import { TemplateLoadingScreen } from './TemplateLoadingScreen';
import { TemplateOverview } from './TemplateOverview';

function VersionDetail({ version }: { version: ListedVersion }) {
  const query = useTemplateVersion(version.id);
  if (query.data) return <TemplateOverview template={query.data} isDetailPane />;
  return <TemplateLoadingScreen query={query} title={version.name} hasBackButton={false} />;
}

export function TemplateListScreen({ navigation }: ScreenProps<'TemplateList'>) {
  const isTablet = useIsTablet();
  const familiesQuery = useTemplateFamilies();
  const [selectedId, setSelectedId] = useState<string>();
  const versions = familiesQuery.data && getListedVersions(familiesQuery.data);
  const selectedVersion = isTablet
    ? (versions?.find(({ id }) => id === selectedId) ?? versions?.[0])
    : undefined;

  const list = (
    <TemplateList
      query={{ ...familiesQuery, data: versions }}
      families={familiesQuery.data}
      selectedId={selectedVersion?.id}
      onSelect={
        isTablet ? setSelectedId : (templateId) => navigation.navigate('TemplateEditor', { templateId })
      }
    />
  );
  if (!selectedVersion) return list;
  return (
    <SplitPane list={list} detail={<VersionDetail key={selectedVersion.id} version={selectedVersion} />} />
  );
}
