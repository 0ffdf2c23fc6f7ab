import { Banner } from '@/components/Banner';
import { translate } from '@/lib/i18n';

import { useIsReadOnly } from './queries';

/** Renders nothing unless the organization is suspended. */
export function ReadOnlyBanner() {
  if (!useIsReadOnly()) return null;
  return <Banner tone="critical" icon="lock" title={translate('errors.organization_suspended')} />;
}
