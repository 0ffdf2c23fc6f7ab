import { Button } from '@/components/Button';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';

import { NoticeSheet } from '../NoticeSheet';
import type { AnswerFailure } from './useAnswerCall';

export function AnswerFailureSheet({ failure: { action, error, dismiss } }: { failure: AnswerFailure }) {
  return (
    <NoticeSheet
      icon="phone-off"
      tone="warning"
      title={translate(`calls.incoming.${action}Failed`)}
      detail={getErrorMessage(error)}
      onClose={dismiss}
    >
      <Button label={translate('common.done')} onPress={dismiss} />
    </NoticeSheet>
  );
}
