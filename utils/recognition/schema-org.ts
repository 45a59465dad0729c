// Reads https://schema.org/Recipe in the shapes that sites really give it.
import { LIMITS } from "@/constants/limits"
import type { PageParser } from "@/types/browser"
import { servingsIn } from "@/utils/parser/recipe/servings"
import { readSteps } from "@/utils/parser/page/steps"
import { tidyName } from "@/utils/text/names"
import { textOfHtml } from "./html-text"
import {
  hasType,
  isNode,
  nodesIn,
  parseJson,
  propertyOf,
  type JsonNode,
} from "./json-nodes"

/** A value's texts, from any nesting of lists. `read` opens the objects among them. */
function textsOf(value: unknown, read: (node: JsonNode) => unknown): string[] {
  if (typeof value === "string") return [textOfHtml(value)]
  if (typeof value === "number") return [String(value)]
  if (Array.isArray(value)) return value.flatMap((each) => textsOf(each, read))
  return isNode(value) ? textsOf(read(value), read) : []
}

const plainTextOf = (value: unknown) =>
  tidyName(textsOf(value, (node) => node["@value"])[0] ?? "")

/** An ingredient or a yield may come as a list, as text, or as amount, unit and name. */
const readMeasured = (node: JsonNode) =>
  propertyOf(node, "itemlistelement", "item", "text", "@value") ??
  [
    propertyOf(node, "value", "amount", "quantity"),
    propertyOf(node, "unittext", "unit"),
    propertyOf(node, "name"),
  ]
    .map(plainTextOf)
    .join(" ")

// Within one of several ingredients, an indented line is the template's layout.
const INDENTED_LINE = /\n[ \t]{2}/g
const NEXT_AMOUNT = /(?<=\D)[,;] ?(?=[\d¼-¾⅓-⅞])/

function ingredientsOf(recipe: JsonNode) {
  const texts = textsOf(
    propertyOf(recipe, "recipeingredient", "recipeingredients", "ingredients"),
    readMeasured
  )
  const lines = texts
    .flatMap((text) =>
      (texts.length > 1 ? text.replace(INDENTED_LINE, " ") : text).split(
        /[\r\n]/
      )
    )
    .map(tidyName)
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
  return lines.length === 1
    ? lines.flatMap((line) => line.split(NEXT_AMOUNT))
    : lines
}

function readStep(node: JsonNode) {
  const steps = propertyOf(node, "itemlistelement", "item")
  if (!steps) return propertyOf(node, "text", "description", "name", "@value")
  const heading = hasType(node, "howtosection") && plainTextOf(node.name)
  return [heading && heading.replace(/:?$/, ":"), steps]
}

// A site that strips its own tags leaves "…until soft.Add the…".
const GLUED_STEPS = /(?<=[\p{Ll})][.!])(?=\p{Lu}\p{Ll})/gu

function instructionsOf(recipe: JsonNode) {
  const texts = textsOf(propertyOf(recipe, "recipeinstructions"), readStep)
  const text = texts.join("\n")
  return readSteps(texts.length > 1 ? text : text.replace(GLUED_STEPS, "\n"))
}

const BARE_COUNT = /^\d+(?: ?(?:[-–]|to) ?\d+)?$/

/** "1 loaf" and "24 cookies" are no servings, and a bare 1 is a site's default. */
function servingsOf(recipe: JsonNode) {
  const yields = textsOf(
    propertyOf(recipe, "recipeyield", "yield"),
    readMeasured
  )
    .map((text) => tidyName(text.slice(0, LIMITS.nameLength)))
    .filter(Boolean)
  const stated = yields.map(servingsIn).find(Boolean)
  if (stated) return stated
  const count = parseInt(yields[0] ?? "", 10)
  const isBare = yields.every((text) => BARE_COUNT.test(text))
  return isBare && count > 1 && count <= LIMITS.maxServings ? count : null
}

// Some templates escape the whole block, quotes and all.
const unescaped = (block: string) =>
  block.includes('"') ? block : textOfHtml(block)

const MOST_BLOCKS = 5

/** The first recipe that has ingredients: others on a page are ratings or side dishes. */
export const parseSchemaOrg: PageParser = (blocks) => {
  const likely = blocks
    .filter((block) => /ingredient/i.test(block))
    .slice(0, MOST_BLOCKS)
  for (const node of nodesIn(likely.map(unescaped).map(parseJson))) {
    const ingredients = hasType(node, "recipe") ? ingredientsOf(node) : []
    if (!ingredients.length) continue
    return {
      name: plainTextOf(propertyOf(node, "name", "headline")),
      servings: servingsOf(node),
      ingredients,
      instructions: instructionsOf(node),
    }
  }
  return null
}
