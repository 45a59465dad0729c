import {
  deleteProductSynonym,
  deleteUnitSynonym,
  saveProductSynonym,
  saveUnitSynonym,
} from "@/api/catalog/synonym-service"
import { pickOne, pickProduct } from "@/components/sheets/pick"
import { useUnits } from "@/hooks/useCatalog"
import type { ProductSynonym, UnitSynonym } from "@/types/catalog"
import type { Result } from "@/types/result"
import {
  factorText,
  productSynonymSchema,
  unitSynonymSchema,
} from "@/utils/catalog/forms"
import { rowsOf } from "@/utils/catalog/lookup"
import { FactorField, LinkField, NameField } from "./fields"
import { RowForm } from "./RowForm"
import { deleteIfSure, useRowForm, type RowSheetProps } from "./useRowForm"

const removalOf = (
  synonym: ProductSynonym | UnitSynonym | undefined,
  remove: (id: string) => Promise<Result>
) =>
  synonym &&
  (() =>
    deleteIfSure(
      synonym.text,
      "Later imports no longer replace it. Saved recipes stay as they are.",
      () => remove(synonym.id)
    ))

export function ProductSynonymForm(props: RowSheetProps<ProductSynonym>) {
  const { record, name, close } = props
  const form = useRowForm({
    schema: productSynonymSchema,
    values: { text: name, productId: record?.productId ?? "" },
    save: (values) => saveProductSynonym(values, record?.id),
    close,
  })
  return (
    <RowForm form={form} remove={removalOf(record, deleteProductSynonym)}>
      <NameField form={form} name="text" label="Synonym" isNew={!record} />
      <LinkField
        form={form}
        name="productId"
        label="Product"
        table="products"
        pick={(catalog, title, selectedId) =>
          pickProduct(catalog, title, { selectedId })
        }
      />
    </RowForm>
  )
}

export function UnitSynonymForm(props: RowSheetProps<UnitSynonym>) {
  const { record, name, close } = props
  const units = useUnits()
  const form = useRowForm({
    schema: unitSynonymSchema,
    values: {
      text: name,
      unitId: record?.unitId ?? "",
      factor: factorText(record?.factor ?? 1),
    },
    save: (values) => saveUnitSynonym(values, record?.id),
    close,
  })
  const unit = units.byId.get(form.watch("unitId"))
  return (
    <RowForm form={form} remove={removalOf(record, deleteUnitSynonym)}>
      <NameField form={form} name="text" label="Synonym" isNew={!record} />
      <LinkField
        form={form}
        name="unitId"
        label="Unit"
        table="units"
        pick={(catalog, title, selectedId) =>
          pickOne(title, { options: rowsOf(units), selectedId })
        }
      />
      {unit && <FactorField form={form} name="factor" unit={unit} />}
    </RowForm>
  )
}
