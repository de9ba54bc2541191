import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { usePhotoMenu } from '@/app/hooks/usePhotoMenu';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/Layout';
import { saveProfile, useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const showPhotoMenu = usePhotoMenu();
  const user = useCurrentUser();

  const form = useForm({
    initialValues: { displayName: user.displayName, avatarUrl: user.avatarUrl },
    validationSchema: object({
      displayName: createTextSchema(t).required(t('account.profile.nameRequired')),
    }),
    onSubmit: (values) => saveAndClose(saveProfile(values)),
  });

  function changePhoto(): void {
    showPhotoMenu({
      url: form.values.avatarUrl,
      removeLabel: t('account.profile.removePhoto'),
      onChange: (url) => form.setFieldValue('avatarUrl', url),
    });
  }

  return (
    <FormScreen title={t('account.profile.title')} form={form} submitLabel={t('common.save')}>
      <Column gap="sm" style={styles.photo}>
        <Avatar person={{ id: user.id, ...form.values }} size={96} />
        <Button
          isCompact
          variant="surface"
          icon="camera-outline"
          label={t('account.profile.changePhoto')}
          onPress={changePhoto}
        />
      </Column>
      <TextField
        name="displayName"
        label={t('account.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Card>
        {user.email ? <DetailRow label={t('common.email')} value={user.email} /> : null}
        {user.phone ? (
          <DetailRow label={t('common.phone')} value={formatPhoneNumber(user.phone)} />
        ) : null}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center' } });
