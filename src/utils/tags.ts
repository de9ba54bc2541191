export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;

/** Adds the comma-separated tags of `input`. Returns null when the result would exceed a limit. */
export function addTags(tags: string[], input: string): string[] | null {
  const typedTags = input.split(/[,，]/).map((tag) => tag.trim().normalize('NFC'));
  const allTags = [...new Set([...tags, ...typedTags])].filter((tag) => tag !== '');
  const isValid =
    allTags.length <= MAX_TAG_COUNT && allTags.every((tag) => tag.length <= MAX_TAG_LENGTH);
  return isValid ? allTags : null;
}

/** The distinct names of `storedTags` and of the tags of `records`, in alphabetical order. */
export function mergeTags(storedTags: { name: string }[], records: { tags: string[] }[]): string[] {
  const tags = new Set([
    ...storedTags.map((tag) => tag.name),
    ...records.flatMap((record) => record.tags),
  ]);
  return [...tags].sort((first, second) => first.localeCompare(second));
}
