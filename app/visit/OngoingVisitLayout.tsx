import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ElapsedTime } from '@/app/calls/ElapsedTime';
import { useCallRequest } from '@/app/calls/queries';
import type { ScreenProps } from '@/app/navigation/routes';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';

/** Puts a bar above every screen that covers the room, so that nobody forgets that the call continues. */
export function OngoingVisitLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const callRequestId = useCoveredVisitId();
  return (
    <View style={styles.layout}>
      {callRequestId && <OngoingVisitBar callRequestId={callRequestId} />}
      <SafeAreaInsetsContext value={callRequestId ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

function useCoveredVisitId(): string | null {
  const route = useRoute();
  return useNavigationState(({ routes }) => {
    const routesBelow = routes.slice(
      0,
      routes.findIndex(({ key }) => key === route.key),
    );
    const params = routesBelow.find(({ name }) => name === 'VisitRoom')?.params;
    return params && 'callRequestId' in params ? String(params.callRequestId) : null;
  });
}

function OngoingVisitBar({ callRequestId }: { callRequestId: string }) {
  const navigation = useNavigation<ScreenProps<'VisitRoom'>['navigation']>();
  const colors = useColors();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { data: callRequest, isError } = useCallRequest(callRequestId);
  const isInterrupted = isError || Boolean(callRequest?.rejoinDeadlineAt ?? callRequest?.endedAt);

  function renderStatus() {
    if (callRequest?.endedAt) return translate('visit.ended.title');
    if (isInterrupted) return translate('visit.reconnecting.title');
    if (!callRequest?.startedAt) return translate('visit.connecting.title');
    return (
      <>
        {translate('visit.ongoing')} · <ElapsedTime since={callRequest.startedAt} />
      </>
    );
  }

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {isFocused && <StatusBar style="light" />}
      <Touchable
        aria-label={translate('visit.returnToVisit')}
        onPress={() => navigation.popTo('VisitRoom', { callRequestId })}
        style={styles.button}
      >
        <Icon
          name={isInterrupted ? 'video-off' : 'video'}
          size={18}
          color={isInterrupted ? colors.onCallWarning : colors.normalBand}
        />
        <Text variant="label" color="onCall" isTabular style={styles.layout}>
          {renderStatus()}
        </Text>
        <Text variant="label" color="normalBand">
          {translate('visit.return')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layout: { flex: 1 },
  bar: { backgroundColor: colors.callBackground },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_GUTTER,
  },
}));
