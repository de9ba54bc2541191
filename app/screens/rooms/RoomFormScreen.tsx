import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { createRoom, deleteRoom, updateRoom } from '@/src/features/rooms/roomWrites';
import { useTranslation } from '@/src/i18n';
import { isDecimalInRange, parseDecimal } from '@/src/utils/decimals';

const MAX_CAPACITY = 10_000;

function isValidCapacity(text: string | undefined): boolean {
  return Number.isInteger(parseDecimal(text)) && isDecimalInRange(text, 1, MAX_CAPACITY);
}

export function RoomFormScreen({ route }: RootStackScreenProps<'RoomForm'>): ReactElement {
  const { room } = route.params;
  const { t, formatNumber } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const form = useForm({
    initialValues: { name: room?.name ?? '', capacity: room ? String(room.capacity) : '' },
    validationSchema: object({
      name: createTextSchema(t).required(t('rooms.nameRequired')),
      capacity: string().test(
        'range',
        t('rooms.capacityInvalid', { max: formatNumber(MAX_CAPACITY) }),
        isValidCapacity,
      ),
    }),
    onSubmit({ name, capacity }) {
      const fields = { name: name.trim(), capacity: parseDecimal(capacity) };
      return saveAndClose(room ? updateRoom(room, fields) : createRoom(org.id, fields));
    },
  });

  return (
    <FormScreen
      title={t(room ? 'rooms.edit' : 'rooms.add')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        room &&
          createDeleteButton({
            form,
            name: room.name,
            message: t('rooms.deleteMessage'),
            write: deleteRoom(room),
          }),
      ]}
    >
      <TextField name="name" label={t('common.name')} autoCapitalize="words" />
      <TextField
        name="capacity"
        label={t('rooms.capacity')}
        hint={t('rooms.capacityHint')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
