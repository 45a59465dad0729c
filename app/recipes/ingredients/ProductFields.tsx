import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { PickerField } from "@/components/forms/PickerField"
import { pickCategory, pickProduct } from "@/components/sheets/pick"
import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import { ChipRow } from "./ChipRow"
import { shelfOf } from "./row-wording"

type Props = {
  catalog: Catalog
  product: ProductChoice
  suggestions: Product[]
  onName: (name: string) => void
  onShelf: (categoryId: string) => void
}

/** Under a product's name: the known products it could be, or a new one's shelf. */
export function ProductFields(props: Props) {
  const { catalog, product, suggestions, onName, onShelf } = props
  const shelf = shelfOf(product, catalog)

  async function pickKnown() {
    const id = await pickProduct(catalog, "Your products")
    const picked = catalog.products.byId.get(id ?? "")
    if (picked) onName(picked.name)
  }

  async function pickShelf(selectedId: string | null) {
    const id = await pickCategory(catalog, "Shelf", selectedId)
    if (id) onShelf(id)
  }

  return (
    <>
      {catalog.products.byId.size > 0 && (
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
