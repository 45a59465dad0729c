import { useMemo } from "react"
import {
  checkUnitIsUnused,
  deleteUnit,
  saveUnit,
} from "@/api/catalog/unit-service"
import { Button } from "@/components/Button"
import { NO_UNIT, pickUnit } from "@/components/sheets/pick"
import { useCatalog, useUnits } from "@/hooks/useCatalog"
import type { Unit } from "@/types/catalog"
import { knownFactorText, unitSchema } from "@/utils/catalog/forms"
import { unitRows } from "@/utils/catalog/table-rows"
import { CatalogTable } from "./CatalogTable"
import { FactorField, LinkField, NameField } from "./fields"
import { redefineUnit } from "./redefinition-sheet"
import { editorFor, RowForm } from "./RowForm"
import { askToTurnIntoSynonym } from "./takeover-sheet"
import { deleteIfSure, useRowForm, type RowSheetProps } from "./useRowForm"

async function removeUnit({ id, name }: Unit) {
  const check = await checkUnitIsUnused(id)
  if (!check.ok) return check
  return deleteIfSure(
    name,
    "Its synonyms go with it, and imports no longer read it as a unit.",
    () => deleteUnit(id)
  )
}

function UnitForm({ record, name, close }: RowSheetProps<Unit>) {
  const units = useUnits()
  const factorFor = (baseId: string | null) =>
    record ? knownFactorText(record.id, baseId, units) : ""
  const baseUnitId = record?.baseUnitId ?? null
  const form = useRowForm({
    schema: unitSchema,
    values: { name, baseUnitId, factorToBase: factorFor(baseUnitId) },
    save: (values) =>
      record ? redefineUnit(record, values) : saveUnit(values),
    close,
  })
  const base = units.byId.get(form.watch("baseUnitId") ?? "")
  return (
    <RowForm
      form={form}
      remove={record && (() => removeUnit(record))}
      after={
        record && (
          <Button
            kind="outline"
            label="Turn into a synonym of…"
            onPress={() => form.leaveBy(() => askToTurnIntoSynonym(record))}
          />
        )
      }
    >
      <NameField form={form} name="name" label="Name" isNew={!record} />
      <LinkField
        form={form}
        name="baseUnitId"
        label="Converts to"
        table="units"
        placeholder={NO_UNIT}
        pick={pickUnit}
        onPicked={(id) => form.setValue("factorToBase", factorFor(id))}
      />
      {base && <FactorField form={form} name="factorToBase" unit={base} />}
    </RowForm>
  )
}

export function UnitsScreen() {
  const catalog = useCatalog()
  return (
    <CatalogTable
      title="Units"
      emptyText="Without a unit, an amount is a count. Add one with the + button."
      rows={useMemo(() => unitRows(catalog), [catalog])}
      {...editorFor("unit", UnitForm)}
    />
  )
}
