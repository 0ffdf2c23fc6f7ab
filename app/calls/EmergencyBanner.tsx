import type { Urgency } from '@tendline/clinical-rules';

import { DialFailureBanner } from '@/components/DialFailureBanner';
import { Icon } from '@/components/Icon';
import { CodeStatusTag } from '@/components/PatientAlerts';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { useDialer } from '@/hooks/useDialer';
import type { PatientSummary } from '@/lib/api/types';
import { EMERGENCY_NUMBER } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

interface EmergencyBannerProps {
  urgency: Urgency;
  patient: PatientSummary | null;
}

/** Opens the dialer on 911. The code status is beside it, because it decides whether to call. */
export function EmergencyBanner({ urgency, patient }: EmergencyBannerProps) {
  const colors = useColors();
  const styles = useStyles();
  const { dialNumber, failedNumber } = useDialer();
  if (urgency === 'routine') return null;

  return (
    <>
      <Touchable onPress={() => dialNumber(EMERGENCY_NUMBER)} style={styles.banner}>
        <Icon name="phone" size={18} color={colors.critical} />
        <Row isSpread isWrapping gap={4} style={styles.content}>
          <Text variant="label" color="critical">
            {translate('calls.emergency')}
          </Text>
          {patient && <CodeStatusTag patient={patient} />}
        </Row>
      </Touchable>
      <DialFailureBanner phoneNumber={failedNumber} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.tones.critical.container,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
}));
