import { MAX_NAME_LENGTH } from '../../http/schemas.js';

export const MAX_SHORT_TERM_LENGTH = 2;
const CHUNK_STRIDE = 1000;
/** The longest search text, so that every match lies within one chunk. */
const CHUNK_OVERLAP = MAX_NAME_LENGTH;

export function splitIntoChunks(text: string): string[] {
  const characters = Array.from(text);
  const chunks: string[] = [];
  for (let start = 0; start < characters.length; start += CHUNK_STRIDE) {
    chunks.push(characters.slice(start, start + CHUNK_STRIDE + CHUNK_OVERLAP).join(''));
  }
  return chunks;
}

/** Returns the distinct substrings of one or two characters. */
export function listShortTerms(chunks: string[]): string[] {
  const terms = new Set<string>();
  for (const chunk of chunks) {
    let previousCharacter = '';
    for (const character of chunk) {
      terms.add(character).add(previousCharacter + character);
      previousCharacter = character;
    }
  }
  return [...terms];
}
