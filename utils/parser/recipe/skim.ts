// A page has thousands of lines, so each gets only a glance until the recipe is found.
import { patternOf } from "@/constants/words"
import type { Catalog } from "@/types/catalog"
import { findProduct } from "@/utils/catalog/lookup"
import { foldLetters } from "@/utils/text/names"
import { opensUnit } from "../amount/unit-words"
import type { CopyLine } from "../copy/copy-line"
import { hasLetter } from "../tokens/letters"
import type { Keyed } from "../tokens/phrases"
import { WORDS } from "../tokens/vocabulary"

export type Sort =
  /** "Ingredients". */
  | "opening"
  | "method"
  /** "Notes", "Nutrition". */
  | "closing"
  /** It has a number and a unit. */
  | "measured"
  /** It opens with a number. */
  | "counted"
  /** Buttons, times, servings and nutrients. */
  | "figure"
  /** A sentence that opens with a cook's verb. */
  | "step"
  | "sentence"
  | "short"

export type SkimmedLine = CopyLine & { sort: Sort }

const NUMBER = "\\d¼-¾⅐-⅞０-９"
const LEADING_NUMBER = new RegExp(
  `^[^A-Za-z${NUMBER}$€£]{0,6}(?:[xX]\\] ?)?[${NUMBER}]`
)
const KEY = new RegExp(
  `[${NUMBER}]+|[a-zß-öø-\\u1fff\\u3041-\\ud7ff]+(?:'(?:[a-z]{1,2}\\b)?)?`,
  "g"
)
const NUMBERING = /^\d{1,3}[.)]\s/
// "5-minute meals", "4th of July", "3 May 2024".
const NO_COUNT = /^\d+(?:-\D|\+|th|st|nd|rd)|\b20\d\d\b/
// A chapter of a video.
const TIMESTAMP = /^\W?\d\d?:\d\d(?!.{0,20}\] .{1,40}: )|\d:\d\d\W?$/
const DATE = new RegExp(`\\b20(?!00)\\d\\d\\b| ${patternOf("ago")}$`)
const SENTENCE_END = /[.!?。…]["”)*]? ?\W{0,4}$|[a-z]{3}[.!?] [A-Z]/
const SHORTEST_SENTENCE = 70
const LONGEST_NAME = 160
const LONGEST_ROW = 400
const LONGEST_HEADING = 12
const FIRST_STEP_REACH = 15
const LONGEST_BUTTONS = 200
const GLANCE = 80

/** A text's folded words and numbers, without the work of `tokenise`. */
export const keysOf = (text: string): Keyed[] =>
  (foldLetters(text).match(KEY) ?? []).map((key) => ({ key }))

/** The same for a line's start, where buttons side by side are one word: "CustomaryMetric". */
export const buttonKeysOf = (text: string) =>
  keysOf(text.slice(0, LONGEST_BUTTONS).replace(/([a-z]|US)([A-Z])/g, "$1 $2"))

export const isNumber = (word?: Keyed) =>
  !!word && (word.key < "a" || !hasLetter(word.key))

export const isProse = ({ sort }: SkimmedLine) =>
  sort === "step" || sort === "sentence"

export const isAmount = ({ sort }: SkimmedLine) =>
  sort === "measured" || sort === "counted"

export const isDated = ({ source }: CopyLine) => DATE.test(source)

export const isPageHeading = ({ sort }: SkimmedLine) =>
  sort === "opening" || sort === "method" || sort === "closing"

/** Whether there is nothing but numbers and the words of buttons from here on. */
export function areControls(keys: Keyed[], start = 0) {
  for (let at = start; at < keys.length;) {
    at = isNumber(keys[at]) ? at + 1 : WORDS.controls.end(keys, at)
    if (!at) return false
  }
  return true
}

export function headingSort(keys: Keyed[], text: string): Sort | null {
  if (keys.length > LONGEST_HEADING || /[.,]$/.test(text)) return null
  const beforeBracket = () => keysOf(text.split("(")[0] ?? "").length
  const fills = (end: number) =>
    end > 0 && (areControls(keys, end) || beforeBracket() === end)
  const opening = WORDS.ingredientHeadings.end(keys, 0)
  if (fills(opening) || (opening && WORDS.headingOpeners.end(keys, opening)))
    return "opening"
  if (fills(WORDS.closingHeadings.end(keys, 0))) return "closing"
  // "Preparation 15 min" is a figure.
  return (fills(WORDS.methodHeadings.end(keys, 0)) &&
    !WORDS.times.isIn(keys)) ||
    WORDS.methodOpeners.end(keys, 0)
    ? "method"
    : null
}

/** "Protein 9 g" or "9 g protein". Salt and fat are nutrients only among others. */
function isNutrition(keys: Keyed[], followsOne: boolean) {
  const list = followsOne ? WORDS.anyNutrients : WORDS.nutrients
  const start = keys.findIndex((word) => !isNumber(word))
  if (start < 0) return false
  if (start === 0) return isNumber(keys[list.end(keys, 0)])
  const end = list.end(keys, start) || list.end(keys, start + 1)
  return (
    end === keys.length ||
    (end > 0 && isNumber(keys[end]) && WORDS.anyNutrients.isIn(keys.slice(end)))
  )
}

/** "Mix the eggs" or "2 Bake the pie", but not "stir fry vegetables". */
function isStep(keys: Keyed[], text: string) {
  const start = isNumber(keys[0]) ? 1 : 0
  const next = keys[start + 1]?.key
  if (
    !WORDS.cookingVerbs.has(keys[start]?.key) ||
    WORDS.of.has(next) ||
    WORDS.notSteps.end(keys, start)
  )
    return false
  if (start) return WORDS.articles.has(next)
  const signs = WORDS.verbsAlsoGoods.has(keys[0]?.key)
    ? WORDS.surelyInSteps
    : WORDS.inSteps
  return !areControls(keys) && (/°|\.$/.test(text) || signs.isIn(keys))
}

/** Whether a unit follows the line's first number, or its last. */
function hasMeasure(keys: Keyed[], isLeading: boolean, catalog: Catalog) {
  const at = isLeading
    ? keys.findIndex((word) => !isNumber(word))
    : keys.findLastIndex(isNumber) + 1
  const key = keys[at]?.key
  return at > 0 && !!key && key !== "mg" && opensUnit(key, catalog)
}

export function skim(lines: CopyLine[], catalog: Catalog): SkimmedLine[] {
  let followsNumber = false
  let followsNutrient = false
  let followsList = false

  function sortOf({ source, role }: CopyLine): Sort {
    const text = source.replace(NUMBERING, "")
    const isLeading = LEADING_NUMBER.test(text)
    const isCell = followsNumber
    const isLong =
      text.length > LONGEST_NAME ||
      (text.length >= SHORTEST_SENTENCE && SENTENCE_END.test(text))
    followsNumber = false
    if (text.length > LONGEST_ROW) return "sentence"
    const keys = keysOf(text.slice(0, GLANCE))
    const isNutrient = !isLong && isNutrition(keys, followsNutrient)
    // Calories alone may stand above a list that opens with sugar.
    followsNutrient = isNutrient && (followsList || !areControls(keys))
    if (isNutrient) return "figure"
    if (isLeading && hasMeasure(keys, true, catalog)) {
      followsList = true
      return "measured"
    }
    if (isStep(keys, text)) return "step"
    // A capital after the number opens a numbered step.
    if (isLong)
      return isLeading &&
        /^\W*[^ ]+ [a-z]/.test(text) &&
        !WORDS.times.isIn(keys)
        ? "counted"
        : "sentence"
    const heading = headingSort(keys, text)
    if (heading && !findProduct(catalog, text)) return heading
    if (keys.every(isNumber)) {
      followsNumber = isLeading
      return "short"
    }
    if (areControls(keys) || TIMESTAMP.test(text)) return "figure"
    if (
      isCell
        ? opensUnit(keys[0]?.key ?? "", catalog)
        : keys.length <= LONGEST_HEADING && hasMeasure(keys, false, catalog)
    )
      return "measured"
    const isCounted = isCell || (isLeading && !NO_COUNT.test(text))
    return isCounted && role !== "title" ? "counted" : "short"
  }

  return lines.map((line) => ({ ...line, sort: sortOf(line) }))
}

/** Whether a line heads a method, unlike "Method" in a menu. */
export const headsSteps = (lines: SkimmedLine[], at: number) =>
  lines[at]?.sort === "method" &&
  lines.slice(at, at + FIRST_STEP_REACH).some(isProse)
