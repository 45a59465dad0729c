// Says which good a row stands for, since its unit and note may tell more than its name.
import {
  CUES,
  NO_STATEMENT,
  STATE_BY_UNIT,
  STATE_WORDS,
  WASHING,
} from "@/constants/goods/words"
import type { RowFacts } from "@/types/goods"
import { stemKey } from "@/utils/text/names"
import { languageOf } from "./guide-index"
import { identifyCounted, identifyName, type Identity } from "./identify-name"
import { kindNoted, textBefore } from "./noted-kind"
import { identifyPart, withCookingAsStep } from "./parts"
import {
  hasWordOf,
  isIn,
  listWith,
  remarksOf,
  stateOf,
  stateWordOf,
  wordFor,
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

/** The state that a remark ends on, "from a jar", unless it is a choice or a step. */
function stateWordIn(remarks: string[]) {
  const washing = remarks.findIndex((remark) => hasWordOf(WASHING, remark))
  return remarks
    .slice(0, washing < 0 ? undefined : washing + 1)
    .filter((remark) => !hasWordOf(NO_STATEMENT, remark))
    .flatMap((remark) => wordsOf(remark).slice(-1))
    .map(({ key, text }) =>
      stateOf(key) ? text : STATE_BY_UNIT[listWith(CUES, key) ?? ""]
    )
    .find(Boolean)
}

/** The guide's "piece" is a bare count: one chicken, but not one piece of it. */
const unitOf = ({ quantity, unitId }: RowFacts) =>
  unitId === "piece" ? "" : (unitId ?? (quantity ? "piece" : ""))

/** A foreign word for a pack, before the name: "1 boîte de tomates". */
function packAbroad(name: string, row: RowFacts) {
  const word = stateWordOf(textBefore(name, row))
  return word &&
    stateOf(word.key) === "tinned" &&
    !isIn(STATE_WORDS.en.tinned, word.key)
    ? word.text
    : undefined
}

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

/** "Canned tomatoes", or in a foreign name's own language "Tomaten (Dose)". */
function withCue(name: string, cue: string) {
  const { good } = identifyName(name)
  const state = stateOf(stemKey(cue))
  if (state && !isIn(STATE_WORDS.en[state], stemKey(cue)))
    return `${name} (${cue})`
  const language = good && languageOf(name, good)
  return state && language
    ? `${name} (${wordFor(state, language)})`
    : `${cue.toLowerCase()} ${name}`
}

const withoutRemarks = (note: string, taken: string[]) =>
  taken.length
    ? note
        .split(", ")
        .filter((remark) => !taken.includes(remark.toLowerCase()))
        .join(", ")
    : note

/** Pages write "Red Onion", which would stand out on the list. German keeps its capitals. */
function withoutTitleCase({ name, good, kind }: Identity) {
  const known = good ?? kind
  const isTitle = known && / [A-Z][a-z]+$/.test(name)
  return isTitle && !("names" in known && languageOf(name, known) === "de")
    ? name.replace(/[ -][A-Z](?=[a-z])/g, (start) => start.toLowerCase())
    : name
}

export function identifyRow(name: string, row: RowFacts): RowIdentity {
  const remarks = remarksOf(row.note?.slice(0, NOTE_START) ?? "")
  const taken: string[] = []
  let text = name
  for (const remark of remarks) {
    if (hasWordOf(NO_STATEMENT, remark)) break
    const kind = kindNoted(text, remark, row)
    if (kind) taken.push(remark.toLowerCase())
    text = kind ?? text
  }

  const stated = stateWordOf(text)
  const cue = stated
    ? undefined
    : (packAbroad(name, row) ?? cueOf(text, remarks, row))
  if (cue && leadsElsewhere(cue, text)) {
    taken.push(cue.toLowerCase())
    text = withCue(text, cue)
  }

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
