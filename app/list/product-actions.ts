// What a line's sheet can change about its product, on this list and all later ones.
import { getCatalog } from "@/api/catalog/catalog-state"
import { mergeProducts, moveProduct } from "@/api/catalog/product-service"
import { setStaples } from "@/api/trip/staple-service"
import type { MenuItem } from "@/components/sheets/menu"
import { pickCategory, pickProduct } from "@/components/sheets/pick"
import { report, reportWithUndo, showToast } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { productName } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import { openEquivalents } from "../catalog/equivalents-sheet"

export async function mergeWithUndo(groups: string[][], text: string) {
  const merged = await mergeProducts(groups)
  if (merged.ok)
    showToast(text, { label: "Undo", run: () => report(merged.value.undo()) })
  return report(merged)
}

export function productItems({ productId, needs }: ListLine): MenuItem[] {
  const catalog = getCatalog()
  const product = catalog.products.byId.get(productId)
  if (!product) return []
  const { name, categoryId, isStaple } = product
  return [
    {
      label: isStaple ? "Not a staple" : "Keep as a staple",
      icon: "home",
      run: () =>
        reportWithUndo(
          setStaples([[productId, !isStaple]]),
          `${capitalised(name)} is ${isStaple ? "no longer" : "now"} a staple`,
          () => setStaples([[productId, isStaple]])
        ),
    },
    {
      label: "Same as…",
      icon: "merge-type",
      async run() {
        const keptId = await pickProduct(
          catalog,
          `${capitalised(name)} is the same as`,
          { exceptId: productId }
        )
        if (keptId)
          await mergeWithUndo(
            [[keptId, productId]],
            `Merged ${name} into ${productName(catalog, keptId)}`
          )
      },
    },
    {
      label: "Equivalents",
      icon: "scale",
      run: () => openEquivalents(product, needs),
    },
    {
      label: "Move to another shelf",
      icon: "swap-vert",
      async run() {
        const shelfId = await pickCategory(
          catalog,
          `Shelf for ${name}`,
          categoryId
        )
        if (shelfId) await report(moveProduct(productId, shelfId))
      },
    },
  ]
}
