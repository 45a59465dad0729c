import { expect, test, type Page } from "@playwright/test"
import { DINNERS, EVERYDAY_GOODS } from "../testing/real-week"
import { control, openTab, planGoods, tap } from "./support/app"
import { makeCookbook, makeRecipe } from "./support/recipes"

/** Scrolls to the end, and gives every row on the way and the length in screenfuls. */
const readThrough = (page: Page) =>
  control(page, /./, "checkbox")
    .first()
    .evaluate(async (row) => {
      let list = row.parentElement
      while (!/auto|scroll/.test(getComputedStyle(list).overflowY))
        list = list.parentElement
      const rows = new Set<string>()
      for (let top = 0; top < list.scrollHeight; top += 300) {
        list.scrollTop = top
        await new Promise((resolve) => setTimeout(resolve, 200))
        for (const one of list.querySelectorAll('[role="checkbox"]'))
          rows.add(one.ariaLabel)
      }
      const screens = list.scrollHeight / list.clientHeight
      list.scrollTop = 0
      return { rows: [...rows], screens }
    })

test("two weeks of seven dinners and fifteen goods", async ({ page }, info) => {
  test.slow()
  const picture = (name: string) =>
    page.screenshot({ path: info.outputPath(`${name}.png`) })
  await page.goto("/")
  await makeCookbook(page, "Family")
  for (const dinner of DINNERS) {
    await makeRecipe(page, dinner)
    await tap(page, "Add to plan")
    await tap(page, "Back")
  }
  await tap(page, "Back")
  await openTab(page, "Plan")
  await planGoods(page, EVERYDAY_GOODS)
  await tap(page, "Build list")
  await control(page, "Combine").waitFor()
  await picture("first-stock-check")
  const { screens } = await readThrough(page)
  info.annotations.push({
    type: "Stock Check's screens",
    description: `${screens}`,
  })
  expect(screens).toBeLessThanOrEqual(7)

  await tap(page, "Combine")
  await tap(page, /^Keep \d+ staples/)
  await tap(page, /^Have all carrots/, "checkbox")
  await tap(page, "Confirm and shop")
  await control(page, "Finish shopping").waitFor()
  const first = (await readThrough(page)).rows
  const about = (good: RegExp) => first.filter((row) => good.test(row))
  expect(about(/^(Salt|Water|Olive oil|Carrots)/)).toEqual([])
  expect(about(/^(Chickpeas|Parmesan|Onion|Spring onion|Scallion)/)).toEqual([
    "Onions, about 3",
    "Spring onions, 1 bunch, Need 6",
    "Parmesan cheese, 110 g",
    "Chickpeas, 2 cans, 400 g each",
  ])
  await tap(page, "Finish shopping")
  await tap(page, "Select none")
  await tap(page, "Finish")

  for (const name of ["Add good", "Add all usuals", "Done"])
    await tap(page, name)
  await tap(page, "Repeat last plan")
  await tap(page, "Add 7 to plan")
  await control(page, /^More servings of Leek/).waitFor()
  await picture("plan")
  await tap(page, "Build list")
  await expect(control(page, /^Staples at home, .*Salt/)).toBeVisible()
  await tap(page, /^Have all carrots/, "checkbox")
  await readThrough(page)
  await picture("stock-check")
  await tap(page, "Confirm and shop")
  await control(page, "Finish shopping").waitFor()
  expect((await readThrough(page)).rows).toEqual(first)
  await tap(page, /^Apples/, "checkbox")
  await expect(control(page, /^Apples/, "checkbox")).toBeChecked()
  await picture("list")
})
