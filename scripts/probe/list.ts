import AsyncStorage from "@react-native-async-storage/async-storage"
import { databaseFile } from "@/__mocks__/expo-sqlite"
import { getCatalog } from "@/api/catalog-state"
import { unwrap } from "@/api/common/actions"
import { relaunch } from "@/api/launch"
import { setStock } from "@/api/line-service"
import { buildList, getRemainingShelves } from "@/api/list-service"
import { addGoodsToPlan, planRecipe } from "@/api/plan-service"
import { moveProduct } from "@/api/product-service"
import { saveRecipe } from "@/api/recipe-service"
import { createStore, setShelfOrder } from "@/api/store-service"
import { getTrip } from "@/api/trip-state"
import { acceptMatch, matchProduct } from "@/utils/capture/match-product"
import { parsePaste } from "@/utils/capture/parse-paste"
import { findByName, productName } from "@/utils/catalog/lookup"
import { readTypedGoods } from "@/utils/goods/typed-goods"
import { amountOf, toBuy } from "@/utils/list/line"
import { saveCategory } from "@/api/category-service"

type Scenario = {
  recipes?: { servings: number; planned: number; text: string }[]
  goods?: string[]
  stock?: Record<string, number>
  shelves?: Record<string, string>
  order?: string[]
}

function productId(name: string) {
  const match = matchProduct(name, getCatalog())
  if (match.kind === "unknown") throw new Error(`No product is called ${name}`)
  return match.product.id
}

async function categoryId(name: string) {
  const find = () => findByName(getCatalog().categories, name)?.id
  if (!find()) unwrap(await saveCategory(name))
  return find() ?? ""
}

async function plan({ recipes = [], goods = [] }: Scenario) {
  for (const [n, { servings, planned, text }] of recipes.entries()) {
    const catalog = getCatalog()
    const ingredients = unwrap(parsePaste(text, catalog)).rows.map((row) => ({
      ...row,
      product: acceptMatch(row.name, matchProduct(row.name, catalog, row)),
    }))
    const name = `Recipe ${n + 1}`
    const recipe = unwrap(
      await saveRecipe({
        cookbook: { kind: "new", name },
        name,
        servings,
        ingredients,
      })
    )
    unwrap(await planRecipe(recipe.id, planned))
  }
  for (const text of goods) {
    unwrap(await addGoodsToPlan(unwrap(readTypedGoods(text, getCatalog()))))
  }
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
  databaseFile.replace()
  await AsyncStorage.clear()
  unwrap(await relaunch())
  await plan(scenario)
  await arrange(scenario)
  unwrap(await buildList())
  for (const [product, stock] of Object.entries(scenario.stock ?? {})) {
    for (const line of getTrip().lines.values()) {
      if (line.productId === productId(product))
        unwrap(await setStock(line.id, stock))
    }
  }

  const catalog = getCatalog()
  const lines = getRemainingShelves().open.flatMap((shelf) =>
    shelf.lines.map((line) => ({
      category: shelf.category.name,
      product: productName(catalog, line.productId),
      quantity: amountOf(line, toBuy(line)).quantity,
      unit: catalog.units.byId.get(line.unitId ?? "")?.name ?? null,
    }))
  )
  return { lines }
}
