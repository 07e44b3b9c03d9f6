/** Returns the properties of `values` that differ from `initialValues`, compared as JSON. */
export function getChangedValues<T extends object>(values: T, initialValues: T): Partial<T> {
  const changes: Partial<T> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]))
      changes[name] = values[name];
  }
  return changes;
}
