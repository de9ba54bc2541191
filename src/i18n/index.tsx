import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { Language, OrgType } from '@/src/services/api/generated';
import { createFormatters, type Formatters } from './formatters';
import { createTranslator, type Translator } from './translator';

export type { Translate, TranslationKey } from './translator';
export type Localization = Translator & Formatters & { locale: string; decimalSeparator: string };
export type LanguagePreference = Language | 'system';

const LocalizationContext = createContext<Localization | null>(null);

interface LocalizationProviderProps {
  preference: LanguagePreference;
  orgType?: OrgType;
  children: ReactNode;
}

export function LocalizationProvider({
  preference,
  orgType,
  children,
}: LocalizationProviderProps): ReactElement {
  const [{ languageCode, languageTag, decimalSeparator }] = useLocales();
  const [calendar] = useCalendars();

  const localization = useMemo(() => {
    const systemLanguage = languageCode === 'zh' ? 'zh' : 'en';
    const language = preference === 'system' ? systemLanguage : preference;
    const translator = createTranslator(language, orgType);
    const locale = translator.language === languageCode ? languageTag : translator.language;
    return {
      ...translator,
      ...createFormatters(locale, calendar.uses24hourClock ?? true, translator.t),
      locale,
      decimalSeparator: decimalSeparator ?? '.',
    };
  }, [preference, orgType, languageCode, languageTag, decimalSeparator, calendar]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useTranslation(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
