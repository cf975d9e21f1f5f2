export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

/** An export repeats few distinct texts many times, and Hermes has no JIT to hide the cost. */
export function memoize<Value>(computeValue: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return text => getOrCreate(cache, text, computeValue);
}
