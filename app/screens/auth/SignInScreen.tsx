import { getLocales } from 'expo-localization';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { BrandScreen } from '@/app/components/BrandScreen';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { Notice } from '@/src/components/states/Notice';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useGetSignInMethodsQuery, useSendSignInCodeMutation } from '@/src/services/api/generated';
import { toE164 } from '@/src/utils/phoneNumbers';
import { InviteNotice } from './components/InviteNotice';
import { PhoneFields } from './components/PhoneFields';
import { ServerLink } from './components/ServerLink';

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>): ReactElement {
  const { t, language } = useTranslation();
  const { serverUrl } = useServices().session;
  const { data: methods } = useGetSignInMethodsQuery(undefined, { skip: !serverUrl });
  const [sendSignInCode] = useSendSignInCodeMutation();

  const form = useForm({
    initialValues: {
      method: 'email',
      identifier: '',
      regionCode: getLocales()[0].regionCode ?? 'US',
    },
    validationSchema: object({
      identifier: string()
        .trim()
        .when(['method', 'regionCode'], ([method, regionCode], schema) =>
          method === 'email'
            ? schema.required(t('auth.emailInvalid')).email(t('auth.emailInvalid'))
            : schema.test(
                'phone',
                t('auth.phoneInvalid'),
                (text = '') => toE164(text, regionCode) !== null,
              ),
        ),
    }),
    async onSubmit(values) {
      const phone = values.method === 'phone' ? toE164(values.identifier, values.regionCode) : null;
      const identifier = phone ?? values.identifier.trim();
      await sendSignInCode({ body: { identifier, language } }).unwrap();
      navigation.navigate('SignInCode', { identifier });
    },
  });

  if (!serverUrl) {
    return (
      <BrandScreen title={t('auth.server.firstTitle')} hint={t('auth.server.hint')}>
        <InviteNotice />
        <Button
          label={t('auth.server.enter')}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </BrandScreen>
    );
  }

  return (
    <FormikProvider value={form}>
      <BrandScreen title={t('auth.signIn')} hint={t('auth.signInHint')} footer={<ServerLink />}>
        <InviteNotice />
        {methods?.phone && (
          <SegmentedControl
            options={[
              { value: 'email', label: t('common.email') },
              { value: 'phone', label: t('common.phone') },
            ]}
            value={form.values.method}
            onChange={(method) =>
              form.resetForm({ values: { ...form.values, method, identifier: '' } })
            }
          />
        )}
        {form.values.method === 'email' ? (
          <TextField
            name="identifier"
            label={t('auth.emailAddress')}
            icon="mail-outline"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submitOnce}
          />
        ) : (
          <PhoneFields />
        )}
        {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
        <Button
          label={t(form.submitError ? 'common.tryAgain' : 'auth.sendCode')}
          isLoading={form.isSubmitting}
          onPress={form.submitOnce}
        />
      </BrandScreen>
    </FormikProvider>
  );
}
