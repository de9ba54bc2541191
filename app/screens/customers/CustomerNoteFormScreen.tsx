import type { ReactElement } from 'react';
import { object } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import {
  addCustomerNote,
  editCustomerNote,
  type NoteValues,
} from '@/src/features/customers/customerNotes';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { CustomerNoteKind } from '@/src/services/api/generated';

const MAX_NOTE_LENGTH = 5000;
const NOTE_KINDS: CustomerNoteKind[] = ['call', 'visit', 'message', 'email', 'other'];

export function CustomerNoteFormScreen({
  route,
}: RootStackScreenProps<'CustomerNoteForm'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { saveAndClose } = useWriteActions();
  const { customer, note } = route.params;
  const form = useForm<NoteValues>({
    initialValues: { kind: note?.kind ?? 'call', text: note?.text ?? '' },
    validationSchema: object({
      text: createTextSchema(t, MAX_NOTE_LENGTH).required(t('customers.log.textRequired')),
    }),
    onSubmit({ kind, text }) {
      const values = { kind, text: text.trim() };
      return saveAndClose(
        note
          ? editCustomerNote(customer.orgId, note, values)
          : addCustomerNote(customer, user, values),
      );
    },
  });

  return (
    <FormScreen
      title={t(note ? 'customers.log.edit' : 'customers.log.add')}
      subtitle={customer.name}
      form={form}
      submitLabel={t('common.save')}
    >
      <FieldFrame label={t('customers.log.kind')}>
        <SegmentedControl
          options={NOTE_KINDS.map((value) => ({ value, label: t(`customers.log.kinds.${value}`) }))}
          value={form.values.kind}
          onChange={(kind) => form.setFieldValue('kind', kind)}
        />
      </FieldFrame>
      <TextField
        multiline
        name="text"
        label={t('customers.log.text')}
        placeholder={t('customers.log.placeholder')}
      />
    </FormScreen>
  );
}
