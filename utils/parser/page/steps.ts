import { patternOf } from "@/constants/words"
import { tidyName } from "@/utils/text/names"
import { hasLetter } from "../tokens/letters"
import { foldWords } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"

const STEP_WORD = patternOf("stepWords")
const MARKER = new RegExp(
  `^(?:(${STEP_WORD} ?\\d{1,2})(?: ?(?:[a-z]{2,3}|/) ?\\d{1,2})?|\\(?(\\d{1,2})) ?[.:)]?$`,
  "i"
)
const NUMBERED = new RegExp(`^(?:${STEP_WORD} ?\\d|\\d{1,2}[.)] )`, "i")
const BULLET = /^(?:[•▢☐□◦▪·] ?|[-*–] )/

const STEP_NUMBER = new RegExp(
  `^(?:${STEP_WORD} ?|\\()?(\\d\\d?)(?:$|[.:)] ?\\D|[.:)]$)|^${STEP_WORD} ?(\\d\\d?)`,
  "i"
)
const GLUED_NUMBER = /^(\d\d?)\s?(?=[A-ZÀ-Þ][a-zß-ÿ]* \S+ \S+ )/

/** "Step 2" or "2.", with its text on the next line. */
export const isStepMarker = (line: string) => MARKER.test(line)

/** The number that a line has as a step, or 0. */
export function stepNumberOf(line: string) {
  const [, bare, labelled] =
    STEP_NUMBER.exec(line) ?? GLUED_NUMBER.exec(line) ?? []
  return Number(bare ?? labelled ?? 0)
}

const isMethodHeading = (line: string) =>
  WORDS.methodHeadings.has(foldWords(line.replace(/:$/, "")))

/** Copied instructions, a step to a line. A number on its own line joins its step. */
export function readSteps(text: string) {
  const lines = text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .flatMap((line) =>
      isStepMarker(line.split("\t", 1)[0] ?? "")
        ? line.replace("\t", "\n").split("\n")
        : line
    )
    .map((line) =>
      tidyName(line)
        .replace(BULLET, "")
        .replace(/^\d\d?(?=[A-Z][a-z])/, "$&. ")
    )
    .filter((line) => hasLetter(line) || /\d/.test(line))
  if (isMethodHeading(lines[0] ?? "")) lines.shift()
  const steps: string[] = []
  let label = ""
  for (const [at, line] of lines.entries()) {
    const marker = at + 1 < lines.length && MARKER.exec(line)
    if (marker) {
      label = marker[1] ? `${marker[1]}: ` : `${marker[2]}. `
    } else {
      steps.push(NUMBERED.test(line) ? line : label + line)
      label = ""
    }
  }
  return steps
}

/** Headings are no steps, and neither is a numbered step's second paragraph. */
export function countSteps(steps: string[]) {
  const numbered = steps.filter((step) => NUMBERED.test(step)).length
  if (numbered > 1) return numbered
  return steps.filter((step) => !step.endsWith(":")).length || steps.length
}
