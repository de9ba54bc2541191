import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useVerifySignInCodeMutation } from '@/src/services/api/generated';
import { CodeEntry } from './components/CodeEntry';

export function SignInCodeScreen({ route }: RootStackScreenProps<'SignInCode'>): ReactElement {
  const { identifier } = route.params;
  const { t, language } = useTranslation();
  const { deviceName, platform } = useServices().device;
  const sessionManager = useSessionManager();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  async function signIn(code: string): Promise<void> {
    const body = { identifier, code, language, deviceName, platform };
    await sessionManager.signIn(await verifySignInCode({ body }).unwrap());
  }

  return (
    <Screen title={t('auth.signIn')}>
      <CodeEntry identifier={identifier} onSubmit={signIn} />
    </Screen>
  );
}
