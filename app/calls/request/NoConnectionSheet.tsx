import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EMERGENCY_NUMBER } from '@/lib/calls/callStage';
import { formatPhoneNumber } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { DialButton } from '../DialButton';
import { NoticeSheet } from '../NoticeSheet';
import type { DeliveryFailure } from './useSendCallRequest';

interface NoConnectionSheetProps {
  sender: { failure: DeliveryFailure | null; dismissFailure: () => void };
  /** The queue or facility that answers on `phoneNumber`. */
  name: string | null | undefined;
  phoneNumber: string | null | undefined;
}

/** Renders nothing unless `sender` could not reach the server. */
export function NoConnectionSheet({ sender, name, phoneNumber }: NoConnectionSheetProps) {
  const { failure, dismissFailure } = sender;
  if (!failure) return null;

  const detail = phoneNumber
    ? translate('calls.offline.answersOn', { name, phoneNumber: formatPhoneNumber(phoneNumber) })
    : translate('calls.offline.noNumber');
  return (
    <NoticeSheet
      icon="wifi-off"
      tone="warning"
      title={translate('calls.offline.title')}
      detail={detail}
      onClose={dismissFailure}
    >
      <Banner
        tone="critical"
        icon="bell-off"
        title={translate(`calls.offline.${failure}.title`)}
        detail={translate(`calls.offline.${failure}.detail`)}
      />
      {phoneNumber ? (
        <DialButton label={translate('calls.offline.call')} phoneNumber={phoneNumber} />
      ) : (
        <DialButton variant="critical" phoneNumber={EMERGENCY_NUMBER} />
      )}
      <Button variant="secondary" label={translate('common.notNow')} onPress={dismissFailure} />
    </NoticeSheet>
  );
}
