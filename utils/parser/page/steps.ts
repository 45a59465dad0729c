import { METHOD_HEADINGS, STEP_WORDS } from "@/constants/words/step-words"
import { nameKey, tidyName } from "@/utils/text/names"
import { splitList } from "../tokens/phrases"

const STEP_WORD = `(?:${splitList(STEP_WORDS).join("|")})`
const MARKER = new RegExp(
  `^(?:(${STEP_WORD} ?\\d{1,2})(?: ?(?:of|/) ?\\d{1,2})?|\\(?(\\d{1,2})) ?[.:)]?$`,
  "i"
)
const NUMBERED = new RegExp(`^(?:${STEP_WORD} ?\\d|\\d{1,2}[.)] )`, "i")
const BULLET = /^(?:[•▢☐□◦▪·] ?|[-*–] )/

const isMethodHeading = (line: string) =>
  splitList(METHOD_HEADINGS).includes(nameKey(line).replace(/ ?:$/, ""))

/** Copied instructions, a step to a line. A number on its own line joins its step. */
export function readSteps(text: string) {
  const lines = text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => tidyName(line).replace(BULLET, ""))
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
  if (isMethodHeading(lines[0] ?? "")) lines.shift()
  const steps: string[] = []
  let label = ""
  for (const line of lines) {
    const marker = MARKER.exec(line)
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
