import { getCalendars, getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useTranslation } from '@/src/i18n';
import { useCreateOrgMutation, type CreateOrgApiArg } from '@/src/services/api/generated';
import { generateId } from '@/src/utils/ids';
import { LocaleFields } from './components/LocaleFields';
import { OrgTypeField } from './components/OrgTypeField';

function proposeOrg(): CreateOrgApiArg['body'] {
  const [{ currencyCode, regionCode }] = getLocales();
  return {
    id: generateId(),
    name: '',
    type: 'company',
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    currencyCode: currencyCode ?? 'USD',
    regionCode: regionCode ?? 'US',
  };
}

export function CreateOrgScreen(): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(proposeOrg);
  const [createOrg] = useCreateOrgMutation();
  const form = useForm({
    initialValues,
    validationSchema: object({ name: createTextSchema(t).required(t('orgs.create.nameRequired')) }),
    // The new org becomes the current one, which closes this screen.
    async onSubmit(body) {
      await createOrg({ body }).unwrap();
    },
  });

  return (
    <FormScreen title={t('orgs.create.title')} form={form} submitLabel={t('orgs.create.submit')}>
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('orgs.create.namePlaceholder')}
        autoCapitalize="words"
      />
      <OrgTypeField />
      <LocaleFields />
    </FormScreen>
  );
}
