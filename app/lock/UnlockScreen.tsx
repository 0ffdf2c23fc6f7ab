import { useWindowDimensions, View } from 'react-native';

import { AuthFrame, useHasTwoColumns } from '@/app/auth/AuthFrame';
import { SwitchUserButton } from '@/app/auth/SwitchUserButton';
import { UnsentCountsBanner } from '@/app/auth/UnsentCountsBanner';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { IdentityCheck, type IdentityCheckProps } from './IdentityCheck';

// Below this height the avatar would push "Switch user" out of view.
const MIN_AVATAR_WINDOW_HEIGHT = 760;

interface UnlockScreenProps extends IdentityCheckProps {
  onSwitchUser: () => void;
  /** Set while a call waits for the unlock. */
  onBackToCall?: () => void;
}

export function UnlockScreen({ onSwitchUser, onBackToCall, ...checkProps }: UnlockScreenProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const hasTwoColumns = useHasTwoColumns();
  const { account } = checkProps;

  const footer = (
    <>
      <UnsentCountsBanner />
      {onBackToCall && (
        <Button
          variant="secondary"
          icon="phone-incoming"
          label={translate('lock.backToCall')}
          onPress={onBackToCall}
        />
      )}
      {/* Offered while a call waits too: a call to the facility rings the next user. */}
      <SwitchUserButton onPress={onSwitchUser} />
    </>
  );

  return (
    <AuthFrame input={<IdentityCheck key={account.userId} {...checkProps} />} footer={footer}>
      <View style={[styles.identity, hasTwoColumns && styles.besideKeypad]}>
        {height >= MIN_AVATAR_WINDOW_HEIGHT && (
          <View style={styles.avatarRing}>
            <Avatar name={account.name} size={hasTwoColumns ? 104 : 60} />
            <View style={styles.lockBadge}>
              <IconTile icon="lock" size={hasTwoColumns ? 34 : 26} isRound isFilled />
            </View>
          </View>
        )}
        <Text role="heading" variant={hasTwoColumns ? 'title' : 'heading'} isCentered>
          {formatUserName(account)}
        </Text>
        {hasTwoColumns && (
          <Text color="secondaryText" isCentered>
            {translate('lock.locked')}
          </Text>
        )}
      </View>
    </AuthFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: { alignItems: 'center', marginBottom: -12 },
  besideKeypad: { marginBottom: 16 },
  avatarRing: { marginBottom: 6, padding: 3, borderRadius: radii.round, backgroundColor: colors.surface },
  lockBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
