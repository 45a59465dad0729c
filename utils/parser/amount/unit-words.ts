import type { Catalog } from "@/types/catalog"
import { rowsOf } from "@/utils/catalog/lookup"
import { addPhrase, findPhrase, type PhraseTable } from "../tokens/phrases"
import { foldWords, tokenise, type Token } from "../tokens/tokens"

/** A value in the written word times `factor` is the value in the unit. */
type UnitWord = { unitId: string; factor: number; isPlural: boolean }

type Built = { units: Catalog["units"]; table: PhraseTable<UnitWord> }
const tables = new WeakMap<Catalog["unitSynonyms"], Built>()

// A name such as "m2" is several tokens, so it is listed as they will come.
const asPhrase = (text: string) =>
  /^[a-zA-ZÀ-ž ]+$/.test(text)
    ? foldWords(text)
    : tokenise(text)
        .map((token) => token.key)
        .join(" ")

// French puts the ending on the first word: "cuillères à soupe".
const pluralsOf = (phrase: string) =>
  phrase.length < 2
    ? []
    : [
        /(?:ch|sh|s|x|dad)$/.test(phrase) ? `${phrase}es` : `${phrase}s`,
        phrase.replace(/y$/, "ies").replace(/f$/, "ves"),
        phrase.replace(" ", "s "),
      ]

function buildTable({ units, unitSynonyms }: Catalog) {
  const table: PhraseTable<UnitWord> = new Map()
  const words = [
    ...rowsOf(units).map(({ id, name }) => ({
      text: name,
      unitId: id,
      factor: 1,
    })),
    ...rowsOf(unitSynonyms).filter(({ unitId }) => units.byId.has(unitId)),
  ].map(({ text, unitId, factor }) => {
    const phrase = asPhrase(text)
    addPhrase(table, phrase, { unitId, factor, isPlural: false })
    return { phrase, plural: { unitId, factor, isPlural: true } }
  })
  // Plurals come last, so that none hides a word of the catalog.
  for (const { phrase, plural } of words)
    for (const form of pluralsOf(phrase)) addPhrase(table, form, plural)
  return table
}

function tableOf(catalog: Catalog) {
  let built = tables.get(catalog.unitSynonyms)
  if (built?.units !== catalog.units) {
    built = { units: catalog.units, table: buildTable(catalog) }
    tables.set(catalog.unitSynonyms, built)
  }
  return built.table
}

/** T and t mean whatever the catalog now makes of tbsp and tsp. */
function spoonLetter(token: Token | undefined, catalog: Catalog) {
  if (token?.key !== "t") return undefined
  const name = token.text.startsWith("T") ? "tbsp" : "tsp"
  return catalog.units.byId.has(name)
    ? { unitId: name, factor: 1, isPlural: false }
    : tableOf(catalog).get(name)
}

/** The catalog's unit or unit synonym that starts at a token. */
export function readUnit(
  tokens: Token[],
  start: number,
  catalog: Catalog
): (UnitWord & { end: number }) | null {
  const found = findPhrase(tableOf(catalog), tokens, start)
  if (found) return { ...found.value, end: found.end }
  const spoon = spoonLetter(tokens[start], catalog)
  return spoon ? { ...spoon, end: start + 1 } : null
}

/** Whether the whole text is a unit. */
export function isUnitWord(text: string, catalog: Catalog) {
  const tokens = tokenise(text)
  return readUnit(tokens, 0, catalog)?.end === tokens.length
}
