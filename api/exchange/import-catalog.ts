// The products, categories and units that an import adds. It never edits existing ones.
import { LIMITS } from "@/constants/limits"
import type { Transaction } from "@/database/connection"
import { categoryTable, productTable, unitTable } from "@/database/tables"
import type { Product } from "@/types/catalog"
import type { Item } from "@/types/exchange"
import type { Answers, FileReview } from "@/types/file-review"
import type { ItemDraft } from "@/types/recipe"
import { rowsOf } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { choiceFor, itemsToSave, openQuestions } from "@/utils/exchange/answers"
import { convertAmount } from "@/utils/exchange/match-catalog"
import { nameKey } from "@/utils/text/names"
import { catalogIn } from "../catalog/catalog-state"
import { saveProductChoices } from "../catalog/product-choices"
import { refuse } from "../common/actions"
import { risingIds } from "./rising-ids"

export function planCatalog(review: FileReview, answers: Answers) {
  const { matches } = review
  const productIds = new Map(
    [...matches.products].map(([id, { mine }]) => [id, mine.id])
  )
  const nextId = risingIds()
  const added = new Map<string, Product>()
  const synonyms: ItemDraft[] = []
  for (const question of openQuestions(review, answers)) {
    const { theirs, category } = question
    const choice = choiceFor(question, answers)
    if (choice.kind === "known") {
      productIds.set(theirs.id, choice.productId)
      if (choice.synonym)
        synonyms.push({
          product: choice,
          quantity: null,
          unitId: null,
          size: null,
          note: "",
        })
      continue
    }
    const key = nameKey(choice.name)
    if (added.has(key))
      refuse(`Two products would be called “${choice.name}”. Rename one.`)
    const product = {
      id: nextId(),
      name: choice.name,
      categoryId: category.id,
      equivalents: [],
      isStaple: null,
      defaultUnitId:
        matches.units.get(theirs.defaultUnitId ?? "")?.unit.id ?? null,
    }
    added.set(key, product)
    productIds.set(theirs.id, product.id)
  }
  const products = [...added.values()]

  /** The item with this device's product and unit. */
  function localise(item: Item): Item {
    const amount = convertAmount(item, matches)
    const quantity = amount.quantity ?? 1
    if (!(quantity > 0 && quantity <= LIMITS.quantity)) {
      const theirs = review.file.products.find(
        ({ id }) => id === item.productId
      )
      refuse(
        `The amount of ${theirs?.name} must be above 0 and at most 1,000,000.`
      )
    }
    const productId = productIds.get(item.productId) ?? ""
    return { productId, ...amount, note: item.note }
  }

  function unitsInUse() {
    const { units } = matches.catalog
    const ids = new Set([
      ...products.map((product) => product.defaultUnitId),
      ...itemsToSave(review, answers).map(
        (item) => convertAmount(item, matches).unitId
      ),
    ])
    for (const id of ids) ids.add(units.byId.get(id ?? "")?.baseUnitId ?? null)
    return rowsOf(units).filter(({ id }) => ids.has(id))
  }

  async function save(tx: Transaction) {
    const catalog = catalogIn(tx)
    for (const { name } of products) {
      const clash = clashInCatalog(catalog, "products", name)
      if (clash) refuse(clash)
    }
    const categoryIds = new Set(products.map((product) => product.categoryId))
    await categoryTable.save(
      tx,
      [...matches.categories.values()].filter(
        ({ id }) => categoryIds.has(id) && !catalog.categories.byId.has(id)
      )
    )
    await unitTable.save(
      tx,
      unitsInUse().filter(({ id }) => !catalog.units.byId.has(id))
    )
    await productTable.save(tx, products)
    await saveProductChoices(tx, synonyms)
  }

  return { localise, save }
}
