import type { Lookup, Unit } from "@/types/catalog"
import { rowsOf } from "@/utils/catalog/lookup"
import type { FrameProps } from "../forms/FieldFrame"
import { PickerField } from "../forms/PickerField"
import { NO_UNIT, pickOne } from "../sheets/pick"

type Props = FrameProps & {
  units: Lookup<Unit>
  unitId: string | null
  onChange: (unitId: string | null) => void
}

/** A unit picker that also knows the units not saved yet. */
export function DraftUnitField({ units, unitId, onChange, ...frame }: Props) {
  async function choose() {
    const id = await pickOne(frame.label, {
      options: [{ id: "", name: NO_UNIT }, ...rowsOf(units)],
      selectedId: unitId ?? "",
    })
    if (id !== undefined) onChange(id || null)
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
