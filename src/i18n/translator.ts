import { I18n, type TranslateOptions } from 'i18n-js';
import { en } from '@/locales/en';
import { zh } from '@/locales/zh';
import { toApiError } from '@/src/services/api/apiError';
import type { Language, OrgType } from '@/src/services/api/generated';

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  language: Language;
  t: Translate;
  /** Looks the error's code up under `errors` in every namespace, then falls back on its status. */
  describeError: (error: unknown) => string;
}

const STATUS_KEYS: Record<number, TranslationKey> = {
  400: 'common.errors.validation_failed',
  403: 'common.errors.not_allowed',
  404: 'common.errors.not_found',
  409: 'common.errors.conflict',
  413: 'common.errors.body_too_large',
};

/** In a family org, the text at `family.<key>` replaces the one at `<key>`. */
export function createTranslator(language: Language, orgType?: OrgType): Translator {
  const i18n = new I18n({ en, zh }, { locale: language });
  i18n.pluralization.register('zh', () => ['other']);
  // The default makes one pass per value, which would expand placeholders inside users' text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name] ?? ''));

  function translateKey(key: string, values?: TranslateOptions): string {
    const familyKey = `family.${key}`;
    const isReplaced = orgType === 'family' && i18n.get(familyKey) !== undefined;
    return i18n.t(isReplaced ? familyKey : key, values);
  }

  function describeError(error: unknown): string {
    const { code, status, params, retryAfterSeconds = 60 } = toApiError(error);
    const codeKey = Object.keys(en)
      .map((namespace) => `${namespace}.errors.${code}`)
      .find((key) => i18n.get(key) !== undefined);
    const key = codeKey ?? STATUS_KEYS[status] ?? 'common.errors.unknown';
    return translateKey(key, { minutes: Math.ceil(retryAfterSeconds / 60), ...params });
  }

  return { language, t: translateKey, describeError };
}
