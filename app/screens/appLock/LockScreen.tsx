import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Button } from '@/src/components/Button';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { HeaderPanel } from '@/src/components/screen/HeaderPanel';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { appLockChanged } from '@/src/features/appLock/appLockSlice';
import { verifyPin } from '@/src/features/appLock/pin';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useServices } from '@/src/hooks/useServices';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { PinPad } from './components/PinPad';

export function LockScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, requestConfirmation } = useFeedback();
  const sessionManager = useSessionManager();
  const { biometricAuthenticator } = useServices().device;
  const usesBiometrics = useAppSelector((state) => state.appLock.settings?.usesBiometrics);

  async function unlockWithPin(pin: string): Promise<string | null> {
    if (!(await dispatch(verifyPin(pin)))) return t('appLock.wrongPin');
    dispatch(appLockChanged({ isLocked: false }));
    return null;
  }

  async function unlockWithBiometrics(): Promise<void> {
    const labels = { promptMessage: t('appLock.unlock'), cancelLabel: t('common.cancel') };
    if (await biometricAuthenticator.authenticateUser(labels)) {
      dispatch(appLockChanged({ isLocked: false }));
    }
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'key',
      title: t('appLock.forgot.title'),
      message: t('appLock.forgot.message'),
      confirmLabel: t('appLock.forgot.confirm'),
    });
    if (isConfirmed) await sessionManager.signOut({ keepsUnsentEdits: true });
  }

  const offerBiometrics = useEffectEvent(() => usesBiometrics && runAction(unlockWithBiometrics));
  useEffect(() => {
    Keyboard.dismiss();
    offerBiometrics();
    // Without this, Android's back key would act on the screens under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.screen}>
      <HeaderPanel>
        <View style={styles.heading}>
          <Icon name="lock-closed" size={32} color="onPrimary" />
          <Typography variant="header" color="onPrimary">
            {t('appLock.locked')}
          </Typography>
        </View>
      </HeaderPanel>
      <ScrollContent>
        <PinPad
          prompt={t('appLock.prompts.current')}
          onSubmit={unlockWithPin}
          extraKey={
            usesBiometrics && (
              <IconButton
                icon="finger-print"
                size={32}
                color="link"
                label={t('appLock.biometrics')}
                onPress={() => runAction(unlockWithBiometrics)}
              />
            )
          }
        />
        <Button
          variant="link"
          label={t('appLock.forgot.title')}
          onPress={() => runAction(confirmReset)}
        />
      </ScrollContent>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
}));
