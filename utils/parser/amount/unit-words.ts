import { STARTER_UNIT_SYNONYMS } from "@/constants/starter-unit-synonyms"
import { STARTER_UNITS } from "@/constants/starter-units"
import { entriesOf, splitList } from "@/constants/words"
import { PACK_UNITS } from "@/constants/words/unit-kinds"
import type { Catalog } from "@/types/catalog"
import { isBoughtWhole, traitsOf } from "@/utils/amounts/units"
import { rowsOf } from "@/utils/catalog/lookup"
import { rememberingFor } from "@/utils/text/remember"
import { addPhrase, findPhrase, type PhraseTable } from "../tokens/phrases"
import { isSlip } from "../tokens/slips"
import { foldWords, tokenise, type Token } from "../tokens/tokens"

/** A value in the written word times `factor` is the value in the unit. */
type Worth = { unitId: string; factor: number }

type UnitWord = Worth & {
  isPlural: boolean
  /** Of a pack that the user has made a synonym, such as a can of 400 g. */
  worth?: Worth
}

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

/** The words of starter packs that the catalog no longer has, with their ids. */
const formerPacks = (units: Catalog["units"]) =>
  new Map(
    STARTER_UNITS.filter(
      ({ name }) => PACK_UNITS.has(name) && !units.byId.has(name)
    ).flatMap(({ name }) =>
      [name, ...(STARTER_UNIT_SYNONYMS[name] ?? [])].map((text) => [text, name])
    )
  )

function buildTable(
  known: Catalog["units"],
  synonyms: Catalog["unitSynonyms"]
) {
  const table: PhraseTable<UnitWord> = new Map()
  const units = rowsOf(known)
  const packs = formerPacks(known)
  const words = [
    ...units.map(({ id, name }) => ({ text: name, unitId: id, factor: 1 })),
    ...rowsOf(synonyms),
    // Recipes go on saying "cup", whatever the user now calls it.
    ...units
      .filter(({ id, name }) => id !== name && traitsOf(id))
      .map(({ id }) => ({ text: id, unitId: id, factor: 1 })),
    ...entriesOf("measures").flatMap(([list, [factor, unitId]]) =>
      splitList(list).map((text) => ({ text, unitId, factor }))
    ),
  ]
    .filter(({ unitId }) => known.byId.has(unitId))
    .map(({ text, unitId, factor }) => {
      const phrase = asPhrase(text)
      // It is still read as a pack, so that a stated weight can win over its worth.
      const packId = !PACK_UNITS.has(unitId) && packs.get(text)
      const word = packId
        ? {
            unitId: packId,
            factor: 1,
            isPlural: false,
            worth: { unitId, factor },
          }
        : { unitId, factor, isPlural: false }
      addPhrase(table, phrase, word)
      return { phrase, plural: { ...word, isPlural: true } }
    })
  // Plurals come last, so that none hides a word of the catalog.
  for (const { phrase, plural } of words)
    for (const form of pluralsOf(phrase)) addPhrase(table, form, plural)
  return table
}

const tables = rememberingFor((units: Catalog["units"]) =>
  rememberingFor((synonyms: Catalog["unitSynonyms"]) =>
    buildTable(units, synonyms)
  )
)

const tableOf = ({ units, unitSynonyms }: Catalog) =>
  tables(units)(unitSynonyms)

/** T and t mean whatever the catalog now makes of tbsp and tsp. */
function spoonLetter(token: Token | undefined, catalog: Catalog) {
  if (token?.key !== "t") return undefined
  return tableOf(catalog).get(token.text.startsWith("T") ? "tbsp" : "tsp")
}

// A shorter word, or a pack's, is too often a letter away from another: "packaged".
const LONG_WORD = /^[a-z]{8,}$/

const longMeasuresOf = rememberingFor((table: PhraseTable<UnitWord>) =>
  [...table].filter(
    ([key, word]) => word && LONG_WORD.test(key) && !isBoughtWhole(word.unitId)
  )
)

/** "Tablespon" would otherwise become part of the product's name. */
const misspeltMeasure = (token: Token | undefined, catalog: Catalog) =>
  token &&
  longMeasuresOf(tableOf(catalog)).find(([key]) => isSlip(token.key, key))?.[1]

/** The catalog's unit or unit synonym that starts at a token. */
export function readUnit(
  tokens: Token[],
  start: number,
  catalog: Catalog
): (UnitWord & { end: number }) | null {
  const found = findPhrase(tableOf(catalog), tokens, start)
  if (found) return { ...found.value, end: found.end }
  const token = tokens[start]
  const word = spoonLetter(token, catalog) ?? misspeltMeasure(token, catalog)
  return word ? { ...word, end: start + 1 } : null
}

/** Whether a folded word is a unit, or opens one. */
export const opensUnit = (key: string, catalog: Catalog) =>
  key === "t" || tableOf(catalog).has(key)

/** Whether the whole text is a unit. */
export function isUnitWord(text: string, catalog: Catalog) {
  const tokens = tokenise(text)
  return readUnit(tokens, 0, catalog)?.end === tokens.length
}
