import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { usePhotoMenu } from '@/app/hooks/usePhotoMenu';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button } from '@/src/components/Button';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/Layout';
import { updateOrgDetails, usePendingOrg } from '@/src/features/orgs/orgDetails';
import { useTranslation } from '@/src/i18n';
import { LocaleFields } from './components/LocaleFields';
import { OrgLogo } from './components/OrgLogo';

export function OrgDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const org = usePendingOrg();
  const { saveAndClose } = useWriteActions();
  const showPhotoMenu = usePhotoMenu();
  const { name, logoUrl, timeZone, currencyCode, regionCode } = org;
  const form = useForm({
    initialValues: { name, logoUrl, timeZone, currencyCode, regionCode },
    validationSchema: object({ name: createTextSchema(t).required(t('orgs.create.nameRequired')) }),
    onSubmit: (values) =>
      saveAndClose(updateOrgDetails(org, { ...values, name: values.name.trim() })),
  });

  function changeLogo(): void {
    showPhotoMenu({
      url: form.values.logoUrl,
      removeLabel: t('orgs.setup.removeLogo'),
      onChange: (url) => form.setFieldValue('logoUrl', url),
    });
  }

  return (
    <FormScreen title={t('orgs.setup.details')} form={form} submitLabel={t('common.save')}>
      <Column gap="sm" style={styles.logo}>
        <OrgLogo type={org.type} logoUrl={form.values.logoUrl} size={88} />
        <Button
          isCompact
          variant="surface"
          icon="image-outline"
          label={t('orgs.setup.changeLogo')}
          onPress={changeLogo}
        />
      </Column>
      <TextField name="name" label={t('common.name')} autoCapitalize="words" />
      <LocaleFields />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center' } });
