import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context.js';

const LEADING_CHARACTER_COUNT = 20;
const TRAILING_CHARACTER_COUNT = 100;
const ELLIPSIS = '…';
/** Characters that fold to themselves, unless a combining mark follows. */
const FOLDED_RUN_PATTERN = /[a-z0-9]+(?!\p{M})/gu;

export const excerptSchema = z
  .array(z.object({ text: z.string(), isMatch: z.boolean() }))
  .meta({ id: 'Excerpt', description: 'Consecutive segments of plain text around a match.' });
export type Excerpt = z.infer<typeof excerptSchema>;

/** Maps a character to its `normalize_search_text` form, which may have another length. */
type FoldingTable = Map<string, string>;

interface CharacterRange {
  start: number;
  end: number;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps combining marks with their base character. */
function splitCharacters(text: string): string[] {
  return collapseWhitespace(text).match(/.\p{M}*/gu) ?? [];
}

/** PostgreSQL folds the characters, so that a highlight agrees with `matchesSearchText`. */
async function loadFoldingTable({ db }: ServerContext, texts: string[]): Promise<FoldingTable> {
  const unfoldedText = texts.join(' ').replace(FOLDED_RUN_PATTERN, '');
  const characters = [...new Set(splitCharacters(unfoldedText))];
  const { rows } = await sql<{ original: string; folded: string }>`
    select original, normalize_search_text(original) as folded
    from unnest(${characters}::text[]) as original
  `.execute(db);
  return new Map(rows.map(({ original, folded }) => [original, folded]));
}

function foldCharacters(characters: string[], table: FoldingTable): string[] {
  return characters.map((character) => table.get(character) ?? character);
}

function findMatch(foldedCharacters: string[], foldedQuery: string): CharacterRange | null {
  const startOffset = foldedCharacters.join('').indexOf(foldedQuery);
  if (startOffset < 0 || foldedQuery === '') return null;

  let start = 0;
  let offset = 0;
  for (const [index, folded] of foldedCharacters.entries()) {
    offset += folded.length;
    if (offset <= startOffset) start = index + 1;
    if (offset >= startOffset + foldedQuery.length) return { start, end: index + 1 };
  }
  return null;
}

/** Starts at a word where the script separates words with spaces. */
function findExcerptStart(characters: string[], matchStart: number): number {
  const earliestIndex = matchStart - LEADING_CHARACTER_COUNT;
  if (earliestIndex <= 0) return 0;

  const spaceIndex = characters.indexOf(' ', earliestIndex - 1);
  return spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : earliestIndex;
}

function cutExcerpt(characters: string[], match: CharacterRange): Excerpt {
  const start = findExcerptStart(characters, match.start);
  const end = match.end + TRAILING_CHARACTER_COUNT;
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < characters.length ? ELLIPSIS : '';
  return [
    { text: prefix + characters.slice(start, match.start).join(''), isMatch: false },
    { text: characters.slice(match.start, match.end).join(''), isMatch: true },
    { text: characters.slice(match.end, end).join('') + suffix, isMatch: false },
  ].filter((segment) => segment.text !== '');
}

/**
 * Takes one query, and returns a function that cuts any of `texts` around its first match of
 * `searchText`. The excerpt of a text without a match is its beginning.
 */
export async function createExcerptBuilder(
  context: ServerContext,
  searchText: string,
  texts: string[],
): Promise<(text: string) => Excerpt> {
  const table = await loadFoldingTable(context, [searchText, ...texts]);
  const foldedQuery = foldCharacters(splitCharacters(searchText), table).join('');

  return (text) => {
    const characters = splitCharacters(text);
    const match = findMatch(foldCharacters(characters, table), foldedQuery);
    return cutExcerpt(characters, match ?? { start: 0, end: 0 });
  };
}
