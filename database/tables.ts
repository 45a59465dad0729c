import type {
  Category,
  Product,
  ProductSynonym,
  Unit,
  UnitSynonym,
} from "@/types/catalog"
import type { ListLine, Plan, PlanEntry } from "@/types/plan"
import type { Cookbook, Ingredient, Recipe } from "@/types/recipe"
import type { Reminder } from "@/types/reminder"
import type { Site } from "@/types/site"
import type { Store } from "@/types/store"
import { defineTable } from "./table"

export const categoryTable = defineTable<Category>("categories", {
  columns: ["id", "name", "createdAt"],
  keyed: true,
})

export const unitTable = defineTable<Unit>("units", {
  columns: ["id", "name", "baseUnitId", "factorToBase"],
  keyed: true,
})

export const productTable = defineTable<Product>("products", {
  columns: [
    "id",
    "name",
    "categoryId",
    "defaultUnitId",
    "equivalents",
    "isStaple",
  ],
  json: ["equivalents", "isStaple"],
  keyed: true,
})

export const productSynonymTable = defineTable<ProductSynonym>(
  "productSynonyms",
  {
    columns: ["id", "text", "productId"],
    keyed: true,
  }
)

export const unitSynonymTable = defineTable<UnitSynonym>("unitSynonyms", {
  columns: ["id", "text", "unitId", "factor"],
  keyed: true,
})

export const cookbookTable = defineTable<Cookbook>("cookbooks", {
  columns: ["id", "name", "originId", "createdAt", "updatedAt"],
  keyed: true,
})

export const recipeTable = defineTable<Recipe>("recipes", {
  columns: [
    "id",
    "cookbookId",
    "originId",
    "name",
    "servings",
    "instructionsHtml",
    "instructionImages",
    "sourceType",
    "sourceText",
    "sourceUrl",
    "sourcePhoto",
    "updatedAt",
  ],
  json: ["instructionImages"],
})

export const ingredientTable = defineTable<Ingredient>("ingredients", {
  columns: [
    "id",
    "recipeId",
    "productId",
    "quantity",
    "unitId",
    "size",
    "note",
    "section",
    "position",
  ],
  json: ["size"],
})

export const planTable = defineTable<Plan>("plans", {
  columns: ["id", "createdAt", "status", "isCombining", "sharedTrips"],
  json: ["isCombining", "sharedTrips"],
})

export const planEntryTable = defineTable<PlanEntry>("planEntries", {
  columns: [
    "id",
    "planId",
    "position",
    "kind",
    "recipeId",
    "servings",
    "productId",
    "quantity",
    "unitId",
    "size",
    "note",
    "isOneOff",
    "isDismissed",
    "tripId",
  ],
  json: ["size", "isOneOff", "isDismissed"],
})

export const listLineTable = defineTable<ListLine>("listLines", {
  columns: [
    "id",
    "planId",
    "productId",
    "unitId",
    "requiredQty",
    "ownQty",
    "ownBaseQty",
    "additions",
    "stockQty",
    "typedStockQty",
    "boughtQty",
    "lastTickQty",
    "boughtFor",
    "droppedQty",
    "lastDropQty",
    "status",
    "isDeleted",
    "isCleared",
    "isUnavailable",
    "needs",
    "buying",
  ],
  json: [
    "additions",
    "boughtFor",
    "isDeleted",
    "isCleared",
    "isUnavailable",
    "needs",
    "buying",
  ],
})

export const storeTable = defineTable<Store>("stores", {
  columns: ["id", "name", "isPreferred", "categoryOrder"],
  json: ["isPreferred", "categoryOrder"],
  keyed: true,
})

export const reminderTable = defineTable<Reminder>("reminders", {
  columns: [
    "id",
    "planId",
    "productId",
    "quantity",
    "unitId",
    "size",
    "note",
    "lineId",
    "heldQty",
    "heldFor",
    "dueAt",
    "notificationId",
    "status",
    "awaitsAnswer",
    "isResting",
  ],
  json: ["size", "heldFor", "awaitsAnswer", "isResting"],
})

export const siteTable = defineTable<Site>("sites", {
  columns: ["id", "host", "parserKey", "autoRecognise"],
  json: ["autoRecognise"],
})
