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
import { useConversationList } from '@/src/features/chat/useConversations';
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

function isValidShareCount(count: number): boolean {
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
  const { data: conversations } = useConversationList();
  const isOpenedFromChat = route.params !== undefined;

  /** An empty `count` means one share for each member of a group, and 1 in a direct chat. */
  function parseShareCount({ count, conversationId }: Partial<PacketValues>): number {
    if (count) return parseDecimal(count);
    const group = conversations?.find(({ id, kind }) => id === conversationId && kind === 'group');
    return Math.min(group?.memberIds.length ?? 1, MAX_SHARE_COUNT);
  }

  const form = useForm<PacketValues>({
    initialValues: {
      conversationId: route.params?.conversationId ?? '',
      mode: 'random',
      total: '',
      count: '',
      greeting: '',
    },
    validationSchema: object({
      conversationId: string().required(t('redPackets.form.conversationRequired')),
      total: string().when(['count', 'conversationId'], ([count, conversationId]) => {
        const shareCount = parseShareCount({ count, conversationId });
        const minCents = isValidShareCount(shareCount) ? shareCount : 1;
        return createAmountSchema(minCents).required(t('amount.required'));
      }),
      count: string().test(
        'count',
        t('redPackets.form.countInvalid', { max: MAX_SHARE_COUNT }),
        (count) => isValidShareCount(parseShareCount({ count })),
      ),
      greeting: createTextSchema(t),
    }),
    async onSubmit({ total, ...fields }) {
      const packet = { ...fields, totalCents: parseCents(total), count: parseShareCount(fields) };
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
        placeholder={String(parseShareCount({ conversationId: form.values.conversationId }))}
      />
      <TextField
        name="greeting"
        label={t('redPackets.form.greeting')}
        placeholder={t('redPackets.defaultGreeting')}
      />
    </FormScreen>
  );
}
