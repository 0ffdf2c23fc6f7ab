import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/context/ServicesContext';
import { translate } from '@/lib/i18n';

interface CameraBannerProps {
  cameraStatus: 'denied' | 'unavailable';
  onRetry: () => void;
}

export function CameraBanner({ cameraStatus, onRetry }: CameraBannerProps) {
  const { permissions } = useServices();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const canRetry = cameraStatus === 'unavailable' || hasOpenedSettings;

  function openSettings() {
    setHasOpenedSettings(true);
    void permissions.openSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="video-off"
      title={translate('visit.camera.off')}
      detail={translate(`visit.camera.${cameraStatus}`)}
      trailing={
        <TextButton
          color="warning"
          label={translate(canRetry ? 'common.retry' : 'common.openSettings')}
          onPress={canRetry ? onRetry : openSettings}
        />
      }
    />
  );
}
