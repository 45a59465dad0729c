import type { ScrollViewProps } from "react-native"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { FormScroll } from "@/components/forms/FormScroll"
import { Screen } from "@/components/Screen"
import { isNeeded } from "@/utils/list/line"
import { goToTab } from "../navigation/navigation-ref"
import { ShelfList } from "./ShelfList"
import { StillHaveThese } from "./StillHaveThese"
import { StockRow } from "./StockRow"
import { useShelfRows } from "./useShelfRows"

const aboveKeyboard = (props: ScrollViewProps) => <FormScroll {...props} />

export function StockCheckScreen() {
  const { rows } = useShelfRows(isNeeded)
  return (
    <Screen
      title="Stock Check"
      footer={
        <Button label="Confirm and shop" onPress={() => goToTab("List")} />
      }
    >
      <ShelfList
        data={rows}
        Line={StockRow}
        initialNumToRender={8}
        renderScrollComponent={aboveKeyboard}
        automaticallyAdjustKeyboardInsets={false}
        ListHeaderComponent={StillHaveThese}
        ListEmptyComponent={
          <EmptyState
            icon="kitchen"
            title="Nothing to check"
            text="The plan has no ingredients or goods yet."
          />
        }
      />
    </Screen>
  )
}
