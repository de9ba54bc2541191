import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CrashBoundary } from '@/src/components/CrashBoundary';
import { FONT_FAMILIES } from '@/src/constants/theme';
import { createSessionManager, type SessionRuntime } from '@/src/features/session/sessionManager';
import { SessionManagerContext } from '@/src/features/session/useSessionManager';
import { LargeTextProvider } from '@/src/hooks/useHasLargeText';
import type { DeviceServices } from '@/src/services/device/types';
import { AppFeaturesContext } from './appFeature';
import { CrashScreen } from './components/CrashScreen';
import { APP_FEATURES } from './features';
import { PendingLinkProvider } from './navigation/PendingLinkProvider';
import { SessionRoot } from './SessionRoot';

const FONTS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: DeviceServices;
  /** Empty when the user has to enter the address at first sign-in. */
  defaultServerUrl: string;
}

function SessionHost({ device, defaultServerUrl }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<SessionRuntime | null>(null);
  const [startError, setStartError] = useState<Error | null>(null);
  const [sessionManager] = useState(() =>
    createSessionManager({
      device,
      defaultServerUrl,
      featureProcesses: APP_FEATURES.flatMap((feature) => feature.sessionProcesses ?? []),
      signOutHandlers: APP_FEATURES.flatMap((feature) => feature.onSignOut ?? []),
      onRuntimeChange: setRuntime,
    }),
  );
  const isReady = areFontsLoaded && runtime !== null;

  useEffect(() => {
    sessionManager.start().catch(setStartError);
    return sessionManager.stop;
  }, [sessionManager]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (startError ?? fontError) throw startError ?? fontError;
  if (!isReady) return null;
  return (
    <SessionManagerContext value={sessionManager}>
      <LargeTextProvider>
        <SessionRoot key={runtime.services.scope} runtime={runtime} />
      </LargeTextProvider>
    </SessionManagerContext>
  );
}

export function App(props: AppProps): ReactElement {
  const { crashReporter, SafeAreaProvider } = props.device;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <CrashBoundary
            crashReporter={crashReporter}
            renderFallback={(resetBoundary) => <CrashScreen onRestart={resetBoundary} />}
          >
            <AppFeaturesContext value={APP_FEATURES}>
              <PendingLinkProvider device={props.device}>
                <SessionHost {...props} />
              </PendingLinkProvider>
            </AppFeaturesContext>
          </CrashBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
