import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';

import { Banner } from './Banner';

/** The failure of a user's action. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }) {
  if (!error) return null;
  const icon = hasErrorCode(error, 'network_error') ? 'wifi-off' : 'alert-circle';
  return <Banner tone="critical" icon={icon} title={getErrorMessage(error)} />;
}
