import { useMemo } from "react"
import {
  checkCategoryIsEmpty,
  deleteCategory,
  saveCategory,
} from "@/api/catalog/category-service"
import { useCatalog } from "@/hooks/useCatalog"
import type { Category } from "@/types/catalog"
import { categorySchema } from "@/utils/catalog/forms"
import { categoryRows } from "@/utils/catalog/table-rows"
import { CatalogTable } from "./CatalogTable"
import { NameField } from "./fields"
import { editorFor, RowForm } from "./RowForm"
import { deleteIfSure, useRowForm, type RowSheetProps } from "./useRowForm"

async function removeCategory({ id, name }: Category) {
  const check = await checkCategoryIsEmpty(id)
  if (!check.ok) return check
  return deleteIfSure(name, "Its shelf is taken out of every store.", () =>
    deleteCategory(id)
  )
}

function CategoryForm({ record, name, close }: RowSheetProps<Category>) {
  const form = useRowForm({
    schema: categorySchema,
    values: { name },
    save: (values) => saveCategory(values.name, record?.id),
    close,
  })
  return (
    <RowForm form={form} remove={record && (() => removeCategory(record))}>
      <NameField
        form={form}
        name="name"
        label="Name"
        isNew={!record}
        autoCapitalize="sentences"
      />
    </RowForm>
  )
}

export function CategoriesScreen() {
  const catalog = useCatalog()
  return (
    <CatalogTable
      title="Categories"
      emptyText="A category is a shelf of the store and a heading on the list. Add one with the + button."
      rows={useMemo(() => categoryRows(catalog), [catalog])}
      {...editorFor("category", CategoryForm)}
    />
  )
}
