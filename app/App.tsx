import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { lightTheme } from '@/constants/theme';
import { AuthenticationContext } from '@/context/AuthenticationContext';
import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services';

import { SignedOutApp } from './auth/SignedOutApp';
import { Authenticator } from './session/authenticator';
import { SessionProvider } from './session/SessionProvider';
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
  const [authenticator] = useState(() => new Authenticator(services));
  const state = useSyncExternalStore(authenticator.subscribe, authenticator.getState);
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'restoring';

  useEffect(() => services.screenProtection.startProtection(), [services]);
  useEffect(() => authenticator.start(), [authenticator]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <AuthenticationContext value={authenticator}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={lightTheme}>
                <StatusBar style="dark" />
                {state.status === 'signed_in' ? (
                  <SessionProvider key={state.resources.token} resources={state.resources}>
                    <SignedInApp shouldOfferPin={state.shouldOfferPin} />
                  </SessionProvider>
                ) : (
                  <SignedOutApp hasSessionExpired={state.hasSessionExpired} />
                )}
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AuthenticationContext>
    </ServicesContext>
  );
}
