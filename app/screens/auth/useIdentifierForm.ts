import { getLocales } from 'expo-localization';
import { object, string } from 'yup';
import { useForm, type Form } from '@/src/components/form/useForm';
import { useTranslation } from '@/src/i18n';
import { useSendSignInCodeMutation } from '@/src/services/api/generated';
import { toE164 } from '@/src/utils/phoneNumbers';

export interface IdentifierValues {
  method: 'email' | 'phone';
  identifier: string;
  regionCode: string;
}

/** A form that takes an email address or a phone number and sends a code to it. */
export function useIdentifierForm(
  initialMethod: IdentifierValues['method'],
  onCodeSent: (identifier: string) => void,
): Form<IdentifierValues> {
  const { t, language } = useTranslation();
  const [sendSignInCode] = useSendSignInCodeMutation();

  return useForm({
    initialValues: {
      method: initialMethod,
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
      onCodeSent(identifier);
    },
  });
}
