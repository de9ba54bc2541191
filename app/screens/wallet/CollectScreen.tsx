import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { AmountField, useAmountRules } from '@/app/components/AmountField';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { MemberField } from '@/app/components/members/MemberField';
import { useIdempotentCreate } from '@/app/hooks/useIdempotentCreate';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SwitchField } from '@/src/components/form/SwitchField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import { useCreateCollectionMutation, type UserSummary } from '@/src/services/api/generated';

const MAX_PAYER_COUNT = 200;
const MODES = ['each', 'split'] as const;

interface CollectionValues {
  payers: UserSummary[];
  mode: (typeof MODES)[number];
  amount: string;
  includesCollector: boolean;
  memo: string;
}

/** States the figure that the user did not type: the total of dues, or a share of a bill. */
function useAmountHint({
  payers,
  mode,
  amount,
  includesCollector,
}: CollectionValues): string | undefined {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const amountCents = useAmountRules().parseCents(amount);
  if (amountCents === 0 || payers.length === 0) return undefined;

  if (mode === 'each') {
    return t('wallet.collect.totalHint', { amount: formatAmount(amountCents * payers.length) });
  }
  const shareCents = amountCents / (payers.length + (includesCollector ? 1 : 0));
  const key = Number.isInteger(shareCents) ? 'shareHint' : 'roundedShareHint';
  return t(`wallet.collect.${key}`, { amount: formatAmount(Math.round(shareCents)) });
}

export function CollectScreen({ navigation }: RootStackScreenProps<'Collect'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const user = useCurrentUser();
  const { createAmountSchema, parseCents } = useAmountRules();
  const createRecord = useIdempotentCreate();
  const [createCollection] = useCreateCollectionMutation();

  const form = useForm<CollectionValues>({
    initialValues: { payers: [], mode: 'each', amount: '', includesCollector: true, memo: '' },
    validationSchema: object({
      payers: array()
        .min(1, t('wallet.collect.payersRequired'))
        .max(MAX_PAYER_COUNT, t('wallet.collect.tooManyPayers', { max: MAX_PAYER_COUNT })),
      amount: createAmountSchema().required(t('amount.required')),
      memo: createTextSchema(t),
    }),
    async onSubmit({ payers, amount, ...fields }) {
      const collection = {
        ...fields,
        payerIds: payers.map((payer) => payer.id),
        amountCents: parseCents(amount),
      };
      const collectionId = await createRecord(
        (id) => createCollection({ orgId, body: { id, ...collection } }).unwrap(),
        t('wallet.collect.sent', { count: payers.length }),
      );
      navigation.replace('Collection', { collectionId });
    },
  });
  const { mode } = form.values;
  const amountHint = useAmountHint(form.values);

  return (
    <FormScreen
      title={t('wallet.collect.title')}
      form={form}
      submitLabel={t('wallet.collect.submit')}
    >
      <ConnectionNotice />
      <MemberField name="payers" label={t('wallet.collect.payers')} excludedIds={[user.id]} />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`wallet.collect.modes.${value}`) }))}
        value={mode}
        onChange={(value) => void form.setFieldValue('mode', value)}
      />
      <AmountField
        isLarge
        name="amount"
        label={t(mode === 'each' ? 'amount.label' : 'amount.total')}
        hint={amountHint}
      />
      {mode === 'split' && (
        <SwitchField name="includesCollector" label={t('wallet.collect.includeMe')} />
      )}
      <TextField name="memo" label={t('wallet.memo')} placeholder={t('wallet.memoPlaceholder')} />
    </FormScreen>
  );
}
