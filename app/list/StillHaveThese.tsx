import { setAllInStock } from "@/api/trip/line-service"
import { findCoveredLastTime } from "@/api/trip/list-service"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { useCatalog } from "@/hooks/useCatalog"
import { useQuery } from "@/hooks/useQuery"
import { reportWithUndo } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { productName } from "@/utils/catalog/lookup"
import { describeQuantity } from "@/utils/list/describe-line"
import { toBuy } from "@/utils/list/line"
import { countOf } from "@/utils/text/names"

/** Offers, in one tap, the products that were all at home last time. */
export function StillHaveThese() {
  const catalog = useCatalog()
  const { result } = useQuery(findCoveredLastTime, [])
  const covered = result?.ok ? result.value : undefined
  const lines = useTrip((trip) =>
    [...trip.lines.values()].filter(
      (line) =>
        covered?.has(line.productId) &&
        line.status === "open" &&
        line.stockQty === 0
    )
  )
  if (lines.length === 0) return null

  const ids = lines.map((line) => line.id)
  const items = lines.map((line) =>
    `${describeQuantity(line, toBuy(line), catalog.units)} ${productName(catalog, line.productId)}`.trim()
  )
  async function takeAll() {
    await reportWithUndo(
      setAllInStock(ids, true),
      `${countOf(ids.length, "line")} at home`,
      () => setAllInStock(ids, false)
    )
  }
  return (
    <Notice
      text={`You had enough of these last time. This plan needs ${items.join(", ")}.`}
    >
      <Button kind="plain" label="Still have these" shields onPress={takeAll} />
    </Notice>
  )
}
