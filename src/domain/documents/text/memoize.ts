/**
 * Caches `compute` by its argument. A statement repeats its dates, amounts and labels on many
 * lines. Create one cache per document, so that no text outlives the parse.
 */
export function memoize<Key, Value extends object | string | null>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}
