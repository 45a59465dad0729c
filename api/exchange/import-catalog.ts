// The products, categories and units that an import adds. It never edits existing ones.
import { LIMITS } from "@/constants/limits"
import type { Transaction } from "@/database/connection"
import { originTable } from "@/database/exchange-repository"
import { categoryTable, productTable, unitTable } from "@/database/tables"
import type { Category, Product } from "@/types/catalog"
import type { Item } from "@/types/exchange"
import type { Answers, FileReview, ReceivedProduct } from "@/types/file-review"
import type { ItemDraft } from "@/types/recipe"
import { rowsOf } from "@/utils/catalog/lookup"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import {
  choiceFor,
  itemsToSave,
  openQuestions,
  productsToSave,
} from "@/utils/exchange/answers"
import {
  convertAmount,
  convertEquivalent,
} from "@/utils/exchange/match-catalog"
import { noteWith, productOrigin } from "@/utils/exchange/match-products"
import { unitIdsIn } from "@/utils/exchange/pack"
import { nameKey } from "@/utils/text/names"
import { catalogIn } from "../catalog/catalog-state"
import { saveProductChoices } from "../catalog/product-choices"
import { refuse } from "../common/actions"
import { risingIds } from "./rising-ids"

export function planCatalog(review: FileReview, answers: Answers) {
  const { matches } = review
  const received = productsToSave(review, answers)
  const productIds = new Map<string, string>()
  const idOf = ({ theirs, mine }: ReceivedProduct) =>
    productIds.get(theirs.id) ?? mine?.id ?? ""
  const categories = new Map<string, Category>()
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
      equivalents: theirs.equivalents.flatMap(
        (one) => convertEquivalent(one, matches) ?? []
      ),
      isStaple: null,
      defaultUnitId:
        matches.units.get(theirs.defaultUnitId ?? "")?.unit.id ?? null,
    }
    added.set(key, product)
    categories.set(category.id, category)
    productIds.set(theirs.id, product.id)
  }
  const products = [...added.values()]

  /** The item with this device's product and unit. */
  function localise(item: Item): Item {
    const amount = convertAmount(item, matches)
    const quantity = amount.quantity ?? 1
    const row = matches.rowOf(item)
    if (!(quantity > 0 && quantity <= LIMITS.quantity))
      refuse(
        `The amount of ${row.product.theirs.name} must be above 0 and at most 1,000,000.`
      )
    const productId = idOf(row.product)
    return { productId, ...amount, note: noteWith(productId, item, row) }
  }

  function unitsInUse() {
    const { units } = matches.catalog
    const ids = unitIdsIn(
      itemsToSave(review, answers).map((item) => convertAmount(item, matches)),
      products
    )
    for (const id of ids) ids.add(units.byId.get(id ?? "")?.baseUnitId ?? null)
    return rowsOf(units).filter(({ id }) => ids.has(id))
  }

  async function save(tx: Transaction) {
    const catalog = catalogIn(tx)
    for (const { name } of products) {
      const clash = clashInCatalog(catalog, "products", name)
      if (clash) refuse(clash)
    }
    await categoryTable.save(
      tx,
      [...categories.values()].filter(
        ({ id }) => !catalog.categories.byId.has(id)
      )
    )
    await unitTable.save(
      tx,
      unitsInUse().filter(({ id }) => !catalog.units.byId.has(id))
    )
    await productTable.save(tx, products)
    await saveProductChoices(tx, synonyms)
    await originTable.save(
      tx,
      received.map((one) => ({
        id: productOrigin(one.theirs),
        localId: idOf(one),
      }))
    )
  }

  return { localise, save }
}
