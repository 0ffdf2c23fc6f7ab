import { StyleSheet, View } from 'react-native';

import { AuthFrame, useHasTwoColumns } from '@/app/auth/AuthFrame';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useBackHandler } from '@/hooks/useAndroidBack';
import { translate } from '@/lib/i18n';

import { NewPinPad } from './NewPinPad';

/** The step after a password sign-in, for a user who has no PIN on this device. */
export function PinOffer({ onClose }: { onClose: () => void }) {
  const hasTwoColumns = useHasTwoColumns();
  useBackHandler(true, onClose);

  const skipButton = (
    <Button
      variant="secondary"
      label={translate('common.notNow')}
      accessibilityLabel={translate('lock.pin.skipLabel')}
      onPress={onClose}
    />
  );

  return (
    <AuthFrame input={<NewPinPad onSaved={onClose} />} footer={skipButton}>
      <View style={styles.heading}>
        <IconTile icon="shield" size={hasTwoColumns ? 84 : 56} isRound isFilled />
        <Text role="heading" variant={hasTwoColumns ? 'title' : 'heading'} isCentered>
          {translate('lock.pin.offerTitle')}
        </Text>
        <Text color="secondaryText" isCentered>
          {translate('lock.pin.offerDetail')}
        </Text>
      </View>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 8, marginBottom: 8 },
});
