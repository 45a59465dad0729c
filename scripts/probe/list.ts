import { getCatalog } from "@/api/catalog/catalog-state"
import { saveCategory } from "@/api/catalog/category-service"
import { moveProduct } from "@/api/catalog/product-service"
import { unwrap } from "@/api/common/actions"
import { setCombining } from "@/api/trip/combine-service"
import { setStock } from "@/api/trip/line-service"
import { buildList } from "@/api/trip/list-service"
import { createStore, setShelfOrder } from "@/api/trip/store-service"
import { findByName } from "@/utils/catalog/lookup"
import { planCaptured } from "./capture"
import { linesToBuy, onLinesOf, productId, typeGoods } from "./lines"
import { newPhones } from "./phones"

type Scenario = {
  recipes?: { servings: number; planned: number; text: string }[]
  goods?: string[]
  stock?: Record<string, string>
  shelves?: Record<string, string>
  order?: string[]
  combine?: boolean
}

async function categoryId(name: string) {
  const find = () => findByName(getCatalog().categories, name)?.id
  if (!find()) unwrap(await saveCategory(name))
  return find() ?? ""
}

async function arrange({ shelves = {}, order }: Scenario) {
  for (const [product, category] of Object.entries(shelves)) {
    unwrap(await moveProduct(productId(product), await categoryId(category)))
  }
  if (!order) return
  const ids = []
  for (const name of order) ids.push(await categoryId(name))
  unwrap(await setShelfOrder(unwrap(await createStore("Store")).id, ids))
}

/** Runs one week on a new install, accepting every suggestion. */
export async function answer(scenario: Scenario) {
  const { recipes = [], goods = [], stock = {} } = scenario
  await newPhones()
  let questions = 0
  for (const [n, { text, servings, planned }] of recipes.entries())
    questions += await planCaptured(`Recipe ${n + 1}`, text, servings, planned)
  for (const text of goods) await typeGoods(text)
  await arrange(scenario)
  unwrap(await buildList())
  if (scenario.combine) unwrap(await setCombining(true))
  for (const [product, text] of Object.entries(stock))
    await onLinesOf(product, (id) => setStock(id, text))
  return { lines: linesToBuy(), questions }
}
