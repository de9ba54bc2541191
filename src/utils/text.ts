export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function containsSearchText(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

/** The first letters of the first and last word: "MC" for "Maya Chen", "陈" for "陈美华". */
export function getInitials(name: string): string {
  const letters = name
    .replace(/[()[\]"“”]/g, '')
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}
