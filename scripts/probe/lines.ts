import { getCatalog } from "@/api/catalog/catalog-state"
import { unwrap } from "@/api/common/actions"
import { getRemainingShelves } from "@/api/trip/list-service"
import { addGoodsToPlan } from "@/api/trip/plan-entries"
import { getTrip } from "@/api/trip/trip-state"
import type { Result } from "@/types/result"
import { productName } from "@/utils/catalog/lookup"
import { readTypedGoods } from "@/utils/goods/typed-goods"
import { describeLine, titleOf } from "@/utils/list/describe-line"
import { amountOf, toBuy } from "@/utils/list/line"
import { matchProduct } from "@/utils/parser/match/match-product"

export function productId(name: string) {
  const match = matchProduct(name, getCatalog())
  if (match.kind === "unknown") throw new Error(`No product is called ${name}`)
  return match.product.id
}

export const typeGoods = async (text: string) =>
  unwrap(await addGoodsToPlan(unwrap(readTypedGoods(text, getCatalog()))))

export async function onLinesOf(
  name: string,
  act: (lineId: string) => Promise<Result<unknown>>
) {
  for (const line of getTrip().lines.values()) {
    if (line.productId === productId(name)) unwrap(await act(line.id))
  }
}

/** What is still to buy, in the List's order. */
export function linesToBuy() {
  const catalog = getCatalog()
  const { open, unavailable } = getRemainingShelves()
  return [...open, ...unavailable].flatMap((shelf) =>
    shelf.lines.map((line) => {
      const product = productName(catalog, line.productId)
      const { amount, details } = describeLine(line, catalog.units)
      return {
        category: shelf.category.name,
        product,
        quantity: amountOf(line, toBuy(line)).quantity,
        unit: catalog.units.byId.get(line.unitId ?? "")?.name ?? null,
        shown: [titleOf(line, product), amount, details]
          .filter(Boolean)
          .join(", "),
      }
    })
  )
}
