// The texts of a row for an ingredient or a planned good.
import { BARE_PART, PART_WORDS } from "@/constants/goods/words"
import type { Catalog, Lookup, SizedAmount, Unit } from "@/types/catalog"
import type { Ingredient } from "@/types/recipe"
import { sizedTexts } from "@/utils/amounts/format"
import { inHandyUnit } from "@/utils/amounts/units"
import { capitalised } from "@/utils/catalog/wording"
import { goodOfProduct } from "@/utils/goods-guide/find-good"
import { partsIn } from "@/utils/goods-guide/parts"
import { hasWordOf } from "@/utils/goods-guide/words"

/** "2 cans" beside the name, and "400 g each · drained" under it, where there is room. */
export function amountTexts(
  item: SizedAmount & { note: string },
  units: Lookup<Unit>
) {
  const [value, size] = sizedTexts(item, units)
  return { value, subtitle: [size, item.note].filter(Boolean).join(" · ") }
}

/** A part moves from the note to the name: "lemon juice", "egg yolks", "cooked rice". */
function withPartNamed(
  { productId, quantity, unitId, note }: Ingredient,
  catalog: Catalog
) {
  const product = catalog.products.byId.get(productId)
  const name = product?.name ?? ""
  const [first = "", ...others] = note.split(", ")
  const [kind] = partsIn(first)
  if (!product || !kind) return { name, note }
  const part = first.toLowerCase()
  const named = (name: string) => ({ name, note: others.join(", ") })
  const isOwnPart = goodOfProduct(product, catalog)?.parts?.[kind]
  // "Eigelb" says it all.
  if (isOwnPart && !hasWordOf(PART_WORDS[kind], part)) return named(first)
  if (!BARE_PART.test(part)) return { name, note }
  if (kind === "cooked") return named(`${part} ${name}`)

  // White onions, and 2 white eggs, are whole.
  const isColour = part === "white" && unitId === null && quantity !== 1
  if (isColour || !isOwnPart) return { name, note }
  // Yolks are counted themselves, but juice by the fruit that gives it.
  const countsFruit = unitId === null && (kind === "juice" || kind === "zest")
  return named(
    countsFruit ? `${name}, ${part}` : `${name.replace(/s$/, "")} ${part}`
  )
}

/** At `scale` times its amount. Unscaled, it keeps the unit that it was written in. */
export function describeIngredient(
  ingredient: Ingredient,
  scale: number,
  catalog: Catalog
) {
  const { quantity, unitId, size } = ingredient
  const { name, note } = withPartNamed(ingredient, catalog)
  const scaled = { quantity: quantity && quantity * scale, unitId }
  const amount = scale === 1 ? scaled : inHandyUnit(scaled, catalog.units)
  return {
    title: capitalised(name),
    ...amountTexts({ ...amount, size, note }, catalog.units),
  }
}
