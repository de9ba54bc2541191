import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { BrandScreen } from '@/app/components/BrandScreen';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { Notice } from '@/src/components/states/Notice';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useGetSignInMethodsQuery } from '@/src/services/api/generated';
import { IdentifierFields } from './components/IdentifierFields';
import { InviteNotice } from './components/InviteNotice';
import { ServerLink } from './components/ServerLink';
import { useIdentifierForm } from './useIdentifierForm';

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = useServices().session;
  const { data: methods } = useGetSignInMethodsQuery(undefined, { skip: !serverUrl });
  const form = useIdentifierForm('email', (identifier) =>
    navigation.navigate('SignInCode', { identifier }),
  );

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
        <IdentifierFields form={form} />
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
