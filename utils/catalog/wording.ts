const NAMED = 3

/** "a, b and c". */
export const inSeries = (parts: string[]) =>
  [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ")

/** "the recipe “Soup”", or "5 recipes (“Soup”, “Stew”, “Tart”, …)". */
export function someOf(rows: { name: string }[], noun: string) {
  const quoted = rows.slice(0, NAMED).map(({ name }) => `“${name}”`)
  if (rows.length === 1) return `the ${noun} ${quoted[0]}`
  const more = rows.length > NAMED ? ", …" : ""
  return `${rows.length} ${noun}s (${quoted.join(", ")}${more})`
}

/** "1 oz = 28.3495 g". */
export const asEquation = (name: string, factor: number, unitName: string) =>
  `1 ${name} = ${Number(factor.toPrecision(6))} ${unitName}`

/** For the screen, where all names begin alike. "iPhone cable" is left as it is. */
export const capitalised = (name: string) =>
  /^.[A-Z]/.test(name) ? name : name.charAt(0).toUpperCase() + name.slice(1)
