import { expect, type Page } from "@playwright/test"
import { control, enter, field, openTab, tap } from "./support/app"
import { openFile } from "./support/files"
import { inspect } from "./support/inspect"

const SHELF = "Delicatessen and Mediterranean specialities"
const UNIT = "large earthenware breakfast mug"
const PRODUCT = "Hochlandrinderkraftbrühenkonzentrat, reduced salt"
const STORE = "Northumberland Farmers' Cooperative Supermarket"
const RECIPE = "Grandmother's slow-cooked midwinter vegetable casserole"
const COOKBOOK = "Everything that we cooked at the old farmhouse"

/** A file's catalog, and an item for each product, from their categories by name. */
function contents(shelves: Record<string, string>, unitSize: number) {
  const products = Object.entries(shelves).map(([name, categoryId]) => ({
    id: name,
    name,
    categoryId,
    defaultUnitId: null,
  }))
  const head = {
    format: "shopping-list-planner",
    version: 1,
    categories: [SHELF, "Dairy"].map((name) => ({ id: name, name })),
    units: [
      { id: "ml", name: "ml", baseUnitId: null, factorToBase: 1 },
      { id: UNIT, name: UNIT, baseUnitId: "ml", factorToBase: unitSize },
    ],
    products,
  }
  const items = products.map(({ id }) => ({
    productId: id,
    quantity: 2,
    unitId: UNIT,
    note: "",
  }))
  return { head, items }
}

const MINE = { [PRODUCT]: SHELF, cream: "Dairy", egg: "Dairy" }
const THEIRS = { [PRODUCT]: "Dairy", eggs: "Dairy", "soured cream": SHELF }

function listFile(shelves: Record<string, string>, unitSize: number) {
  const { head, items } = contents(shelves, unitSize)
  return { ...head, kind: "list", lines: items }
}

function cookbookFile(
  shelves: Record<string, string>,
  unitSize: number,
  originIds: string[]
) {
  const { head, items } = contents(shelves, unitSize)
  const recipes = originIds.map((originId) => ({
    originId,
    name: RECIPE,
    servings: 4,
    ingredients: items,
    instructionsHtml: "",
    sourceType: "none",
    sourceText: "",
    sourceUrl: null,
    sourcePhoto: null,
    updatedAt: unitSize,
  }))
  const cookbook = { originId: originIds.join(), name: COOKBOOK }
  return { ...head, kind: "cookbook", cookbook, recipes, images: [] }
}

async function fillPlan(page: Page) {
  await openFile(page, listFile(MINE, 300))
  await control(page, "Finish shopping").waitFor()
}

const starting = (text: string) => new RegExp(`^${text}`)

inspect("stores and tables", async ({ page, check, visit }) => {
  async function leave(...buttons: string[]) {
    for (const name of buttons) await tap(page, name)
  }
  await fillPlan(page)
  await openTab(page, "More")
  await tap(page, "Stores & Shelves")
  for (const name of ["Market", STORE]) {
    await tap(page, "New store")
    await enter(page, "Name", name)
    await expect(control(page, "Move Dairy up")).toBeVisible()
    if (name === STORE) {
      await control(page, `Move ${SHELF} up`).scrollIntoViewIfNeeded()
      await check("Shelves")
    }
    await leave("Back")
  }
  await check("Stores")
  await visit(`Options for ${STORE}`, "Store menu")
  await leave("Close", "Back")

  await visit("Products")
  await visit(starting(PRODUCT), "Product form")
  await tap(page, "Delete")
  await visit("Replace and delete", "Replacement")
  await leave("Close", "Close", "Back")

  await visit("Categories")
  await tap(page, starting(SHELF))
  await visit("Delete", "Category in use")
  await leave("Close", "Back", "Units")

  await field(page, "Search units").fill("la")
  await check("Units")
  await visit(starting(UNIT), "Unit form")
  await visit("Turn into a synonym of…", "Unit into synonym")
  await leave("Convert", "Back", "Synonyms", "New product synonym")

  await field(page, "Synonym").fill("that very strong stock from the Highlands")
  await tap(page, "Product: Choose")
  await tap(page, starting(PRODUCT), "radio")
  await check("Product synonym form")
  await visit("Save", "Synonyms")
  await tap(page, "Units", "radio")
  await field(page, "Search synonyms").fill("mug")
  await visit(starting(UNIT), "Unit synonym form")
})

inspect("importing", async ({ page, check, visit }) => {
  await openFile(page, cookbookFile(MINE, 300, ["a"]))
  await tap(page, "Import")
  await openFile(page, cookbookFile(THEIRS, 250, ["a", "b"]))
  await check("Cookbook Import")
  await visit(starting(COOKBOOK), "Cookbook picker")
  await tap(page, "Close")
  await visit(starting(RECIPE), "Recipe picker")
  await tap(page, "Close")
  await visit(starting(PRODUCT), "Conflict picker")
  await visit("Rename and add")
  await tap(page, "Save")
  await visit("Check one by one")
  await tap(page, "Close")
  await control(page, /^soured cream/).scrollIntoViewIfNeeded()
  await check("Unknown products")
  await tap(page, "Back")
  await tap(page, "Leave")
  await openFile(page, {})
  await check("Wrong file")
})

inspect("lists and reminders", async ({ page, check, visit }) => {
  const when = field(page, "Date and time")
  await page.clock.setSystemTime(new Date("2030-03-04T09:00"))
  await fillPlan(page)
  await check("Received list")
  await visit("Share")
  await tap(page, "Close")

  await tap(page, `Options for ${PRODUCT}`)
  await visit("Mark unavailable", "Reminder")
  await tap(page, "Set reminder")
  await tap(page, "Finish shopping")
  await tap(page, /^Finish( and carry over \d+)?$/)
  await visit("1 upcoming reminder")
  await tap(page, "Close")
  await openFile(page, listFile(MINE, 250))
  await when.waitFor()
  await check("Needed sooner")
  await when.fill("2030-03-04T12:00")
  await tap(page, "Set earlier reminder")
  await control(page, "Finish shopping").waitFor()
  await page.clock.setSystemTime(new Date("2030-03-04T12:00"))
  await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))')
  await expect(control(page, "Dismiss").first()).toBeVisible()
  await check("Due reminder")

  // A product of an earlier file raises no conflict, so this one has a new id.
  await openFile(page, listFile({ Cream: SHELF }, 250))
  await control(page, "Add to list").waitFor()
  await check("List Import")
})
