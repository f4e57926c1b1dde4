/** Maps each name to the keys that list it. The names of a key are separated by "|". */
export function indexNames<Key extends string>(namesByKey: Record<Key, string>): Map<string, Key[]> {
  const keysByName = new Map<string, Key[]>();
  for (const key of Object.keys(namesByKey) as Key[]) {
    for (const name of namesByKey[key].split('|')) keysByName.set(name, [...(keysByName.get(name) ?? []), key]);
  }
  return keysByName;
}
