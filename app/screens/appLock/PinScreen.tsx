import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { disableLock, setPin, updateLockSettings, verifyPin } from '@/src/features/appLock/pin';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import type { AppThunk } from '@/src/store/types';
import { PinPad } from './components/PinPad';

/** Asks for the current PIN, when there is one, before a change that could weaken the lock. */
export function PinScreen({ route, navigation }: RootStackScreenProps<'Pin'>): ReactElement {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const hasPin = useAppSelector((state) => state.appLock.settings !== null);
  const [step, setStep] = useState<'current' | 'new' | 'repeat'>(hasPin ? 'current' : 'new');
  const [newPin, setNewPin] = useState('');

  async function applyChange(change: AppThunk<Promise<void>>): Promise<null> {
    await dispatch(change);
    showToast(t('common.saved.sent'));
    navigation.goBack();
    return null;
  }

  async function submitCurrentPin(pin: string): Promise<string | null> {
    if (!(await dispatch(verifyPin(pin)))) return t('appLock.wrongPin');
    if (purpose === 'disable') return applyChange(disableLock());
    if (purpose === 'enableBiometrics') {
      return applyChange(updateLockSettings({ usesBiometrics: true }));
    }
    setStep('new');
    return null;
  }

  async function submitNewPin(pin: string): Promise<null> {
    setNewPin(pin);
    setStep('repeat');
    return null;
  }

  async function submitRepeatedPin(pin: string): Promise<string | null> {
    if (pin === newPin) return applyChange(setPin(pin));
    setStep('new');
    return t('appLock.mismatch');
  }

  const submitHandlers = {
    current: submitCurrentPin,
    new: submitNewPin,
    repeat: submitRepeatedPin,
  };
  return (
    <Screen title={t('appLock.title')}>
      <ScrollContent>
        <PinPad prompt={t(`appLock.prompts.${step}`)} onSubmit={submitHandlers[step]} />
      </ScrollContent>
    </Screen>
  );
}
