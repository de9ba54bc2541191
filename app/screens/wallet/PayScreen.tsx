import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { AmountField, useAmountRules } from '@/app/components/AmountField';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { MemberField } from '@/app/components/members/MemberField';
import { useIdempotentCreate } from '@/app/hooks/useIdempotentCreate';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { ListRow } from '@/src/components/ListRow';
import { findRequestedCents } from '@/src/features/approvals/requests';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import {
  useCreateTransferMutation,
  usePayApprovalRequestMutation,
  type UserSummary,
} from '@/src/services/api/generated';

interface PaymentValues {
  payees: UserSummary[];
  amount: string;
  memo: string;
}

export function PayScreen({ navigation, route }: RootStackScreenProps<'Pay'>): ReactElement {
  const request = route.params?.request;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const user = useCurrentUser();
  const { createAmountSchema, parseCents, formatCents } = useAmountRules();
  const createRecord = useIdempotentCreate();
  const [createTransfer] = useCreateTransferMutation();
  const [payRequest] = usePayApprovalRequestMutation();
  const requestedCents = request && findRequestedCents(request);

  const form = useForm<PaymentValues>({
    initialValues: {
      payees: request ? [request.requester] : [],
      amount: requestedCents ? formatCents(requestedCents) : '',
      memo: request?.templateName ?? '',
    },
    validationSchema: object({
      payees: array().min(1, t('wallet.pay.payeeRequired')),
      amount: createAmountSchema().required(t('amount.required')),
      memo: createTextSchema(t),
    }),
    async onSubmit({ payees: [payee], amount, memo }) {
      if (!payee) return;
      const entryId = await createRecord((id) => {
        const body = { id, amountCents: parseCents(amount), memo };
        if (request) return payRequest({ orgId, requestId: request.id, body }).unwrap();
        return createTransfer({
          orgId,
          body: { ...body, kind: 'pay', counterpartyId: payee.id },
        }).unwrap();
      }, t('wallet.pay.sent'));
      navigation.replace('LedgerEntry', { entryId });
    },
  });

  return (
    <FormScreen title={t('wallet.pay.title')} form={form} submitLabel={t('wallet.pay.submit')}>
      <ConnectionNotice />
      {request ? (
        <FieldFrame label={t('wallet.pay.payee')}>
          <RowGroup>
            <ListRow
              leading={<Avatar person={request.requester} size={32} />}
              title={request.requester.displayName}
            />
          </RowGroup>
        </FieldFrame>
      ) : (
        <MemberField isSingle name="payees" label={t('wallet.pay.payee')} excludedIds={[user.id]} />
      )}
      <AmountField isLarge name="amount" label={t('amount.label')} hint={t('wallet.disclaimer')} />
      <TextField name="memo" label={t('wallet.memo')} placeholder={t('wallet.memoPlaceholder')} />
    </FormScreen>
  );
}
