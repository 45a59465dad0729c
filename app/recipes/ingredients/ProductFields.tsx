import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { ChipRow } from "@/components/ChipRow"
import { PickerField } from "@/components/forms/PickerField"
import { pickCategory, pickOne } from "@/components/sheets/pick"
import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import { productOptions } from "@/utils/catalog/product-options"
import type { NewProduct } from "@/utils/review/row-products"
import { shelfOf } from "./row-wording"

type Props = {
  catalog: Catalog
  product: ProductChoice
  suggestions: Product[]
  /** Those that the recipe's other rows will make. */
  newProducts: NewProduct[]
  onName: (name: string) => void
  onShelf: (categoryId: string) => void
}

/** Under a product's name: the known products it could be, or a new one's shelf. */
export function ProductFields(props: Props) {
  const { catalog, product, suggestions, newProducts, onName, onShelf } = props
  const shelf = shelfOf(product, catalog)

  async function pickKnown() {
    const options = [
      ...newProducts.map(({ name }) => ({
        name,
        subtitle: "New in this recipe",
      })),
      ...productOptions(catalog),
    ].map(({ name, subtitle }) => ({ id: name, name, subtitle }))
    const name = await pickOne("Your products", { options })
    if (name) onName(name)
  }

  async function pickShelf(selectedId: string | null) {
    const id = await pickCategory(catalog, "Shelf", selectedId)
    if (id) onShelf(id)
  }

  return (
    <>
      {catalog.products.byId.size + newProducts.length > 0 && (
        <ChipRow>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={`Use ${name}`} onPress={() => onName(name)} />
          ))}
          <Chip label="Choose a known product" onPress={pickKnown} />
        </ChipRow>
      )}
      {product.kind === "known" ? (
        <AppText size="caption" tone="muted">
          {`You have this product in ${shelf}.`}
        </AppText>
      ) : (
        <PickerField
          label="Shelf of the new product"
          value={product.categoryId ? shelf : undefined}
          placeholder={`Not known, so ${shelf}`}
          onPress={() => pickShelf(product.categoryId)}
        />
      )}
    </>
  )
}
