import { useCallback, useState } from "react"
import type { ScrollViewProps } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { FormScroll } from "@/components/forms/FormScroll"
import { Screen } from "@/components/Screen"
import { useTrip } from "@/hooks/useTrip"
import type { ListLine } from "@/types/plan"
import { isNeeded, isStillToBuy } from "@/utils/list/line"
import { isCoveredStaple, isLikelyStaple } from "@/utils/list/staples"
import { ShelfList } from "../list/ShelfList"
import { useShelfRows } from "../list/useShelfRows"
import { goToTab } from "../navigation/navigation-ref"
import { CombineOffer } from "./CombineOffer"
import { DoublesOffer } from "./DoublesOffer"
import { KeptStaples, LikelyStaples } from "./Staples"
import { StockRow } from "./StockRow"

const aboveKeyboard = (props: ScrollViewProps) => <FormScroll {...props} />

function LeftToBuy() {
  const left = useTrip(
    ({ lines }) => [...lines.values()].filter(isStillToBuy).length
  )
  return (
    <AppText role="status" size="caption" tone="muted" numberOfLines={1}>
      {`${left} to buy · Tap what you have`}
    </AppText>
  )
}

export function StockCheckScreen() {
  // Products that were left out of the likely staples, and so have rows.
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set())
  const { rows } = useShelfRows(
    useCallback(
      (line: ListLine) =>
        isNeeded(line) &&
        !isCoveredStaple(line) &&
        (!isLikelyStaple(line) || leftOut.has(line.productId)),
      [leftOut]
    )
  )
  const isEmpty = useTrip(({ lines }) => ![...lines.values()].some(isNeeded))
  return (
    <Screen
      title="Stock Check"
      subtitle={!isEmpty && <LeftToBuy />}
      footer={
        <Button label="Confirm and shop" onPress={() => goToTab("List")} />
      }
    >
      <ShelfList
        data={rows}
        Line={StockRow}
        renderScrollComponent={aboveKeyboard}
        automaticallyAdjustKeyboardInsets={false}
        ListHeaderComponent={
          <>
            <DoublesOffer />
            <CombineOffer />
            <KeptStaples />
            <LikelyStaples leftOut={leftOut} onChange={setLeftOut} />
          </>
        }
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              icon="kitchen"
              title="Nothing to check"
              text="The plan has no ingredients or goods yet."
            />
          ) : null
        }
      />
    </Screen>
  )
}
