import { useEffect, useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { Introduction } from '@/src/components/Introduction';
import { ListRow } from '@/src/components/ListRow';
import { OptionRow } from '@/src/components/OptionRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { updateLockSettings } from '@/src/features/appLock/pin';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

const TIMEOUT_MINUTES = [0, 1, 5, 15, 60];

export function AppLockSettingsScreen({
  navigation,
}: RootStackScreenProps<'AppLockSettings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { biometricAuthenticator } = useServices().device;
  const settings = useAppSelector((state) => state.appLock.settings);
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(
    () => void biometricAuthenticator.isAvailable().then(setHasBiometrics),
    [biometricAuthenticator],
  );

  function setBiometrics(usesBiometrics: boolean): void {
    if (usesBiometrics) navigation.navigate('Pin', { purpose: 'enableBiometrics' });
    else runAction(() => dispatch(updateLockSettings({ usesBiometrics })));
  }

  const timeoutOptions = TIMEOUT_MINUTES.map((count) => ({
    value: count * 60,
    label: count === 0 ? t('appLock.immediately') : t('appLock.afterMinutes', { count }),
  }));
  return (
    <Screen title={t('appLock.title')}>
      <ScrollContent>
        <Introduction icon="lock-closed" title={t('appLock.heading')} hint={t('appLock.hint')} />
        <RowGroup>
          <SwitchRow
            icon="keypad-outline"
            title={t('appLock.enable')}
            value={settings !== null}
            onChange={(isEnabled) =>
              navigation.navigate('Pin', { purpose: isEnabled ? 'set' : 'disable' })
            }
          />
        </RowGroup>
        {settings && (
          <RowGroup>
            {hasBiometrics && (
              <SwitchRow
                icon="finger-print"
                title={t('appLock.biometrics')}
                value={settings.usesBiometrics}
                onChange={setBiometrics}
              />
            )}
            <OptionRow
              icon="timer-outline"
              title={t('appLock.timeout')}
              options={timeoutOptions}
              value={settings.timeoutSeconds}
              onChange={(timeoutSeconds) =>
                runAction(() => dispatch(updateLockSettings({ timeoutSeconds })))
              }
            />
            <ListRow
              icon="create-outline"
              title={t('appLock.changePin')}
              hasChevron
              onPress={() => navigation.navigate('Pin', { purpose: 'set' })}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
