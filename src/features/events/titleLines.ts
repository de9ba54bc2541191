/** Chinese and Japanese text may break between any two characters. */
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

interface TitleSegment {
  text: string;
  lineCount: number;
}

/**
 * Splits `title` for a column narrower than a long word, which native wrapping would break apart.
 * Each word gets a line of its own, where it is truncated, and the last line takes the remainder.
 */
export function splitTitle(title: string, maxLineCount: number): TitleSegment[] {
  if (UNSPACED_SCRIPT_PATTERN.test(title)) return [{ text: title, lineCount: maxLineCount }];

  const words = title.split(/\s+/);
  const lastIndex = maxLineCount - 1;
  return [...words.slice(0, lastIndex), words.slice(lastIndex).join(' ')]
    .filter(Boolean)
    .map((text) => ({ text, lineCount: 1 }));
}
