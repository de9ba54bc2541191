import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { QueryView } from '@/src/components/states/QueryView';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useTranslation } from '@/src/i18n';
import {
  useDeleteAccountMutation,
  useGetAccountDeletionPlanQuery,
  useSendSignInCodeMutation,
} from '@/src/services/api/generated';
import { CodeEntry } from '../auth/components/CodeEntry';
import { DeletionSummary } from './components/DeletionSummary';

export function DeleteAccountScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { runAction } = useFeedback();
  const sessionManager = useSessionManager();
  const { email, phone } = useCurrentUser();
  const identifier = email ?? phone ?? '';
  const planQuery = useGetAccountDeletionPlanQuery();
  const [sendSignInCode, codeRequest] = useSendSignInCodeMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  async function submitCode(code: string): Promise<void> {
    await deleteAccount({ body: { code } }).unwrap();
    await sessionManager.signOut({ keepsUnsentEdits: false });
  }

  if (codeRequest.isSuccess) {
    return (
      <Screen title={t('account.deletion.title')}>
        <CodeEntry
          identifier={identifier}
          destructiveLabel={t('account.deletion.confirm')}
          onSubmit={submitCode}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.sendCode')}
          isDisabled={planQuery.data?.orgsToTransfer.length !== 0}
          isLoading={codeRequest.isLoading}
          onPress={() =>
            runAction(() => sendSignInCode({ body: { identifier, language } }).unwrap())
          }
        />
      }
    >
      <QueryView query={planQuery}>{(plan) => <DeletionSummary plan={plan} />}</QueryView>
    </Screen>
  );
}
