import { memo, useState } from "react"
import { setAllInStock } from "@/api/trip/line-service"
import { CheckMark } from "@/components/CheckMark"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { useProductName, useUnits } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import { useLine } from "@/hooks/useTrip"
import { describeStock, titleOf } from "@/utils/list/describe-line"
import { hasAmount, isCoveredByStock, isStillToBuy } from "@/utils/list/line"
import { openStockMenu } from "../list/line-actions"
import { StockStepper } from "./StockStepper"

export const StockRow = memo(function StockRow({ id }: { id: string }) {
  const line = useLine(id)
  const units = useUnits()
  const name = useProductName(line?.productId ?? "")
  const [isOpen, setIsOpen] = useState(false)
  if (!line) return null

  const hasAll = isCoveredByStock(line)
  const { amount, details } = describeStock(line, units)
  const options = (
    <IconButton
      icon="more-vert"
      label={`Options for ${name}`}
      onPress={() => openStockMenu(line, name)}
    />
  )
  const unfold = (
    <IconButton
      icon={isOpen ? "expand-less" : "expand-more"}
      label={`Have some ${name}`}
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
    />
  )
  return (
    <>
      <Row
        role="checkbox"
        aria-checked={hasAll}
        aria-label={[`Have all ${name}`, amount, details]
          .filter(Boolean)
          .join(", ")}
        title={titleOf(line, name)}
        value={amount}
        subtitle={details}
        subtitleLines={2}
        tone={isStillToBuy(line) ? "text" : "muted"}
        isStruck={line.status === "removed"}
        leading={<CheckMark isChecked={hasAll} icon="home" />}
        onPress={() => {
          setIsOpen(false)
          return report(setAllInStock(id, !hasAll))
        }}
        actions={hasAmount(line) ? unfold : options}
      />
      {isOpen && hasAmount(line) && (
        <StockStepper line={line} name={name}>
          {options}
        </StockStepper>
      )}
    </>
  )
})
