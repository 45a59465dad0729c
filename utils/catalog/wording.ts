const NAMED = 3

/** "a, b and c". */
export const inSeries = (parts: string[]) =>
  [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ")

/** "the recipe “Soup”", or "5 recipes (“Soup”, “Stew”, “Tart”, …)". */
export function someOf(names: string[], noun: string) {
  const quoted = names.slice(0, NAMED).map((name) => `“${name}”`)
  if (names.length === 1) return `the ${noun} ${quoted[0]}`
  const more = names.length > NAMED ? ", …" : ""
  return `${names.length} ${noun}s (${quoted.join(", ")}${more})`
}
