// Three keys compare names, each ignoring more than the one before:
// nameKey case, searchKey accents too, and stemKey number, spacing and spelling.

const UNTIDY = /[^ -~]|^ | $| {2}/

/** A name as it is stored: one line, single spaces, nothing invisible. */
export const tidyName = (text: string) =>
  !UNTIDY.test(text)
    ? text
    : text
        .normalize("NFC")
        .replace(/[\u00ad\u200b\u2060]/g, "")
        .replace(/[\s\0-\x1f\x7f-\x9f]+/g, " ")
        .trim()

/** Names are unique by this key, which is stored: Äpfel is äpfel, but pâte is not pâté. */
export const nameKey = (text: string) => tidyName(text).toLowerCase()

const PLAIN = /^[\0-~]*$/

/** Lower case, with no accents, ligatures or letters drawn in bold. Spacing stays. */
export const foldLetters = (text: string) =>
  PLAIN.test(text)
    ? text.toLowerCase()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f\u00ad®]/g, "")
        .replaceAll("’", "'")
        .replaceAll("œ", "oe")
        .replaceAll("æ", "ae")
        .replaceAll("ß", "ss")

/** For text as it is typed: "creme" finds crème, and "oeuf" œuf. */
export const searchKey = (text: string) => foldLetters(nameKey(text))

// Stems are not words: a singular and its plural both lose their ending. That
// takes a few patterns for a whole list, where a dictionary takes dozens a word.
const stemmed = (text: string) =>
  foldLetters(text.replace(/['’™\u00ad\u200b\u2060]/g, ""))
    .replaceAll("y", "i")
    .replace(/(ea|oa|al|kni)(?:ves|fes?)\b/g, "$1f")
    .replace(/(\B\wi|[cs]h|[su]s|[xo])es?\b/g, "$1")
    .replace(/([cflmnprstz])\1/g, "$1")
    .replace(/\Bs\b/g, "")
    .replace(/(\d)[ .,/]+(?=\d)/g, "$1_")

const BETWEEN_WORDS = /[^\0%\wÀ-\u1fff\u3041-\ud7ff]+/g

/** The words of a text, each in one form for any case, accent or number. */
export const stemsOf = (text: string) =>
  stemmed(text).split(BETWEEN_WORDS).filter(Boolean)

/** The `stemKey` of each text, far quicker than one by one. */
export const stemKeys = (texts: string[]) =>
  stemmed(texts.join("\0")).replace(BETWEEN_WORDS, "").split("\0")

/** For goods: "Cornflakes" is "corn flake", and "chillies" "chili". */
export const stemKey = (text: string) => stemsOf(text).join("")

// One for the whole app, since Hermes is slow to make a collator.
const collator = new Intl.Collator(undefined, { numeric: true })

export const compareText = collator.compare

export const byName = (a: { name: string }, b: { name: string }) =>
  compareText(a.name, b.name)

/** "1 recipe", "2 recipes". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`
