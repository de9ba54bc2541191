import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { BrandScreen } from '@/app/components/BrandScreen';
import { SignOutButton } from '@/app/components/SignOutButton';
import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Notice } from '@/src/components/states/Notice';
import { profileReceived } from '@/src/features/profile/profileSlice';
import { useTranslation } from '@/src/i18n';
import { useUpdateProfileMutation } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    initialValues: { displayName: '' },
    validationSchema: object({
      displayName: createTextSchema(t).required(t('account.profile.nameRequired')),
    }),
    async onSubmit(body) {
      dispatch(profileReceived(await updateProfile({ body }).unwrap()));
    },
  });

  return (
    <FormikProvider value={form}>
      <BrandScreen
        title={t('auth.name.title')}
        hint={t('auth.name.hint')}
        footer={<SignOutButton />}
      >
        <TextField
          name="displayName"
          label={t('account.profile.name')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submitOnce}
        />
        {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
        <Button
          label={t('common.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitOnce}
        />
      </BrandScreen>
    </FormikProvider>
  );
}
