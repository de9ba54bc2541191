import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import type { ReactElement } from 'react';
import { SelectField } from '@/src/components/form/SelectField';
import { TextField } from '@/src/components/form/TextField';
import type { Form } from '@/src/components/form/useForm';
import { useTranslation } from '@/src/i18n';
import { useGetLocaleOptionsQuery } from '@/src/services/api/generated';
import type { IdentifierValues } from '../useIdentifierForm';

const UNNAMED_REGIONS = getCountries().map((code) => ({ code, name: code }));

function PhoneFields(): ReactElement {
  const { t, language } = useTranslation();
  const regions = useGetLocaleOptionsQuery({ language }).data?.regions ?? UNNAMED_REGIONS;
  const options = regions.flatMap(({ code, name }) =>
    isSupportedCountry(code)
      ? [{ value: code, label: `${name} (+${getCountryCallingCode(code)})` }]
      : [],
  );

  return (
    <>
      <SelectField
        name="regionCode"
        label={t('common.region')}
        icon="globe-outline"
        options={options}
      />
      <TextField
        name="identifier"
        label={t('auth.phoneNumber')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

export function IdentifierFields({ form }: { form: Form<IdentifierValues> }): ReactElement {
  const { t } = useTranslation();
  if (form.values.method === 'phone') return <PhoneFields />;

  return (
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
  );
}
