import { LIMITS } from "@/constants/limits"
import type { ParsedRow } from "@/types/capture"
import type { Catalog } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import type { Result } from "@/types/result"
import { acceptMatch, matchProduct } from "@/utils/parser/match/match-product"
import { checkTypedLine, parseLine } from "@/utils/parser/parse-line"
import { fail, succeed } from "@/utils/result"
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

const isRecognised = ({ product, quantity }: TypedGood) =>
  quantity !== null || product.kind === "known" || product.categoryId !== null

/** "milk, 6 eggs, bread" is three goods, but "onions, sliced" is one. */
function splitAtGoods(text: string, catalog: Catalog) {
  const startsGood = (part: string) =>
    !/^\s*(for|to|or|if|not|no|with|without|like)\b/i.test(part) &&
    parseLine(part, catalog).some((row) => isRecognised(goodOf(row, catalog)))
  return text.split(/[;\n]/).flatMap((line) =>
    line.split(/,(?!\d)(?![^(]*\))/).reduce<string[]>((parts, part) => {
      const head =
        parts.length === 0 || startsGood(part) ? undefined : parts.pop()
      return [...parts, head === undefined ? part : `${head},${part}`]
    }, [])
  )
}

const MAX_LENGTH = 10 * LIMITS.nameLength

export function readTypedGoods(
  text: string,
  catalog: Catalog
): Result<TypedGood[]> {
  if (text.length > MAX_LENGTH)
    return fail(`Type at most ${MAX_LENGTH} characters at a time.`)
  const goods: TypedGood[] = []
  for (const part of splitAtGoods(text, catalog).filter((one) => one.trim())) {
    const rows = parseLine(part, catalog)
    const problem = checkTypedLine(part, catalog)
    if (problem || rows.length === 0)
      return fail(problem ?? "Add what to buy, such as 2 l milk.")
    goods.push(...rows.map((row) => goodOf(row, catalog)))
  }
  return succeed(goods)
}
