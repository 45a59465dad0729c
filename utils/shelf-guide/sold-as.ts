import type { SoldAs } from "@/constants/shelf-words"
import { searchKey } from "@/utils/text/names"

export type ShelfHints = {
  quantity?: number | null
  unitId: string | null
  note: string
}

// "Fresh" comes last, since "fresh ground coriander" is ground.
const CUES: [SoldAs, RegExp][] = [
  ["frozen", /\bfrozen\b/],
  [
    "tinned",
    /\b(?:cans?|canned|tins?|tinned|jars?|jarred|pickled|preserved)\b/,
  ],
  ["dried", /\b(?:dried|dry|dehydrated|candied)\b/],
  ["ground", /\b(?:ground|powder|powdered|granulated)\b/],
  ["fresh", /\b(?:fresh|sprigs?|bunch|bunches)\b/],
]

// Cue words that say nothing of how a food is sold.
const ALTERNATIVE =
  /\b(?:or|if|not|never|for|you can|can (?:be|also|use|substitute))\b[^,;()]*/g
const COOKING_STEP =
  /\b(?:and|then|pat|patted|spun|squeezed|well) (?:dried|dry|ground|frozen)\b/g

const PACKED_IN =
  /\b(?:in (?:\w+ ){0,3}(?:oil|brine|syrup|juice|sauce|vinegar)|in spring water|(?:oil|water)[ -]packed)\b/

const BY_UNIT = new Map<string | null, SoldAs>([
  ["can", "tinned"],
  ["jar", "tinned"],
  ["bunch", "fresh"],
  ["sprig", "fresh"],
  ["handful", "fresh"],
])

function cuesIn(text: string) {
  const plain = searchKey(text)
    .replace(ALTERNATIVE, "")
    .replace(COOKING_STEP, "")
  return CUES.filter(([, cue]) => cue.test(plain)).map(([soldAs]) => soldAs)
}

/** The states that the name itself gives, surest first. */
export const soldAsByName = (name: string): SoldAs[] =>
  PACKED_IN.test(searchKey(name)) ? [...cuesIn(name), "tinned"] : cuesIn(name)

/** The states that the unit and the note give, surest first. */
export function soldAsByHints(
  name: string,
  { quantity, unitId, note }: ShelfHints
): SoldAs[] {
  // "1 tsp thyme" means the jar, while "1 tsp thyme leaves, chopped" does not.
  const isOneWord = !/\s/.test(name.trim())
  if (isOneWord && !note && (unitId === "tsp" || unitId === "pinch"))
    return ["spoonful"]
  // "1 pepper" is the vegetable.
  const isCounted = isOneWord && quantity && !unitId
  const byUnit = isCounted ? "counted" : BY_UNIT.get(unitId)
  return byUnit ? [byUnit, ...cuesIn(note)] : cuesIn(note)
}
