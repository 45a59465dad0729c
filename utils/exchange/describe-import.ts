// The words of Cookbook Import.
import type { Catalog, Product, ProductChoice } from "@/types/catalog"
import type {
  Answers,
  ChangedRecipe,
  ProductQuestion,
  FileReview,
  UnitMatch,
} from "@/types/file-review"
import { LIST_TITLE } from "@/utils/share/list-sections"
import { countOf, nameKey } from "@/utils/text/names"
import { itemsToSave, recipesToSave } from "./answers"

export const KEEP_MINE = "Keep mine"
export const TAKE_THEIRS = "Replace with the file's"

const shelfOf = (product: Product | undefined, catalog: Catalog) =>
  catalog.categories.byId.get(product?.categoryId ?? "")?.name ?? ""

export function describeQuestion(
  { kind, shelfThere, mine }: ProductQuestion,
  catalog: Catalog
) {
  const there = `In the file it is in ${shelfThere}.`
  if (kind === "category")
    return `${there} Yours is in ${shelfOf(mine, catalog)}.`
  if (kind === "synonym")
    return `${there} Here it is a synonym of “${mine?.name}”, in ${shelfOf(mine, catalog)}.`
  return `${there} Is it new, or another spelling of a known product?`
}

export function describeChoice(
  choice: ProductChoice,
  { kind, theirs, category, mine }: ProductQuestion,
  catalog: Catalog
) {
  if (choice.kind === "new") {
    const as = choice.name === theirs.name ? "new" : `“${choice.name}”`
    return { action: `Add as ${as}`, shelf: category.name }
  }
  const product = catalog.products.byId.get(choice.productId)
  const isOriginal = kind === "category" && product === mine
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
export function unitChanges(review: FileReview, answers: Answers) {
  const used = new Set(itemsToSave(review, answers).map((item) => item.unitId))
  return [...review.matches.units.values()].filter(
    ({ from, unit, factor }) =>
      used.has(from.id) &&
      (factor !== 1 || nameKey(from.name) !== nameKey(unit.name))
  )
}

export const describeUnitChange = ({ from, unit, factor }: UnitMatch) =>
  `1 ${from.name} in the file becomes ${Number(factor.toPrecision(4))} ${unit.name}`

function tally(all: number, fresh: number, changed: number) {
  const same = all - fresh - changed
  return [
    countOf(fresh, "new recipe"),
    changed > 0 && `${changed} changed`,
    same > 0 && `${same} already here`,
  ]
    .filter(Boolean)
    .join(", ")
}

export function describeContents(review: FileReview) {
  const { file, fresh, changed, destination } = review
  if (file.kind === "cookbook")
    return {
      title: destination?.name ?? file.cookbook.name,
      text: tally(file.recipes.length, fresh.length, changed.length),
    }
  return { title: LIST_TITLE, text: countOf(file.products.length, "good") }
}

export function describeOutcome(
  review: FileReview,
  answers: Answers,
  boughtEarlier = 0
) {
  if (!review.news)
    return `Imported ${countOf(recipesToSave(review, answers).length, "recipe")}`
  return boughtEarlier > 0
    ? `Added the list, less ${countOf(boughtEarlier, "good")} that you already bought for it`
    : "Added the list"
}
