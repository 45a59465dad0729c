import { useUnits } from "@/hooks/useCatalog"
import type { Lookup, Unit } from "@/types/catalog"
import { NO_UNIT, pickUnit } from "../sheets/pick"
import type { FrameProps } from "./FieldFrame"
import { PickerField } from "./PickerField"

export type UnitFieldProps = FrameProps & {
  /** In place of the catalog's, for a form that has units not saved yet. */
  units?: Lookup<Unit>
  unitId: string | null
  onChange: (unitId: string | null) => void
}

export function UnitField(props: UnitFieldProps) {
  const saved = useUnits()
  const { units = saved, unitId, onChange, ...frame } = props
  async function choose() {
    const id = await pickUnit({ units }, frame.label, unitId)
    if (id !== undefined) onChange(id)
  }
  return (
    <PickerField
      value={units.byId.get(unitId ?? "")?.name}
      placeholder={NO_UNIT}
      onPress={choose}
      {...frame}
    />
  )
}
