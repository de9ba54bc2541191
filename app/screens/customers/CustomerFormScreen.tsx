import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { object, string } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TagEditor } from '@/src/components/form/TagEditor';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import {
  EMAIL_PATTERN,
  findCustomerByPhone,
  getDuplicateFromError,
  normalizePhone,
  type CustomerSummary,
} from '@/src/features/customers/customerRules';
import {
  createCustomer,
  deleteCustomer,
  editCustomer,
} from '@/src/features/customers/customerWrites';
import { useCustomerTags, useLoadedCustomers } from '@/src/features/customers/useCustomers';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { addTags } from '@/src/utils/tags';
import { DuplicateNotice } from './components/DuplicateNotice';

export function CustomerFormScreen({ route }: RootStackScreenProps<'CustomerForm'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId, regionCode } = useCurrentOrg();
  const user = useCurrentUser();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { customer } = route.params;
  const initialPhone = formatPhoneNumber(customer?.phone ?? '');
  const knownTags = useCustomerTags();
  const otherCustomers = useLoadedCustomers().filter(
    ({ id, outboxEntry }) => id !== customer?.id && outboxEntry?.status !== 'failed',
  );
  const [refusal, setRefusal] = useState<{ typedPhone: string; duplicate: CustomerSummary }>();

  function showDuplicate(typedPhone: string, duplicate: CustomerSummary): void {
    // The keyboard could cover the notice.
    Keyboard.dismiss();
    setRefusal({ typedPhone, duplicate });
  }

  const form = useForm({
    initialValues: {
      name: customer?.name ?? '',
      company: customer?.company ?? '',
      phone: initialPhone,
      email: customer?.email ?? '',
      tags: customer?.tags ?? [],
      tagInput: '',
    },
    validationSchema: object({
      name: createTextSchema(t).required(t('customers.nameRequired')),
      company: createTextSchema(t),
      phone: createTextSchema(t),
      email: createTextSchema(t).matches(EMAIL_PATTERN, {
        message: t('customers.emailInvalid'),
        excludeEmptyString: true,
      }),
      // `TagEditor` shows the message for this rule.
      tagInput: string().test((input = '', { parent }) => addTags(parent.tags, input) !== null),
    }),
    async onSubmit(values) {
      const keepsPhone = customer && values.phone === initialPhone;
      const details = {
        name: values.name.trim(),
        company: values.company.trim() || null,
        phone: keepsPhone ? customer.phone : normalizePhone(values.phone, regionCode),
        email: values.email.trim().toLowerCase() || null,
        tags: addTags(values.tags, values.tagInput) ?? values.tags,
      };
      const cachedDuplicate = findCustomerByPhone(otherCustomers, details.phone);
      if (cachedDuplicate) return showDuplicate(values.phone, cachedDuplicate);

      try {
        await saveAndClose(
          customer ? editCustomer(customer, details) : createCustomer(orgId, user, details),
        );
      } catch (error) {
        const duplicate = getDuplicateFromError(error);
        if (!duplicate) throw error;
        showDuplicate(values.phone, duplicate);
      }
    },
  });

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        customer &&
          createDeleteButton({
            form,
            name: customer.name,
            message: t('customers.deleteMessage'),
            write: deleteCustomer(customer),
            screenCount: 2,
          }),
      ]}
    >
      <TextField
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="company" label={t('customers.company')} autoCapitalize="words" />
      <TextField name="phone" label={t('common.phone')} icon="call-outline" inputMode="tel" />
      {refusal?.typedPhone === form.values.phone && (
        <DuplicateNotice duplicate={refusal.duplicate} />
      )}
      <TextField
        name="email"
        label={t('common.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TagEditor
        tags={form.values.tags}
        knownTags={knownTags}
        onChange={(tags) => form.setFieldValue('tags', tags)}
        onInputChange={(input) => form.setFieldValue('tagInput', input)}
      />
    </FormScreen>
  );
}
