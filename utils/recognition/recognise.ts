import { LIMITS } from "@/constants/limits"
import type { PageParser } from "@/types/browser"
import type { Site } from "@/types/site"
import { hostOf } from "@/utils/browser/address"
import { parseSchemaOrg } from "./schema-org"

/** By a site's `parserKey`. */
export const PAGE_PARSERS: Record<string, PageParser> = {
  "schema-org": parseSchemaOrg,
}

/** The site that this address is on, or on a subdomain of. */
export function siteAt(url: string, sites: readonly Site[]) {
  const host = `.${hostOf(url)}`
  return sites.find((site) => host.endsWith(`.${site.host}`))
}

const fits = (lines: string[]) => lines.join("\n").length <= LIMITS.pasteLength

/** Null if the parser fails in any way, or finds more than a paste may hold. */
export function recognise(parserKey: string, blocks: string[]) {
  try {
    const recipe = PAGE_PARSERS[parserKey]?.(blocks)
    if (!recipe?.ingredients.length) return null
    const { ingredients, instructions } = recipe
    return ingredients.length <= LIMITS.pasteRows &&
      fits(ingredients) &&
      fits(instructions)
      ? recipe
      : null
  } catch {
    return null
  }
}
