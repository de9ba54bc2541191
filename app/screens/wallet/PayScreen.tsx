import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { AmountField, useAmountRules } from '@/app/components/AmountField';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { MemberField } from '@/app/components/members/MemberField';
import { useIdempotentCreate } from '@/app/hooks/useIdempotentCreate';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useCreateTransferMutation, type UserSummary } from '@/src/services/api/generated';

interface PaymentValues {
  payees: UserSummary[];
  amount: string;
  memo: string;
}

export function PayScreen({ navigation }: RootStackScreenProps<'Pay'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const user = useCurrentUser();
  const { createAmountSchema, parseCents } = useAmountRules();
  const createRecord = useIdempotentCreate();
  const [createTransfer] = useCreateTransferMutation();

  const form = useForm<PaymentValues>({
    initialValues: { payees: [], amount: '', memo: '' },
    validationSchema: object({
      payees: array().min(1, t('wallet.pay.payeeRequired')),
      amount: createAmountSchema().required(t('amount.required')),
      memo: createTextSchema(t),
    }),
    async onSubmit({ payees: [payee], amount, memo }) {
      if (!payee) return;
      const payment = { counterpartyId: payee.id, amountCents: parseCents(amount), memo };
      const entryId = await createRecord(
        (id) => createTransfer({ orgId, body: { id, kind: 'pay', ...payment } }).unwrap(),
        t('wallet.pay.sent'),
      );
      navigation.replace('LedgerEntry', { entryId });
    },
  });

  return (
    <FormScreen title={t('wallet.pay.title')} form={form} submitLabel={t('wallet.pay.submit')}>
      <ConnectionNotice />
      <MemberField isSingle name="payees" label={t('wallet.pay.payee')} excludedIds={[user.id]} />
      <AmountField isLarge name="amount" label={t('amount.label')} hint={t('wallet.disclaimer')} />
      <TextField name="memo" label={t('wallet.memo')} placeholder={t('wallet.memoPlaceholder')} />
    </FormScreen>
  );
}
