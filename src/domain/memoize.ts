/** Caches every result of `compute`. For functions with a small set of possible keys. */
export function memoizeByKey<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const cache = new Map<Key, { result: Result }>();
  return (key) => {
    let entry = cache.get(key);
    if (!entry) {
      entry = { result: compute(key) };
      cache.set(key, entry);
    }
    return entry.result;
  };
}

/** Caches the result of `compute` for its latest argument, compared by identity. */
export function memoizeLatest<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  let latest: { key: Key; result: Result } | undefined;
  return (key) => {
    if (!latest || latest.key !== key) latest = { key, result: compute(key) };
    return latest.result;
  };
}
