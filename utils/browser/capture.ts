// The rules of "Use as ingredients" and "Use as instructions".
import { LIMITS } from "@/constants/limits"
import type { CapturePart, OpenPage, RecognisedRecipe } from "@/types/browser"
import type { CapturedRecipe } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import { recipeNameOf } from "@/utils/parser/page/recipe-name"
import { countSteps, readSteps } from "@/utils/parser/page/steps"
import { parsePaste } from "@/utils/parser/parse-paste"
import { fail, succeed } from "@/utils/result"
import { countOf, tidyName } from "@/utils/text/names"
import { readAddress } from "./address"

/** Text that has been read as one part of a recipe. */
export type Clip = {
  part: CapturePart
  text: string
  /** Its ingredients or steps. */
  count: number
  servings: number | null
}

const TOO_LONG = `That is too much text. Copy at most ${LIMITS.pasteLength.toLocaleString("en")} characters.`

export const capturedText = (
  capture: CapturedRecipe | null,
  part: CapturePart
) => capture?.[`${part}Text`] ?? ""

export const describeClip = ({ part, count }: Pick<Clip, "part" | "count">) =>
  countOf(count, part === "ingredients" ? "ingredient" : "step")

/** Fails only past a limit. */
export function readClip(
  part: CapturePart,
  text: string,
  catalog: Catalog
): Result<Clip> {
  if (part === "ingredients") {
    const paste = parsePaste({ text }, catalog)
    if (!paste.ok) return paste
    const { rows, servings } = paste.value
    return succeed({ part, text, count: rows.length, servings })
  }
  if (text.length > LIMITS.pasteLength) return fail(TOO_LONG)
  const steps = readSteps(text)
  return succeed({
    part,
    text: steps.join("\n"),
    count: countSteps(steps),
    servings: null,
  })
}

/** Why this is not what the user meant to copy, if it is not. */
export function faultOf({ part, text, count }: Clip) {
  const line = text.trim()
  if (
    !/\s/.test(line) &&
    /^(?:https?:|www\.)|\.[a-z]{2,}(?:\/|$)/.test(line) &&
    readAddress(line).ok
  )
    return `That is a web address. Open it in the address bar, then copy the ${part} from the page.`
  return count ? null : `No ${part} were found in that text.`
}

export const isSameText = (a: string, b: string) => tidyName(a) === tidyName(b)

/** A heading copied with one text can hide the other's rows, unless each opens a list. */
export function appendClip(first: Clip, second: Clip, catalog: Catalog) {
  const joinUnder = (heading: string) =>
    readClip(
      first.part,
      `${heading}${first.text}\n\n${heading}${second.text}`,
      catalog
    )
  const joined = joinUnder("")
  const hidesRows =
    first.part === "ingredients" &&
    joined.ok &&
    joined.value.count < first.count + second.count
  return hidesRows ? joinUnder("Ingredients\n") : joined
}

const originOf = (page: OpenPage | null) => ({
  name: page && !page.unseenMoves ? recipeNameOf(page) : "",
  sourceUrl: page?.url ?? null,
})

/** The name and source are those of the page that the ingredients began on. */
export function withClip(
  capture: CapturedRecipe | null,
  { part, text, servings }: Clip,
  page: OpenPage | null,
  isAppended: boolean
): CapturedRecipe {
  const before = capture ?? {
    ...originOf(page),
    servings: null,
    ingredientsText: "",
    instructionsText: "",
  }
  if (part === "instructions") return { ...before, instructionsText: text }
  return {
    ...before,
    ...(page && !isAppended && originOf(page)),
    ingredientsText: text,
    servings,
  }
}

export const captureOf = (
  recipe: RecognisedRecipe,
  page: OpenPage
): CapturedRecipe => ({
  name: recipe.name.slice(0, LIMITS.nameLength) || recipeNameOf(page),
  servings: recipe.servings,
  ingredientsText: recipe.ingredients.join("\n"),
  instructionsText: recipe.instructions.join("\n"),
  sourceUrl: page.url,
})
