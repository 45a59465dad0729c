import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import type { Result } from "@/types/result"
import { draftOf, matchProduct } from "@/utils/parser/match/match-product"
import { parseGoods } from "@/utils/parser/parse-line"
import { succeed } from "@/utils/result"

export type TypedGood = ItemDraft & {
  /** As typed. */
  name: string
  /** Known products that the user may have meant instead. */
  alikeIds: string[]
}

function goodOf(row: ParsedRow, catalog: Catalog): TypedGood {
  const match = matchProduct(row.name, catalog, { ...row, isTyped: true })
  return {
    ...draftOf(row, match),
    name: row.name,
    alikeIds: match.suggestions.map(({ id }) => id),
  }
}

export function readTypedGoods(
  text: string,
  catalog: Catalog
): Result<TypedGood[]> {
  const rows = parseGoods(text, catalog)
  return rows.ok ? succeed(rows.value.map((row) => goodOf(row, catalog))) : rows
}
