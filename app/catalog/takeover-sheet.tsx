import { turnUnitIntoSynonym } from "@/api/catalog/unit-service"
import { AppText } from "@/components/AppText"
import { pickOne } from "@/components/sheets/pick"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useUnits } from "@/hooks/useCatalog"
import { openSheet } from "@/hooks/useSheets"
import { showToast } from "@/hooks/useToast"
import type { Unit } from "@/types/catalog"
import type { Result } from "@/types/result"
import { conversionSchema, knownFactorText } from "@/utils/catalog/forms"
import { rowsOf } from "@/utils/catalog/lookup"
import { canStandFor } from "@/utils/catalog/unit-rules"
import { succeed } from "@/utils/result"
import { FactorField, LinkField } from "./fields"
import { useRowForm } from "./useRowForm"

function TakeoverForm({ unit, onDone }: { unit: Unit; onDone: () => void }) {
  const units = useUnits()
  const factorFor = (id: string | null) => knownFactorText(unit.id, id, units)
  const form = useRowForm({
    schema: conversionSchema,
    values: {
      unitId: unit.baseUnitId ?? "",
      factor: factorFor(unit.baseUnitId),
    },
    save: ({ unitId, factor }) => turnUnitIntoSynonym(unit.id, unitId, factor),
    close: onDone,
  })
  const options = rowsOf(units).filter((other) =>
    canStandFor(unit, other, units)
  )
  const target = units.byId.get(form.watch("unitId"))
  return (
    <SheetForm form={form} submitLabel="Convert" onSubmit={form.save}>
      <AppText>
        Every amount in “{unit.name}” is converted to the unit below, in your
        recipes, plan and list, and in later imports. This can’t be undone.
      </AppText>
      <LinkField
        form={form}
        name="unitId"
        label="Synonym of"
        table="units"
        pick={(_, title, selectedId) => pickOne(title, { options, selectedId })}
        onPicked={(id) => form.setValue("factor", factorFor(id))}
      />
      {target && <FactorField form={form} name="factor" unit={target} />}
    </SheetForm>
  )
}

/** Resolves to undefined if the unit was kept. */
export const askToTurnIntoSynonym = (unit: Unit) =>
  openSheet<Result>("Turn into a synonym", (close) => (
    <TakeoverForm
      unit={unit}
      onDone={() => {
        showToast(`“${unit.name}” is now a synonym`)
        close(succeed(undefined))
      }}
    />
  ))
