import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ApiError, hasErrorCode, isTransientError } from '@/lib/api/ApiError';
import type { FormTemplate } from '@/lib/api/types';
import { describeRejection } from '@/lib/drafts/describeRejection';
import { translate } from '@/lib/i18n';

/** Why a signature or an amendment did not go through. Renders nothing while `error` is null. */
export function SigningFailure({ error, template }: { error: Error | null; template: FormTemplate }) {
  if (hasErrorCode(error, 'revision_conflict')) {
    return <Banner tone="warning" icon="alert-circle" title={translate('encounters.changed')} />;
  }
  // The server can have stored the signature and only the response be missing.
  if (isTransientError(error)) {
    return <Banner tone="warning" icon="wifi-off" title={translate('encounters.signUnconfirmed')} />;
  }
  if (error instanceof ApiError) {
    return <Banner tone="critical" icon="alert-circle" title={describeRejection(error, template.fields)} />;
  }
  return <ErrorBanner error={error} />;
}
