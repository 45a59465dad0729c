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
