import { z } from 'zod';

export const languageSchema = z.enum(['en', 'zh']).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z
  .object({ en: z.string(), zh: z.string() })
  .meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Wraps user-written text, which is the same in every language. */
export function toLocalizedText(text: string): LocalizedText {
  return { en: text, zh: text };
}
