import { expect } from "@playwright/test"
import { control, openTab, tap } from "./support/app"
import { inspect } from "./support/inspect"

inspect("planning and shopping", async ({ page, check, visit }) => {
  await tap(page, "Try the sample cookbook")
  await expect(control(page, "Build list")).toBeVisible()
  await check("Plan")
  await visit("Add good")
  await tap(page, "Back")
  await visit("Build list")
  await visit("Confirm and shop")
  await openTab(page, "More")
  await check("More")
  await visit("All help topics")
})
