import { jsonrepair } from "jsonrepair"

export type JsonNode = Record<string, unknown>

export const isNode = (value: unknown): value is JsonNode =>
  typeof value === "object" && value !== null && !Array.isArray(value)

const isFilled = (value: unknown) =>
  Array.isArray(value) ? value.length > 0 : !!value

/** The first of these lower-case properties that is filled, however the site spells it. */
export function propertyOf(node: JsonNode, ...names: string[]) {
  const keys = Object.keys(node)
  return names
    .flatMap((name) => keys.filter((key) => key.toLowerCase() === name))
    .map((key) => node[key])
    .find(isFilled)
}

/** A type may be one of several, or be written as "https://schema.org/Recipe". */
export const hasType = (node: JsonNode, type: string) =>
  [propertyOf(node, "@type", "type")]
    .flat()
    .some(
      (name) =>
        typeof name === "string" &&
        name.trim().toLowerCase().split(/[/:]/).at(-1) === type
    )

/** Every object within a value, the outermost first. */
export function nodesIn(value: unknown) {
  const found = [value]
  for (const each of found) {
    if (typeof each !== "object" || each === null) continue
    for (const child of Object.values(each)) found.push(child)
  }
  return found.filter(isNode)
}

// The library slows with the square of the length.
const LONGEST_REPAIR = 30_000

function orNothing(json: () => string): unknown {
  try {
    return JSON.parse(json())
  } catch {
    return undefined
  }
}

/** Many sites write their JSON with a text template, which breaks it. */
export function parseJson(block: string) {
  const objects = block.slice(block.indexOf("{"), block.lastIndexOf("}") + 1)
  const mayRepair = objects.length <= LONGEST_REPAIR
  return (
    orNothing(() => block) ??
    (mayRepair && orNothing(() => jsonrepair(`[${objects}]`)))
  )
}
