import { stripVTControlCharacters } from 'node:util';
import type { LocalizedText } from '../../language.js';

/** Control characters, zero-width spaces, direction marks and what an export drops. */
const INVISIBLE_CHARACTERS =
  /(?!\s)[\p{Cc}\p{Noncharacter_Code_Point}\u200b\u200e\u200f\u202a-\u202e\ufffd]/gu;

/** Returns one line of NFC text with single spaces, which PostgreSQL can store. */
export function cleanText(value: string | number): string {
  return stripVTControlCharacters(String(value))
    .toWellFormed()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Equal for names that differ in case, character width, or the shape of apostrophes and dashes. */
export function toNameKey(name: string): string {
  return cleanText(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, '-');
}

/** Equal for headers and choices that have the same letters and digits. */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Maps the keyword of each label and synonym to its value. */
export function indexKeywords<Value extends string>(
  labels: Record<Value, LocalizedText>,
  synonymsByValue: [value: Value, synonyms: string][],
): Map<string, Value> {
  return new Map(
    synonymsByValue.flatMap(([value, synonyms]) =>
      [labels[value].en, labels[value].zh, ...synonyms.split(',')]
        .filter((text) => text !== '')
        .map((text) => [toKeyword(text), value] as const),
    ),
  );
}
