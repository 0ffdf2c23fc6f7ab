import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Avatar } from '@/components/Avatar';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

const GRAPHIC_SIZE = 88;
// In a shorter window, the graphic would push the text and buttons out of view.
const MIN_WINDOW_HEIGHT_FOR_GRAPHIC = 640;

interface CallNoticeProps {
  title: string;
  message: ReactNode;
  /** Without `icon` or `avatarName`, the notice shows a spinner. */
  icon?: IconName;
  avatarName?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the video area when there is no video to show. */
export function CallNotice({ title, message, icon, avatarName, children }: CallNoticeProps) {
  const colors = useColors();
  const styles = useStyles();
  const hasGraphic = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_GRAPHIC;
  useAnnouncement(title);

  function renderGraphic() {
    if (avatarName) return <Avatar name={avatarName} size={GRAPHIC_SIZE} />;
    if (icon) return <Icon name={icon} size={40} color={colors.onCall} />;
    return <ActivityIndicator aria-hidden size={40} color={colors.onCall} />;
  }

  return (
    <ScrollView contentContainerStyle={styles.scroller}>
      <View style={styles.content}>
        {hasGraphic && <View style={styles.graphic}>{renderGraphic()}</View>}
        <Text role="heading" variant="heading" color="onCall" isCentered>
          {title}
        </Text>
        <Text color="onCallSecondary" isCentered isTabular>
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  content: { width: '100%', maxWidth: 340, gap: 8 },
  graphic: {
    width: GRAPHIC_SIZE + 20,
    height: GRAPHIC_SIZE + 20,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: radii.round,
    backgroundColor: colors.callCard,
  },
  actions: { gap: 12, marginTop: 16 },
}));
