import type { RecipeSource } from "@/types/recipe"
import { readAddress } from "@/utils/browser/address"
import { NO_SOURCE } from "@/utils/validation/source"

/**
 * The source of a captured recipe. Review has no field to mend an address in,
 * so one that can't be stored loses its password and query, or is left out.
 */
export function sourceOfPage(url: string | null): RecipeSource {
  if (!url) return NO_SOURCE
  const bare = url.replace(/[?#].*/, "").replace(/\/\/[^/]*@/, "//")
  const sourceUrl = [url, bare].find((one) => readAddress(one).ok) ?? null
  return { ...NO_SOURCE, sourceType: "web", sourceUrl }
}
