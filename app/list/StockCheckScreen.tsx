import { Screen } from "@/components/Screen"

export function StockCheckScreen() {
  return <Screen title="StockCheck">{null}</Screen>
}
