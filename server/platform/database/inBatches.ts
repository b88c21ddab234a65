/**
 * Answers the keys that are asked for in one turn of the event loop with one call of `lookUp`.
 * Nothing is kept: that call starts after each of them was asked for.
 */
export function inBatches<Key, Value>(
  lookUp: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let open: { keys: Key[]; found: Promise<Map<Key, Value>> } | undefined;

  return async (key) => {
    if (!open) {
      const keys: Key[] = [];
      const found = new Promise((resolve) => setImmediate(resolve)).then(() => {
        open = undefined;
        return lookUp(keys);
      });
      open = { keys, found };
    }
    open.keys.push(key);
    return (await open.found).get(key);
  };
}
