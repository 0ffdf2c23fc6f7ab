import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { ApiError, hasErrorCode, isTransientError } from '@/lib/api/ApiError';
import type { FormTemplate } from '@/lib/api/types';
import { describeRejection } from '@/lib/drafts/describeRejection';
import { translate } from '@/lib/i18n';

interface SigningFooterProps {
  label: string;
  template: FormTemplate;
  /** Why the last attempt did not sign. */
  error: Error | null;
  isSigning: boolean;
  onPress: () => void;
}

export function SigningFooter({ label, template, error, isSigning, onPress }: SigningFooterProps) {
  const isOffline = useIsOffline();
  const isSuspended = useIsReadOnly();
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);

  function renderNotice() {
    if (isOffline)
      return <Banner tone="warning" icon="wifi-off" title={translate('encounters.signOffline')} />;
    if (hasErrorCode(error, 'revision_conflict')) {
      return <Banner tone="warning" icon="alert-circle" title={translate('encounters.changed')} />;
    }
    // The server can have stored the signature, with only the response missing.
    if (isTransientError(error)) {
      return <Banner tone="warning" icon="wifi-off" title={translate('encounters.signUnconfirmed')} />;
    }
    if (error instanceof ApiError) {
      return <Banner tone="critical" icon="alert-circle" title={describeRejection(error, template.fields)} />;
    }
    return <ErrorBanner error={error} />;
  }

  return (
    <>
      {/* Above the keyboard, a notice would leave a small phone no room for the text. */}
      {!isKeyboardOpen && renderNotice()}
      <Button
        label={label}
        icon="edit-3"
        isDisabled={isSuspended || isOffline}
        isLoading={isSigning}
        onPress={onPress}
      />
    </>
  );
}
