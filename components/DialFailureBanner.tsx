import { formatPhoneNumber } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { Banner } from './Banner';

/** Tells the user of a device without a telephone what to dial. Renders nothing while `phoneNumber` is null. */
export function DialFailureBanner({ phoneNumber }: { phoneNumber: string | null }) {
  if (!phoneNumber) return null;
  const title = translate('common.dialFailed', { phoneNumber: formatPhoneNumber(phoneNumber) });
  return <Banner tone="warning" icon="phone-off" title={title} />;
}
