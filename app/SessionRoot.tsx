import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { FeedbackProvider } from '@/src/components/overlays/FeedbackProvider';
import { CurrentOrgContext } from '@/src/features/orgs/currentOrg';
import { selectCurrentOrg } from '@/src/features/orgs/orgsSlice';
import type { SessionRuntime } from '@/src/features/session/sessionManager';
import { ServicesContext, useServices } from '@/src/hooks/useServices';
import { ColorSchemeContext, useThemeColors } from '@/src/hooks/useTheme';
import { LocalizationProvider } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { LockGate } from './screens/appLock/LockGate';

function StateProviders({ children }: { children: ReactNode }): ReactElement {
  const { language, appearance } = useAppSelector((state) => state.preferences);
  const currentOrg = useAppSelector(selectCurrentOrg);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { device } = useServices();
  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <LocalizationProvider preference={language} orgType={currentOrg?.type}>
        <CurrentOrgContext value={currentOrg ?? null}>{children}</CurrentOrgContext>
      </LocalizationProvider>
    </ColorSchemeContext>
  );
}

function ThemedNavigation(): ReactElement {
  const { background } = useThemeColors();
  const baseTheme = useContext(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const hasOrg = useContext(CurrentOrgContext) !== null;
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    // An open sheet may read the current org, so nothing below may outlive the user's last org.
    <NavigationContainer
      key={String(hasOrg)}
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <FeedbackProvider>
        <RootNavigator />
      </FeedbackProvider>
    </NavigationContainer>
  );
}

export function SessionRoot({ runtime }: { runtime: SessionRuntime }): ReactElement {
  return (
    <StoreProvider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <StateProviders>
          <LockGate>
            <ThemedNavigation />
          </LockGate>
        </StateProviders>
      </ServicesContext>
    </StoreProvider>
  );
}
