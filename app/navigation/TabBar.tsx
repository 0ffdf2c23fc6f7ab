import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { useIsTablet } from '@/hooks/useIsTablet';
import { translate } from '@/lib/i18n';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Patients: 'users',
  Visits: 'video',
  Admin: 'shield',
  Settings: 'settings',
};

/** A bottom bar on phones and a rail on tablets. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const isRail = useIsTablet();
  // The rail starts below the status bar, whose dark clock would be unreadable on it.
  const barStyle = isRail
    ? [styles.rail, { marginTop: insets.top }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View style={barStyle}>
      {isRail && <Logo size={44} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = translate(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'onTabBar' : 'onTabBarInactive';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !isRail && styles.barTab]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={TAB_ICONS[name]} size={21} color={colors[color]} />
              </View>
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.tabBar },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { width: 92, alignItems: 'center', gap: 12, paddingTop: 24, backgroundColor: colors.tabBar },
  railTabs: { alignSelf: 'stretch' },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 10 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  selectedIndicator: { backgroundColor: colors.tabIndicator },
}));
