import { useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useIsSocketConnected } from '@/hooks/useIsSocketConnected';
import { translate } from '@/lib/i18n';

// Longer than a normal connect, so that the banner does not flash at each start.
const GRACE_PERIOD_MS = 3_000;

export function ConnectionBanner() {
  return useIsSocketConnected() ? null : <DisconnectedBanner />;
}

function DisconnectedBanner() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={translate('home.disconnected')}
      detail={translate('home.disconnectedDetail')}
    />
  );
}
