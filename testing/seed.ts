// Puts data in place for tests that are about something else.
import { getCatalog } from "@/api/catalog/catalog-state"
import { saveProductChoices } from "@/api/catalog/product-choices"
import { change } from "@/api/common/actions"
import { newId } from "@/api/common/ids"
import { addGoodsToPlan } from "@/api/trip/plan-entries"
import { getTrip } from "@/api/trip/trip-state"
import { cookbookTable, ingredientTable, recipeTable } from "@/database/tables"
import { findByName } from "@/utils/catalog/lookup"
import { ok } from "./install"

/** item(200, "g", "spaghetti", "grains"); starter units and categories go by id. */
export const item = (
  quantity,
  unitId,
  name,
  categoryId = "other",
  note = ""
) => ({
  quantity,
  unitId,
  size: null,
  note,
  product: { kind: "new", name, categoryId },
})

export const seedRecipe = (
  name,
  servings,
  items,
  { cookbook = "Family", ...fields } = {}
) =>
  ok(
    change(async (tx) => {
      const [known] = await cookbookTable.having(tx, "name", [cookbook])
      const book = known ?? {
        id: newId(),
        name: cookbook,
        originId: null,
        createdAt: 1,
        updatedAt: 1,
      }
      const recipe = {
        id: newId(),
        cookbookId: book.id,
        originId: null,
        name,
        servings,
        instructionsHtml: "",
        instructionImages: [],
        sourceType: "none",
        sourceText: "",
        sourceUrl: null,
        sourcePhoto: null,
        updatedAt: 1,
        ...fields,
      }
      await cookbookTable.save(tx, [book])
      await recipeTable.save(tx, [recipe])
      const saved = await saveProductChoices(tx, items)
      await ingredientTable.save(
        tx,
        saved.map((one, position) => ({
          ...one,
          id: newId(),
          recipeId: recipe.id,
          section: "",
          position,
        }))
      )
      return recipe
    })
  )

export const seedGoods = (...items) => ok(addGoodsToPlan(items))

export const productNamed = (name) => findByName(getCatalog().products, name)

export const linesOf = (name) =>
  [...getTrip().lines.values()].filter(
    (line) => line.productId === productNamed(name).id
  )

export const lineOf = (name) => linesOf(name)[0]
