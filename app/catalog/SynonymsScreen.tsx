import { useMemo, useState } from "react"
import { Segmented } from "@/components/Segmented"
import { useCatalog } from "@/hooks/useCatalog"
import { productSynonymRows, unitSynonymRows } from "@/utils/catalog/table-rows"
import { CatalogTable } from "./CatalogTable"
import { editorFor } from "./RowForm"
import { ProductSynonymForm, UnitSynonymForm } from "./synonym-forms"

const KINDS = [
  { value: "products", label: "Products" },
  { value: "units", label: "Units" },
]

export function SynonymsScreen() {
  const [kind, setKind] = useState("products")
  const catalog = useCatalog()
  const forProducts = useMemo(() => productSynonymRows(catalog), [catalog])
  const forUnits = useMemo(() => unitSynonymRows(catalog), [catalog])
  const shared = {
    title: "Synonyms",
    emptyText:
      "A synonym is another word for the same thing, which imports replace with your own. Add one with the + button.",
    children: (
      <Segmented
        label="Kind of synonym"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
    ),
  }
  return kind === "products" ? (
    <CatalogTable
      rows={forProducts}
      {...editorFor("product synonym", ProductSynonymForm)}
      {...shared}
    />
  ) : (
    <CatalogTable
      rows={forUnits}
      {...editorFor("unit synonym", UnitSynonymForm)}
      {...shared}
    />
  )
}
