import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { SelectField } from '@/src/components/form/SelectField';
import type { Option } from '@/src/components/SegmentedControl';
import { useTranslation } from '@/src/i18n';
import { useGetLocaleOptionsQuery, type Org } from '@/src/services/api/generated';

/** The phone may report a value that the list lacks, such as another name of the same time zone. */
function includeValue(options: Option<string>[] = [], value: string): Option<string>[] {
  return options.some((option) => option.value === value)
    ? options
    : [{ value, label: value }, ...options];
}

/** Edits the form values `timeZone`, `currencyCode` and `regionCode`. */
export function LocaleFields(): ReactElement {
  const { t, language } = useTranslation();
  const { values } = useFormikContext<Pick<Org, 'timeZone' | 'currencyCode' | 'regionCode'>>();
  const { data } = useGetLocaleOptionsQuery({ language });
  const timeZones = data?.timeZones.map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
  const currencies = data?.currencies.map(({ code, name }) => ({
    value: code,
    label: `${name} (${code})`,
  }));
  const regions = data?.regions.map(({ code, name }) => ({ value: code, label: name }));

  return (
    <>
      <SelectField
        name="timeZone"
        label={t('orgs.timeZone')}
        icon="time-outline"
        options={includeValue(timeZones, values.timeZone)}
      />
      <SelectField
        name="currencyCode"
        label={t('orgs.currency')}
        hint={t('orgs.currencyHint')}
        icon="cash-outline"
        options={includeValue(currencies, values.currencyCode)}
      />
      <SelectField
        name="regionCode"
        label={t('common.region')}
        hint={t('orgs.regionHint')}
        icon="globe-outline"
        options={includeValue(regions, values.regionCode)}
      />
    </>
  );
}
