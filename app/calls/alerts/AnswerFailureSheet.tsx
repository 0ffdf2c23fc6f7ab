import { Button } from '@/components/Button';
import { isTransientError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';

import { NoticeSheet } from '../NoticeSheet';
import type { AnswerFailure } from './useAnswerCall';

export function AnswerFailureSheet({ failure }: { failure: AnswerFailure }) {
  const { action, error, retry, dismiss } = failure;
  return (
    <NoticeSheet
      icon="phone-off"
      tone="warning"
      title={translate(`calls.incoming.${action}Failed`)}
      detail={getErrorMessage(error)}
      onClose={dismiss}
    >
      {isTransientError(error) ? (
        <>
          <Button icon="refresh-cw" label={translate('common.retry')} onPress={retry} />
          <Button variant="secondary" label={translate('common.notNow')} onPress={dismiss} />
        </>
      ) : (
        <Button label={translate('common.done')} onPress={dismiss} />
      )}
    </NoticeSheet>
  );
}
