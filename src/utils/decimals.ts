/** Parses a non-negative number with at most 2 decimals after a point or comma. Otherwise NaN. */
export function parseDecimal(text = ''): number {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+|\d*\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function isDecimalInRange(text: string | undefined, min: number, max: number): boolean {
  const value = parseDecimal(text);
  return value >= min && value <= max;
}
