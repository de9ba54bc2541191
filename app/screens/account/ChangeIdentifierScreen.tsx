import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { Introduction } from '@/src/components/Introduction';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { useTranslation } from '@/src/i18n';
import { useSetIdentifierMutation } from '@/src/services/api/generated';
import { CodeEntry } from '../auth/components/CodeEntry';
import { IdentifierFields } from '../auth/components/IdentifierFields';
import { useIdentifierForm } from '../auth/useIdentifierForm';

export function ChangeIdentifierScreen({
  route,
  navigation,
}: RootStackScreenProps<'ChangeIdentifier'>): ReactElement {
  const { method } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [setIdentifier] = useSetIdentifierMutation();
  const [unverifiedIdentifier, setUnverifiedIdentifier] = useState<string>();
  const form = useIdentifierForm(method, setUnverifiedIdentifier);
  const title = t(`common.${method}`);

  async function saveIdentifier(identifier: string, code: string): Promise<void> {
    await setIdentifier({ body: { identifier, code } }).unwrap();
    showToast(t('common.saved.sent'));
    navigation.goBack();
  }

  if (unverifiedIdentifier) {
    return (
      <Screen title={title}>
        <CodeEntry
          identifier={unverifiedIdentifier}
          onSubmit={(code) => saveIdentifier(unverifiedIdentifier, code)}
        />
      </Screen>
    );
  }
  return (
    <FormScreen title={title} form={form} submitLabel={t('auth.sendCode')}>
      <Introduction
        icon={method === 'email' ? 'mail' : 'call'}
        title={t(`account.identifier.${method}`)}
        hint={t('account.identifier.hint')}
      />
      <IdentifierFields form={form} />
    </FormScreen>
  );
}
