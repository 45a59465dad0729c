import { useMemo } from "react"
import {
  deleteProduct,
  findProductUses,
  saveProduct,
} from "@/api/catalog/product-service"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { NO_UNIT, pickCategory, pickUnit } from "@/components/sheets/pick"
import { useCatalog } from "@/hooks/useCatalog"
import type { Product } from "@/types/catalog"
import { productSchema } from "@/utils/catalog/forms"
import { productRows } from "@/utils/catalog/table-rows"
import { CatalogTable } from "./CatalogTable"
import { openEquivalents } from "./equivalents-sheet"
import { LinkField, NameField } from "./fields"
import { askForReplacement } from "./replacement-sheet"
import { editorFor, RowForm } from "./RowForm"
import { deleteIfSure, useRowForm, type RowSheetProps } from "./useRowForm"

async function removeProduct(product: Product) {
  const uses = await findProductUses(product.id)
  if (!uses.ok) return uses
  if (uses.value.length > 0) return askForReplacement(product, uses.value)
  return deleteIfSure(
    product.name,
    "No recipe, list or reminder uses it. Its synonyms go with it, and “Repeat last plan” leaves it out.",
    () => deleteProduct(product.id)
  )
}

function ProductForm({ record, name, close }: RowSheetProps<Product>) {
  const form = useRowForm({
    schema: productSchema,
    values: {
      name,
      categoryId: record?.categoryId ?? "",
      defaultUnitId: record?.defaultUnitId ?? null,
      isStaple: record?.isStaple ?? null,
    },
    save: (values) => saveProduct(values, record?.id),
    close,
  })
  const isStaple = !!form.watch("isStaple")
  return (
    <RowForm
      form={form}
      remove={record && (() => removeProduct(record))}
      after={
        record && (
          <Button
            kind="outline"
            label="Equivalents"
            onPress={() => openEquivalents(record)}
          />
        )
      }
    >
      <NameField form={form} name="name" label="Name" isNew={!record} />
      <LinkField
        form={form}
        name="categoryId"
        label="Category"
        table="categories"
        pick={pickCategory}
      />
      <LinkField
        form={form}
        name="defaultUnitId"
        label="Default unit"
        table="units"
        placeholder={NO_UNIT}
        pick={pickUnit}
      />
      <ChoiceRow
        role="switch"
        title="Staple"
        subtitle="Stays off the list until you run low"
        isChecked={isStaple}
        onPress={() =>
          form.setValue("isStaple", !isStaple, { shouldDirty: true })
        }
      />
    </RowForm>
  )
}

export function ProductsScreen() {
  const catalog = useCatalog()
  return (
    <CatalogTable
      title="Products"
      emptyText="Products appear here as you add recipes and goods. You can also add one with the + button."
      rows={useMemo(() => productRows(catalog), [catalog])}
      {...editorFor("product", ProductForm)}
    />
  )
}
