/** A name as it is stored: one line, single spaces, nothing invisible. */
export const tidyName = (text: string) =>
  text
    .normalize("NFC")
    .replace(/[\u00ad\u200b\u2060]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()

/** Names are unique by this key: Äpfel is äpfel, but pâte is not pâté. */
export const nameKey = (text: string) => tidyName(text).toLowerCase()

/** Search also ignores accents. */
export const searchKey = (text: string) =>
  nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")

// One for the whole app, since Hermes is slow to make a collator.
const collator = new Intl.Collator(undefined, { numeric: true })

export const compareText = collator.compare

export const byName = (a: { name: string }, b: { name: string }) =>
  compareText(a.name, b.name)

/** "1 recipe", "2 recipes". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`
