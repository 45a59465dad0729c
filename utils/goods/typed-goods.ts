import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import type { Result } from "@/types/result"
import { acceptMatch, matchProduct } from "@/utils/parser/match/match-product"
import { parseGoods } from "@/utils/parser/parse-line"
import { succeed } from "@/utils/result"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"

export type TypedGood = ItemDraft & {
  /** As typed. */
  name: string
  /** Known products that the user may have meant instead. */
  alikeIds: string[]
}

function goodOf(row: ParsedRow, catalog: Catalog): TypedGood {
  const { name, quantity, unitId, size, note } = row
  const match = matchProduct(name, catalog, row)
  const alike = match.kind === "exact" ? [] : match.suggestions
  // Enter saves with no review, so a near spelling is offered and not taken.
  const isGuess = match.kind === "near"
  return {
    name,
    quantity,
    unitId,
    size,
    note,
    product: isGuess
      ? { kind: "new", name, categoryId: suggestCategory(name, catalog, row) }
      : acceptMatch(name, match),
    alikeIds: [...(isGuess ? [match.product] : []), ...alike].map(
      ({ id }) => id
    ),
  }
}

export function readTypedGoods(
  text: string,
  catalog: Catalog
): Result<TypedGood[]> {
  const rows = parseGoods(text, catalog)
  return rows.ok ? succeed(rows.value.map((row) => goodOf(row, catalog))) : rows
}
