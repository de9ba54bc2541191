import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Column } from '@/src/components/Layout';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useThemeColors } from '@/src/hooks/useTheme';
import { LocalizationProvider, useTranslation } from '@/src/i18n';

interface CrashScreenProps {
  onRestart: () => void;
}

function CrashMessage({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible style={{ backgroundColor: useThemeColors().background }}>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </Column>
  );
}

/** Has its own language provider, since the store that holds the preference may be what failed. */
export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <LocalizationProvider preference="system">
      <CrashMessage onRestart={onRestart} />
    </LocalizationProvider>
  );
}
