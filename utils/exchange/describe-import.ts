// The words of Cookbook Import.
import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import type {
  Answers,
  ChangedRecipe,
  ProductQuestion,
  Review,
  UnitMatch,
} from "@/types/import"
import { countOf, nameKey } from "@/utils/text/names"
import { itemsToSave, recipesToSave } from "./answers"

export const KEEP_MINE = "Keep mine"
export const TAKE_THEIRS = "Replace with the file's"

const shelfOf = (product: Product | undefined, catalog: Catalog) =>
  catalog.categories.byId.get(product?.categoryId ?? "")?.name ?? ""

export function describeQuestion(
  { kind, category, candidates: [mine] }: ProductQuestion,
  catalog: Catalog
) {
  const there = `In the file it is in ${category.name}.`
  if (kind === "category")
    return `${there} Yours is in ${shelfOf(mine, catalog)}.`
  if (kind === "synonym")
    return `${there} Here it is a synonym of “${mine?.name}”, in ${shelfOf(mine, catalog)}.`
  return `${there} Is it new, or another spelling of a known product?`
}

export function describeChoice(
  choice: ProductChoice,
  { kind, theirs, category, candidates }: ProductQuestion,
  catalog: Catalog
) {
  if (choice.kind === "new") {
    const as = choice.name === theirs.name ? "new" : `“${choice.name}”`
    return { action: `Add as ${as}`, shelf: category.name }
  }
  const product = catalog.products.byId.get(choice.productId)
  const isOriginal = kind === "category" && product === candidates[0]
  return {
    action: isOriginal ? "Keep the original" : `Merge into “${product?.name}”`,
    shelf: shelfOf(product, catalog),
  }
}

export function describeEdits({ mine, theirs }: ChangedRecipe) {
  const newer = "Edited more recently"
  return {
    mine: mine.updatedAt > theirs.updatedAt ? newer : undefined,
    theirs: theirs.updatedAt > mine.updatedAt ? newer : undefined,
  }
}

/** The units in use whose amounts will be written differently here. */
export function unitChanges(review: Review, answers: Answers) {
  const used = new Set(itemsToSave(review, answers).map((item) => item.unitId))
  return [...review.matches.units.values()].filter(
    ({ from, unit, factor }) =>
      used.has(from.id) &&
      (factor !== 1 || nameKey(from.name) !== nameKey(unit.name))
  )
}

export const describeUnitChange = ({ from, unit, factor }: UnitMatch) =>
  `1 ${from.name} in the file becomes ${Number(factor.toPrecision(4))} ${unit.name}`

export function describeContents({
  file,
  fresh,
  changed,
  destination,
}: Review) {
  if (file.kind === "list")
    return {
      title: "Shopping list",
      text: `${countOf(file.lines.length, "line")} to add to your plan`,
    }
  const sameCount = file.recipes.length - fresh.length - changed.length
  const counts = [
    countOf(fresh.length, "new recipe"),
    changed.length > 0 && `${changed.length} changed`,
    sameCount > 0 && `${sameCount} already here`,
  ]
  return {
    title: destination?.name ?? file.cookbook.name,
    text: counts.filter(Boolean).join(", "),
  }
}

export const describeOutcome = (review: Review, answers: Answers) =>
  review.file.kind === "list"
    ? `Added ${countOf(review.file.lines.length, "line")} to the plan`
    : `Imported ${countOf(recipesToSave(review, answers).length, "recipe")}`
