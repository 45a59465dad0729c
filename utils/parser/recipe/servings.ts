import { LIMITS } from "@/constants/limits"
import type { CopyLine } from "../copy/copy-line"
import { hasLetter } from "../tokens/letters"
import type { Keyed } from "../tokens/phrases"
import { WORDS } from "../tokens/vocabulary"
import { areControls, isNumber, keysOf } from "./skim"

const MOST_WORDS = 60
const GLANCE = 200
const REACH = 40

/** The count of "4", or of "4 to 6", which never leaves a family short, and the index after it. */
function countAt(keys: Keyed[], at: number) {
  const value = Number(keys[at]?.key)
  const next = WORDS.ranges.end(keys, at + 1) || at + 1
  const isRange = Number(keys[next]?.key) > value
  return value >= LIMITS.minServings && value <= LIMITS.maxServings
    ? { value, end: isRange ? next + 1 : at + 1 }
    : null
}

const wordsOf = (text: string) =>
  keysOf(text.slice(0, GLANCE).replace(/([a-z])([A-Z])/g, "$1 $2")).slice(
    0,
    MOST_WORDS
  )

/** The number in "Serves 4" or "für 4 Portionen", but not calories or a scale. */
export function servingsIn(text: string) {
  const keys = wordsOf(text)
  for (const at of keys.keys()) {
    const count = countAt(keys, at)
    if (!count) continue
    const isLabelled =
      WORDS.servings.has(keys[at - 1]?.key) &&
      !WORDS.per.has(keys[at - 2]?.key) &&
      !WORDS.notServings.has(keys[count.end]?.key)
    if (
      isLabelled ||
      (WORDS.servings.has(keys[count.end]?.key) &&
        (!at ||
          !isNumber(keys[count.end + 1]) ||
          WORDS.yields.has(keys[at - 1]?.key)))
    )
      return count.value
  }
  return null
}

/** The number in "Makes 12", but not in "Makes 1 loaf" or "Makes 2 cups". */
function piecesIn(text: string) {
  const keys = wordsOf(text)
  const label = keys.findIndex(({ key }) => WORDS.makes.has(key))
  const count =
    label < 0 ? null : countAt(keys, WORDS.about.skip(keys, label + 1))
  return count &&
    count.value > 1 &&
    !WORDS.notServings.has(keys[count.end]?.key)
    ? count.value
    : null
}

export const tellsServings = ({ source }: CopyLine) =>
  !source.endsWith(".") && WORDS.yields.isIn(wordsOf(source))

const isBareCount = (line?: CopyLine) =>
  /^\W{0,3}\d\d?\b[^.:]{0,12}$/.test(line?.source ?? "")

/** The servings that stand nearest to a line, above it rather than below. */
export function findServings(lines: CopyLine[], near: number) {
  const places = Array.from({ length: 3 * REACH }, (_, step) =>
    step <= REACH ? near - step : near + step - REACH
  )
  const texts = places.flatMap((at) => {
    const line = lines[at]
    if (
      !line ||
      !(line.source.length < REACH
        ? WORDS.yields.isIn(wordsOf(line.source))
        : tellsServings(line))
    )
      return []
    const [before, after] = [lines[at - 1], lines[at + 1]]
    // A label may have its number on a line of its own.
    if (
      /\d/.test(line.source) ||
      !areControls(wordsOf(line.source)) ||
      WORDS.headingOpeners.end(wordsOf(line.source), 0)
    )
      return line.source
    const leadsLabel =
      isBareCount(before) &&
      !hasLetter(before?.source ?? "") &&
      !line.source.endsWith(":")
    return isBareCount(after) && !(leadsLabel && hasLetter(after?.source ?? ""))
      ? `${line.source} ${after?.source}`
      : leadsLabel
        ? `${before?.source} ${line.source}`
        : []
  })
  return (
    texts.map(servingsIn).find(Boolean) ??
    texts.map(piecesIn).find(Boolean) ??
    null
  )
}
