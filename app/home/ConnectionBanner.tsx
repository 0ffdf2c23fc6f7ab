import { Banner } from '@/components/Banner';
import { StaleDataNotice } from '@/components/StaleDataBanner';
import { useScreenStaleData } from '@/components/StaleDataScope';
import { useIsSocketConnected } from '@/hooks/useIsSocketConnected';
import { useIsSustained } from '@/hooks/useIsSustained';
import { translate } from '@/lib/i18n';

// Longer than a normal connect, so that the banner does not flash at each start.
const GRACE_PERIOD_MS = 3_000;

/** Home's one banner about the connection: how old its data is, and that calls cannot ring. */
export function ConnectionBanner() {
  const staleData = useScreenStaleData(null, true);
  const isDisconnected = useIsSustained(!useIsSocketConnected(), GRACE_PERIOD_MS);
  const detail = isDisconnected ? translate('home.disconnectedDetail') : undefined;

  if (staleData) return <StaleDataNotice staleData={staleData} detail={detail} />;
  if (!isDisconnected) return null;
  return <Banner tone="warning" icon="wifi-off" title={translate('home.disconnected')} detail={detail} />;
}
