import { memo } from "react"
import { Band } from "@/components/Band"
import type { GoodEntry } from "@/types/plan"
import type { Usual } from "@/utils/goods/usuals"
import { PlanRow } from "./PlanRow"
import { Usuals } from "./Usuals"

// Enough to see each typed good arrive. The Plan has them all.
const LATEST_GOODS = 20

type Props = { usuals: Usual[]; lately: Usual[]; planned: GoodEntry[] }

/** What the Product Picker shows above the products while nothing is typed. */
export const PickerHead = memo(function PickerHead(props: Props) {
  const { usuals, lately, planned } = props
  const listed = new Set([...usuals, ...lately].map(({ id }) => id))
  const added = planned
    .filter((good) => !good.isOneOff && !listed.has(good.productId))
    .slice(0, LATEST_GOODS)
  return (
    <>
      <Usuals title="Usuals" usuals={usuals} planned={planned} />
      <Usuals title="Recent extras" usuals={lately} planned={planned} />
      {added.length > 0 && <Band title="Latest on the plan" />}
      {added.map((good) => (
        <PlanRow key={good.id} item={good} />
      ))}
    </>
  )
})
