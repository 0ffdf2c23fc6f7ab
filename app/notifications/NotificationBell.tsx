import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

import { useUnreadCount } from './queries';

const MAX_BADGE_COUNT = 99;

export function NotificationBell() {
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell"
        label={translate(count > 0 ? 'notifications.bellUnread' : 'notifications.title', { count })}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.critical,
    borderColor: colors.surface,
    borderWidth: 2,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
}));
