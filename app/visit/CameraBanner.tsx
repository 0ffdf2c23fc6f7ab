import { Banner } from '@/components/Banner';
import { PermissionDenied } from '@/components/PermissionDenied';
import { TextButton } from '@/components/TextButton';
import { usePermissionGrant } from '@/hooks/usePermissionGrant';
import { translate } from '@/lib/i18n';

interface CameraBannerProps {
  cameraStatus: 'denied' | 'unavailable';
  onRetry: () => void;
}

export function CameraBanner({ cameraStatus, onRetry }: CameraBannerProps) {
  if (cameraStatus === 'denied') return <CameraDenied onGrant={onRetry} />;
  return (
    <Banner
      tone="warning"
      icon="video-off"
      title={translate('visit.camera.off')}
      detail={translate('visit.camera.unavailable')}
      trailing={<TextButton color="warning" label={translate('common.retry')} onPress={onRetry} />}
    />
  );
}

function CameraDenied({ onGrant }: { onGrant: () => void }) {
  usePermissionGrant('camera', onGrant);
  return <PermissionDenied permission="camera" isCompact />;
}
