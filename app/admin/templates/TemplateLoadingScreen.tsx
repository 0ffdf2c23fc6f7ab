import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { QueryState } from '@/lib/api/queryState';
import { translate } from '@/lib/i18n';

interface TemplateLoadingScreenProps {
  query: QueryState<unknown>;
  title?: string;
  hasBackButton?: boolean;
}

/** The skeleton of a version that is loading, or the reason why it did not load. */
export function TemplateLoadingScreen({ query, title, hasBackButton }: TemplateLoadingScreenProps) {
  return (
    <Screen
      header={<ScreenHeader title={title ?? translate('templates.title')} hasBackButton={hasBackButton} />}
    >
      <QueryBoundary query={{ ...query, data: undefined }}>{() => null}</QueryBoundary>
    </Screen>
  );
}
