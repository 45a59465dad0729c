const MOST_TEXTS = 20_000

/** Works out each text's result once. A kitchen's vocabulary is small. */
export function remembering<T extends object | string>(
  workOut: (text: string) => T
) {
  const results = new Map<string, T>()
  return (text: string) => {
    let result = results.get(text)
    if (result === undefined) {
      if (results.size >= MOST_TEXTS) results.clear()
      results.set(text, (result = workOut(text)))
    }
    return result
  }
}

/** The same for an object that never changes, for as long as it lives. */
export function rememberingFor<Key extends object, T>(
  workOut: (key: Key) => T
) {
  const results = new WeakMap<Key, T>()
  return (key: Key) => {
    if (!results.has(key)) results.set(key, workOut(key))
    return results.get(key) as T
  }
}
