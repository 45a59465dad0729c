// Says which good a row stands for, since its unit and note may tell more than its name.
import {
  COOKING_STEPS,
  CUES,
  SPECIAL_KINDS,
  STATE_BY_UNIT,
} from "@/constants/goods/words"
import { listOf } from "@/constants/words"
import type { RowFacts } from "@/types/goods"
import { stemKey } from "@/utils/text/names"
import { identifyCounted, identifyName, type Identity } from "./identify-name"
import { identifyPart, withCookingAsStep } from "./parts"
import {
  isIn,
  keyOfWords,
  listWith,
  remarksOf,
  stateOf,
  wordsOf,
} from "./words"

export type RowIdentity = Identity & {
  /** The name with the words that the row adds to it. */
  text: string
  /** The note without those words. */
  note: string
  /** The word for the state that the unit or the note gives, even a usual one. */
  cue?: string
}

// What tells one good from another is short, and comes early in a note.
const NOTE_START = 120
const MOST_KIND_WORDS = 2
const PREPARATIONS = listOf("preparations")
const NO_STATEMENT =
  /\b(?:or|and|then|if|not|never|for|you|I|we|such|like|pat\w*|spun|squeezed|well)\b/i
const WASHED = /\b(?:wash|rins|clean|scrubb|drain)ed\b/i

/** Whether a remark makes another good of a name: "sugar, brown". */
function isKindOf(name: string, remark: string, source = "") {
  const words = wordsOf(remark)
  const key = keyOfWords(words)
  if (words.length > MOST_KIND_WORDS || words.some((w) => stateOf(w.key)))
    return false
  const other = identifyName(`${remark} ${name}`)
  if (other.key === identifyName(name).key) return false
  if (!other.good) return isIn(SPECIAL_KINDS, key)
  // "Chopped tomatoes" come in a can, and "tomatoes, chopped" do not.
  const isStep = isIn(PREPARATIONS, key) || isIn(COOKING_STEPS, key)
  return !isStep || stemKey(source).includes(key + stemKey(name))
}

/** The state that a remark ends on, "from a jar", unless it is a choice or a step. */
function stateWordIn(remarks: string[]) {
  const washing = remarks.findIndex((remark) => WASHED.test(remark))
  return remarks
    .slice(0, washing < 0 ? undefined : washing + 1)
    .filter((remark) => !NO_STATEMENT.test(remark))
    .flatMap((remark) => wordsOf(remark).slice(-1))
    .map(({ key, text }) =>
      stateOf(key)
        ? text.toLowerCase()
        : STATE_BY_UNIT[listWith(CUES, key) ?? ""]
    )
    .find(Boolean)
}

/** The guide's "piece" is a bare count: one chicken, but not one piece of it. */
const unitOf = ({ quantity, unitId }: RowFacts) =>
  unitId === "piece" ? "" : (unitId ?? (quantity ? "piece" : ""))

function cueOf(name: string, remarks: string[], row: RowFacts) {
  const implied = identifyName(name).good?.implied ?? {}
  const pack = [unitOf(row), row.size?.unitId, row.size?.inUnitId].find(
    (unit) => unit && STATE_BY_UNIT[unit]
  )
  const cues = wordsOf(`${name} ${remarks.join(" ")} ${unitOf(row)}`)
    .map(({ key }) => listWith(CUES, key) ?? "")
    .filter((cue) => !STATE_BY_UNIT[cue])
  return (
    stateWordIn(remarks) ??
    (pack ? (implied[pack] ?? STATE_BY_UNIT[pack]) : undefined) ??
    [...cues, unitOf(row)].map((cue) => implied[cue]).find(Boolean)
  )
}

/** Whether a word that the name lacks sends the shopper to another place. */
function leadsElsewhere(word: string, name: string) {
  const plain = identifyName(name)
  const other = identifyName(`${word} ${name}`)
  if (other.key === plain.key) return false
  if (other.good && !other.state) return true
  const state = stateOf(stemKey(word))
  return !!state && !!(plain.good ?? plain.kind)?.when?.[state]
}

const withoutRemarks = (note: string, taken: string[]) =>
  taken.length
    ? note
        .split(", ")
        .filter((remark) => !taken.includes(remark.toLowerCase()))
        .join(", ")
    : note

/** Pages write "Red Onion", which would stand out on the list. German keeps its capitals. */
function withoutTitleCase({ name, good }: Identity) {
  const isTitle = / [A-Z][a-z]+$/.test(name)
  const isGerman = good?.abroad?.de?.includes(name.split(" ").at(-1) ?? "")
  return good && isTitle && !isGerman
    ? name.replace(/[ -][A-Z](?=[a-z])/g, (start) => start.toLowerCase())
    : name
}

export function identifyRow(name: string, row: RowFacts): RowIdentity {
  const remarks = remarksOf(row.note?.slice(0, NOTE_START) ?? "")
  const taken: string[] = []
  let text = name
  const take = (word: string) => {
    taken.push(word.toLowerCase())
    text = `${word.toLowerCase()} ${text}`
  }
  for (const remark of remarks) {
    if (NO_STATEMENT.test(remark)) break
    if (isKindOf(text, remark, row.source)) take(remark)
  }

  const stated = wordsOf(text).find(({ key }) => stateOf(key))
  const cue = stated ? undefined : cueOf(text, remarks, row)
  if (cue && leadsElsewhere(cue, text)) take(cue)

  const isWhole = row.isTyped || row.unitId === "bottle"
  const found =
    (isWhole ? null : identifyPart(text, remarks)) ??
    (unitOf(row) === "piece" ? identifyCounted : identifyName)(text)
  // Without its "fresh", a saved teaspoon of thyme would later be read as dried.
  const unsaid = found.good?.implied?.[unitOf(row)]
  const reminder =
    unsaid && leadsElsewhere(unsaid, found.name) ? (stated?.text ?? cue) : ""
  return {
    ...found,
    name: row.isTyped ? found.name : withoutTitleCase(found),
    remarks: reminder ? [...found.remarks, reminder] : found.remarks,
    text,
    note: withCookingAsStep(withoutRemarks(row.note ?? "", taken), name, row),
    cue,
  }
}
