/** Returns the fields of `next` that differ from `previous`. Values are compared by identity. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in next) {
    if (next[key] !== previous[key]) changes[key] = next[key];
  }
  return changes;
}
