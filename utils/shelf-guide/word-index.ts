import {
  SHELF_WORDS,
  WORD_ENDINGS,
  type WordGroup,
} from "@/constants/shelf-words"

/**
 * Makes list words and a query's stems meet without stemming the lists, which
 * would stall the first suggestion. Spaces and doubled consonants go too, so
 * "corn flake" is "cornflake" and "brocolli" is "broccoli".
 */
export const fold = (text: string) =>
  text
    .replaceAll("y", "i")
    .replaceAll("men", "man")
    .replaceAll("eaux", "eau")
    .replace(/(i|ch|ss|us)es?\b/g, "$1")
    .replace(/([cflmnprstz])\1/g, "$1")
    .replace(/s?[ \n]|s\b/g, "")

let index: Map<string, WordGroup> | undefined

function buildIndex() {
  const groups = new Map<string, WordGroup>()
  for (const group of SHELF_WORDS)
    for (const key of fold(group.words).split(",")) groups.set(key, group)
  return groups
}

/** The group that lists exactly these stems. */
export function groupOfPhrase(stems: string[]) {
  index ??= buildIndex()
  return index.get(fold(stems.join(" ")))
}

const endings = WORD_ENDINGS.map(fold)

/** The group of an unlisted compound, by its last part. */
export function groupOfCompound(stem: string) {
  const key = fold(stem)
  const ending = WORD_ENDINGS[endings.findIndex((end) => key.endsWith(end))]
  return ending ? groupOfPhrase([ending]) : undefined
}
