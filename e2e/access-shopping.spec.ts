import { expect } from "@playwright/test"
import { control, enter, field, openTab, tap } from "./support/app"
import { inspect } from "./support/inspect"

const LONG = "Aardbeienrabarberconfituurschuimgebakvulling from the far market"

inspect("planning", async ({ page, check, visit }) => {
  await check("Empty plan")
  await tap(page, "Try the sample cookbook")
  await expect(control(page, "Build list")).toBeVisible()
  await check("Plan")
  await visit(/^Tomato and basil/, "Entry")
  await visit("Change servings")
  await tap(page, "Close")
  await visit("Add good")
  await field(page, "Type a good").fill(`1250 g ${LONG}`)
  await check("New product")
  await visit(/^New product/, "Amount")
  await visit(/^Unit/, "Units")
  await page.keyboard.press("Escape")
  await tap(page, "Add to plan")
  await tap(page, "Back")
  await control(page, /^Aardbeien/).scrollIntoViewIfNeeded()
  await check("Long good")
  await openTab(page, "More")
  await check("More")
  await visit("All help topics")
})

inspect("shopping", async ({ page, check, visit }) => {
  await openTab(page, "List")
  await check("Empty list")
  await enter(page, "Type a good", `1250 g ${LONG}; 2 ⅔ eggs; milk`)
  await check("Typing")
  await tap(page, "Done typing")
  await tap(page, /^milk/, "checkbox")
  await check("List")
  await visit(/^Options for Aardbeien/, "Line")
  await visit("Change amount")
  await tap(page, "Close")
  await visit("Store: none", "Stores")
  await tap(page, "Close")
  await visit("Stock Check")
  await visit(/^Options for Aardbeien/, "Stock line")
  await tap(page, "Close")
  await tap(page, "Confirm and shop")
  await visit("Finish shopping")
})
