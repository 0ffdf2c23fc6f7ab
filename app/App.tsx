import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { lightTheme } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services';

import { SignInScreen } from './auth/SignInScreen';
import { SessionProvider } from './session/SessionProvider';
import { useAuthentication } from './session/useAuthentication';
import { SignedInApp } from './SignedInApp';

const FONTS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Feather.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { state, signIn, endSession } = useAuthentication(services);
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PaperProvider theme={lightTheme}>
              <StatusBar style="dark" />
              {state.status === 'signed_in' ? (
                <SessionProvider resources={state.resources} onEnd={endSession}>
                  <SignedInApp />
                </SessionProvider>
              ) : (
                <SignInScreen hasSessionExpired={state.reason === 'expired'} onSignIn={signIn} />
              )}
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
