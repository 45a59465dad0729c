import { Screen } from "@/components/Screen"

export function ProductPickerScreen() {
  return <Screen title="ProductPicker">{null}</Screen>
}
