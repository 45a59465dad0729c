import { expect } from "@playwright/test"
import { control, field, tap } from "./support/app"
import { inspect } from "./support/inspect"
import { makeCookbook } from "./support/recipes"

inspect("a question to Help", async ({ page, check, visit }) => {
  await tap(page, "Help")
  await tap(page, "All topics")
  await field(page, "Search help").fill("how do I delete a photo")
  await check("Answers")
  await visit(/Remove photo/, "An answer")
  await expect(page.getByText("Remove photo", { exact: true })).toBeInViewport()
})

inspect("a long name in a sheet's title", async ({ page, visit }) => {
  const name = "Sunday dinners at Grandmother's, ".repeat(6).trim()
  await makeCookbook(page, name)
  await tap(page, "Back")
  await visit(`Options for ${name}`, "Options")
  const title = control(page, name, "dialog").getByRole("heading")
  const cutOff = await title.evaluate(
    ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight
  )
  expect(cutOff).toBe(0)
  await expect(control(page, "Delete")).toBeInViewport()
})
