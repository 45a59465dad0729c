import { useMemo } from "react"
import { useDebounce } from "use-debounce"
import { loadSearchData } from "@/api/recipes/recipe-service"
import { useCatalog } from "@/hooks/useCatalog"
import { useQuery } from "@/hooks/useQuery"
import {
  filterByIngredients,
  indexIngredients,
  suggestProducts,
} from "@/utils/search/ingredient-search"
import { filterByName } from "@/utils/text/search"

export type SearchMode = "name" | "ingredient"

// The first letter searches at once; only a quick run of letters waits.
const PAUSE_MS = 60

/** The recipes that match what is typed, and products to complete it with. */
export function useRecipeSearch(mode: SearchMode, typed: string) {
  const query = useQuery(loadSearchData, [
    "recipes",
    "ingredients",
    "cookbooks",
  ])
  const data = query.result?.ok ? query.result.value : undefined
  const catalog = useCatalog()
  const [text] = useDebounce(typed, PAUSE_MS, { leading: true })

  const index = useMemo(
    () => data && mode === "ingredient" && indexIngredients(catalog, data.uses),
    [data, mode, catalog]
  )
  const results = useMemo(() => {
    const recipes = data?.recipes ?? []
    return index
      ? {
          found: filterByIngredients(recipes, text, index),
          suggestions: suggestProducts(text, index),
        }
      : { found: filterByName(recipes, text), suggestions: [] }
  }, [data, index, text])
  return { query, ...results }
}
