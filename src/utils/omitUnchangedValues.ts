/** Returns the entries of `values` that are not identical to those of `initialValues`. */
export function omitUnchangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== initialValues[key]) changes[key] = values[key];
  }
  return changes;
}
