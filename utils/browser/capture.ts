// The rules of "Use as ingredients" and "Use as instructions".
import { LIMITS } from "@/constants/limits"
import type { CapturePart, OpenPage, RecognisedRecipe } from "@/types/browser"
import type { Copy, ParsedPaste } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import type { CapturedRecipe } from "@/types/review"
import { recipeNameOf } from "@/utils/parser/page/recipe-name"
import { countSteps } from "@/utils/parser/page/steps"
import { parseMethod, parsePaste } from "@/utils/parser/parse-paste"
import { fail, succeed } from "@/utils/result"
import { TOO_MANY_ROWS } from "@/utils/review/read-rows"
import { countOf } from "@/utils/text/names"
import { pageKey, readAddress } from "./address"

/** A copy that has been read as one part of a recipe. */
export type Clip = { part: CapturePart; paste: ParsedPaste }

const NOTHING: ParsedPaste = {
  name: "",
  servings: null,
  rows: [],
  skipped: [],
  steps: [],
}

/** The one place where a copy is parsed. It fails only past a limit. */
export function readClip(
  part: CapturePart,
  copy: Copy,
  catalog: Catalog
): Result<Clip> {
  if (part === "ingredients") {
    const paste = parsePaste(copy, catalog)
    return paste.ok ? succeed({ part, paste: paste.value }) : paste
  }
  const steps = parseMethod(copy, catalog)
  return steps.ok
    ? succeed({ part, paste: { ...NOTHING, steps: steps.value } })
    : steps
}

const linesOf = ({ part, paste }: Clip) =>
  part === "ingredients" ? paste.rows.map(({ source }) => source) : paste.steps

export const isEmptyClip = (clip: Clip) => linesOf(clip).length === 0

export const isSameClip = (a: Clip, b: Clip) =>
  linesOf(a).join("\n") === linesOf(b).join("\n")

export const describeClip = ({ part, paste }: Clip) =>
  part === "ingredients"
    ? countOf(paste.rows.length, "ingredient")
    : countOf(countSteps(paste.steps), "step")

/** Why this is not what the user meant to copy, if it is not. */
export function faultOf({ text }: Copy, clip: Clip) {
  const line = text.trim()
  if (
    !/\s/.test(line) &&
    readAddress(line).ok &&
    /^(?:https?:|www\.)|\.[a-z]{2,}(?:\/|$)/.test(line)
  )
    return `That is a web address. Open it in the address bar, then copy the ${clip.part} from the page.`
  return isEmptyClip(clip) ? `No ${clip.part} were found in that text.` : null
}

const blankCapture = (page: OpenPage | null): CapturedRecipe => ({
  ...NOTHING,
  name: page && !page.unseenMoves ? recipeNameOf(page) : "",
  sourceUrl: page?.url ?? null,
  hasOwnSteps: false,
})

/** The clip in place of that part. The source is the page of the ingredients. */
export function withClip(
  capture: CapturedRecipe | null,
  { part, paste }: Clip,
  page: OpenPage | null
): CapturedRecipe {
  const blank = blankCapture(page)
  const before = capture ?? blank
  if (part === "instructions")
    return { ...before, steps: paste.steps, hasOwnSteps: true }

  // A closer selection of one page keeps what the wider one gave. Any other copy may be another recipe.
  const isSamePage =
    !!page && pageKey(page.url) === pageKey(before.sourceUrl ?? "")
  const kept = isSamePage ? before : blank
  const found = paste.steps.length > 0 ? paste.steps : kept.steps
  return {
    ...paste,
    name: paste.name || kept.name,
    servings: paste.servings ?? kept.servings,
    steps: before.hasOwnSteps ? before.steps : found,
    hasOwnSteps: before.hasOwnSteps,
    sourceUrl: kept.sourceUrl,
  }
}

/** The clip after what the capture has of that part. */
export function withClipAppended(
  capture: CapturedRecipe,
  { part, paste }: Clip
): Result<CapturedRecipe> {
  const isMethod = part === "instructions"
  const rows = [...capture.rows, ...paste.rows]
  const steps =
    isMethod || !capture.hasOwnSteps
      ? [...capture.steps, ...paste.steps]
      : capture.steps
  if (rows.length > LIMITS.pasteRows) return fail(TOO_MANY_ROWS)
  if (steps.join("\n").length > LIMITS.pasteLength)
    return fail("Together, these instructions are too long.")
  const skipped = paste.skipped.map((line) => ({
    ...line,
    position: capture.rows.length + line.position,
  }))
  return succeed({
    name: capture.name || paste.name,
    servings: capture.servings ?? paste.servings,
    rows,
    skipped: [...capture.skipped, ...skipped],
    steps,
    hasOwnSteps: capture.hasOwnSteps || isMethod,
    sourceUrl: capture.sourceUrl,
  })
}

export const nameOfRecognised = (recipe: RecognisedRecipe, page: OpenPage) =>
  recipe.name.slice(0, LIMITS.nameLength) || recipeNameOf(page)

export function captureRecognised(
  recipe: RecognisedRecipe,
  page: OpenPage,
  catalog: Catalog
): Result<CapturedRecipe> {
  const paste = parsePaste({ text: recipe.ingredients.join("\n") }, catalog)
  if (!paste.ok) return paste
  return succeed({
    ...paste.value,
    name: nameOfRecognised(recipe, page),
    servings: recipe.servings ?? paste.value.servings,
    steps: recipe.instructions,
    hasOwnSteps: false,
    sourceUrl: page.url,
  })
}
