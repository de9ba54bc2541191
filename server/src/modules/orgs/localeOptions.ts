import { getCountries } from 'libphonenumber-js';
import type { Language } from '../../language.js';
import type { LocaleOptions } from './schemas.js';

function nameCodes(
  codes: string[],
  type: 'currency' | 'region',
  language: Language,
): LocaleOptions['regions'] {
  const displayNames = new Intl.DisplayNames(language, { type });
  const collator = new Intl.Collator(language);
  return codes
    .map((code) => ({ code, name: displayNames.of(code) ?? code }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Served to the app because Hermes has neither `Intl.DisplayNames` nor `Intl.supportedValuesOf`. */
export function getLocaleOptions(language: Language): LocaleOptions {
  return {
    timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')],
    currencies: nameCodes(Intl.supportedValuesOf('currency'), 'currency', language),
    regions: nameCodes(getCountries(), 'region', language),
  };
}
