import { useUnits } from "@/hooks/useCatalog"
import { NO_UNIT, pickUnit } from "../sheets/pick"
import type { FrameProps } from "./FieldFrame"
import { PickerField } from "./PickerField"

type Props = FrameProps & {
  unitId: string | null
  onChange: (unitId: string | null) => void
}

export function UnitField({ unitId, onChange, ...frame }: Props) {
  const name = useUnits().byId.get(unitId ?? "")?.name
  async function choose() {
    const chosen = await pickUnit(frame.label, unitId)
    if (chosen !== undefined) onChange(chosen)
  }
  return (
    <PickerField
      value={name}
      placeholder={NO_UNIT}
      onPress={choose}
      {...frame}
    />
  )
}
