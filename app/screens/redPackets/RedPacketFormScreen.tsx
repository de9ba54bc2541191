import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { AmountField, useAmountRules } from '@/app/components/AmountField';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useIdempotentCreate } from '@/app/hooks/useIdempotentCreate';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useCreateRedPacketMutation, type RedPacketMode } from '@/src/services/api/generated';
import { parseDecimal } from '@/src/utils/decimals';
import { ConversationField } from './components/ConversationField';

const MAX_SHARE_COUNT = 100;
const MODES: RedPacketMode[] = ['random', 'even'];

interface PacketValues {
  conversationId: string;
  mode: RedPacketMode;
  total: string;
  count: string;
  greeting: string;
}

function isValidShareCount(text: string | undefined): boolean {
  const count = parseDecimal(text);
  return Number.isInteger(count) && count >= 1 && count <= MAX_SHARE_COUNT;
}

export function RedPacketFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'RedPacketForm'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { createAmountSchema, parseCents } = useAmountRules();
  const createRecord = useIdempotentCreate();
  const [createRedPacket] = useCreateRedPacketMutation();
  const isOpenedFromChat = route.params !== undefined;

  const form = useForm<PacketValues>({
    initialValues: {
      conversationId: route.params?.conversationId ?? '',
      mode: 'random',
      total: '',
      count: '1',
      greeting: '',
    },
    validationSchema: object({
      conversationId: string().required(t('redPackets.form.conversationRequired')),
      total: string().when('count', ([count]: (string | undefined)[]) => {
        const minCents = isValidShareCount(count) ? parseDecimal(count) : 1;
        return createAmountSchema(minCents).required(t('amount.required'));
      }),
      count: string().test(
        'count',
        t('redPackets.form.countInvalid', { max: MAX_SHARE_COUNT }),
        isValidShareCount,
      ),
      greeting: createTextSchema(t),
    }),
    async onSubmit({ total, count, ...fields }) {
      const packet = { ...fields, totalCents: parseCents(total), count: parseDecimal(count) };
      await createRecord(
        (id) => createRedPacket({ orgId, body: { id, ...packet } }).unwrap(),
        t('redPackets.form.sent'),
      );
      if (isOpenedFromChat) navigation.goBack();
      else navigation.replace('Chat', { conversationId: fields.conversationId });
    },
  });

  return (
    <FormScreen title={t('redPackets.title')} form={form} submitLabel={t('redPackets.form.submit')}>
      <ConnectionNotice />
      {!isOpenedFromChat && (
        <ConversationField name="conversationId" label={t('redPackets.form.conversation')} />
      )}
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`redPackets.modes.${value}`) }))}
        value={form.values.mode}
        onChange={(mode) => void form.setFieldValue('mode', mode)}
      />
      <AmountField isLarge name="total" label={t('amount.total')} hint={t('wallet.disclaimer')} />
      <TextField
        name="count"
        label={t('redPackets.form.count')}
        hint={t('redPackets.form.countHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        name="greeting"
        label={t('redPackets.form.greeting')}
        placeholder={t('redPackets.defaultGreeting')}
      />
    </FormScreen>
  );
}
