import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { useMediaPicker } from '@/app/hooks/useMediaPicker';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Column } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { saveProfile, useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';

export function EditProfileScreen({
  navigation,
}: RootStackScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const showMediaPicker = useMediaPicker();
  const user = useCurrentUser();

  const form = useForm({
    initialValues: { displayName: user.displayName, avatarUrl: user.avatarUrl },
    validationSchema: object({
      displayName: createTextSchema(t).required(t('account.profile.nameRequired')),
    }),
    async onSubmit(values) {
      const outcome = await dispatch(saveProfile(values));
      showToast(t(`common.saved.${outcome}`));
      navigation.goBack();
    },
  });

  function changePhoto(): void {
    showMediaPicker({
      maxCount: 1,
      isPhotoOnly: true,
      onPick: ([photo]) => form.setFieldValue('avatarUrl', photo?.url),
      extraActions: [
        form.values.avatarUrl !== null && {
          label: t('account.profile.removePhoto'),
          icon: 'trash',
          color: 'red',
          onPress: () => form.setFieldValue('avatarUrl', null),
        },
      ],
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
