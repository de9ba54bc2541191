import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '@/src/services/api/generated';
import { CodeEntry } from './components/CodeEntry';

export function SignInCodeScreen({ route }: RootStackScreenProps<'SignInCode'>): ReactElement {
  const { identifier } = route.params;
  const { t, language } = useTranslation();
  const { deviceName, platform } = useServices().device;
  const sessionManager = useSessionManager();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  async function signIn(code: string): Promise<void> {
    const body = { identifier, code, language, deviceName, platform };
    await sessionManager.signIn(await verifySignInCode({ body }).unwrap());
  }

  return (
    <Screen title={t('auth.signIn')}>
      <ScrollContent gap="lg">
        <CodeEntry
          identifier={identifier}
          onSubmit={signIn}
          onResend={() => sendSignInCode({ body: { identifier, language } }).unwrap()}
        />
      </ScrollContent>
    </Screen>
  );
}
