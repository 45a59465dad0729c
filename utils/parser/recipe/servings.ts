import { LIMITS } from "@/constants/limits"
import type { CopyLine } from "../copy/copy-line"
import { hasLetter } from "../tokens/letters"
import type { Keyed } from "../tokens/phrases"
import { WORDS } from "../tokens/vocabulary"
import {
  areControls,
  buttonKeysOf,
  isAmount,
  isNumber,
  type SkimmedLine,
} from "./skim"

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

/** The number in "Serves 4" or "für 4 Portionen", but not calories or a scale. */
export function servingsIn(text: string) {
  const keys = buttonKeysOf(text)
  for (const at of keys.keys()) {
    const count = countAt(keys, at)
    if (!count) continue
    const isLabelled =
      WORDS.servings.has(
        keys[WORDS.about.has(keys[at - 1]?.key) ? at - 2 : at - 1]?.key
      ) &&
      !WORDS.per.has(keys[at - 2]?.key) &&
      !WORDS.notServings.has(keys[count.end]?.key)
    // In "prep 10 serves 4" the word belongs to the next number.
    const isFollowed =
      WORDS.servings.has(keys[count.end]?.key) &&
      (!at ||
        !isNumber(keys[count.end + 1]) ||
        WORDS.yields.has(keys[at - 1]?.key))
    if (isLabelled || isFollowed) return count.value
  }
  return null
}

/** The number in "Makes 12", but not in "Makes 1 loaf" or "Makes 2 cups". */
function piecesIn(text: string) {
  const keys = buttonKeysOf(text)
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
  !source.endsWith(".") && WORDS.yields.isIn(buttonKeysOf(source))

const SHORT_COUNT = /^\W{0,3}\d\d?\b[^.:]{0,12}$/

/** A line that tells of servings, with its number if that has a line of its own. */
function servingsText(lines: SkimmedLine[], at: number) {
  const [before = "", source = "", after = ""] = [-1, 0, 1].map(
    (step) => lines[at + step]?.source
  )
  const keys = buttonKeysOf(source)
  if (!WORDS.yields.isIn(keys) || WORDS.closingHeadings.end(keys, 0)) return []
  if (
    /\d/.test(source) ||
    !areControls(keys) ||
    WORDS.headingOpeners.end(keys, 0)
  )
    return source
  const followsCount =
    SHORT_COUNT.test(before) && !hasLetter(before) && !source.endsWith(":")
  const cell = lines[at + 2]
  const startsRow =
    hasLetter(after) || (cell && isAmount(cell) && !/^\d/.test(cell.source))
  if (SHORT_COUNT.test(after) && !(followsCount && startsRow))
    return `${source} ${after}`
  return followsCount ? `${before} ${source}` : []
}

/** The servings nearest above a list or, failing that, before the notes below it. */
export function findServings(lines: SkimmedLine[], first: number) {
  const places: number[] = []
  for (let at = first; at >= Math.max(first - REACH, 0); at--) places.push(at)
  for (
    let at = first + 1;
    at < Math.min(first + 2 * REACH, lines.length);
    at++
  ) {
    if (
      lines[at]?.sort === "closing" ||
      WORDS.endings.end(
        buttonKeysOf(lines[at]?.source.slice(0, REACH) ?? ""),
        0
      )
    )
      break
    places.push(at)
  }
  // What a sentence says of servings may be about something else.
  const texts = places
    .filter((at) => !/^.{60,}[.!]$/.test(lines[at]?.source ?? ""))
    .flatMap((at) => servingsText(lines, at))
  return (
    texts.map(servingsIn).find(Boolean) ??
    texts.map(piecesIn).find(Boolean) ??
    null
  )
}
