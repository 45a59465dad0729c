import { expect, test, type Page } from "@playwright/test"
import { control, enter, field, openTab, planGoods, tap } from "./support/app"
import { makeCookbook, makeRecipe } from "./support/recipes"

const line = (page: Page, name: string | RegExp) =>
  control(page, name, "checkbox")

test("a week in which the plan changes in the store, with a reload midway", async ({
  page,
  baseURL,
}) => {
  const requested = new Set<string>()
  page.on("request", (request) => requested.add(new URL(request.url()).origin))
  await page.goto("/")
  await makeCookbook(page, "Family")
  await makeRecipe(page, {
    name: "Bake",
    servings: 3,
    ingredients: "300 g pasta\n2 eggs\nbasil",
  })
  await tap(page, "Add to plan")
  await tap(page, "View plan")
  await tap(page, "More servings of Bake")
  await planGoods(page, "500 g coffee")
  await tap(page, "Build list")
  await expect(line(page, "Have all eggs, 3, Need 2⅔")).toBeVisible()

  await tap(page, "Have some pasta")
  await field(page, "pasta at home (g)").fill("100")
  await tap(page, "Have some eggs")
  await field(page, "eggs at home").fill("6")
  await tap(page, "Confirm and shop")
  await line(page, "Pasta, 300 g").tap()
  await tap(page, "Clear ticked")
  await line(page, "Coffee, 500 g").click({ delay: 900 })
  await tap(page, "Close")

  await page.reload()
  await openTab(page, "Plan")
  await planGoods(page, "0.2 kg pasta")
  await tap(page, "Build list")
  await tap(page, "Confirm and shop")
  await expect(line(page, "Coffee, 500 g, Unavailable")).toBeVisible()
  await expect(line(page, /^Eggs/)).toHaveCount(0)
  await line(page, /^Pasta, 200 g/).tap()
  await line(page, "Basil").tap()
  await expect(page.getByText("Done, 1 unavailable")).toBeVisible()
  await tap(page, "Finish shopping")
  await tap(page, "Finish and carry over 1")
  await expect(control(page, "Coffee, 500 g")).toBeVisible()
  await expect(control(page, "More servings of Bake")).toHaveCount(0)
  expect([...requested]).toEqual([baseURL])
})

test("a tick that is painted survives an immediate reload", async ({
  page,
}) => {
  const ticks = Number(process.env.TICKS ?? 6)
  test.setTimeout(60_000 + ticks * 5000)
  await page.goto("/")
  await openTab(page, "List")
  await enter(page, "Type a good", "2 l milk")
  const milk = line(page, "Milk, 2 l")
  for (let n = 1; n <= ticks; n++) {
    const checked = n % 2 === 1
    await milk.tap()
    await expect(milk).toBeChecked({ checked })
    await page.reload()
    await expect(milk).toBeChecked({ checked })
  }
})

test("a swipe removes an entry, and Undo brings it back", async ({ page }) => {
  await page.goto("/")
  await planGoods(page, "2 l milk")
  const milk = control(page, "Milk, 2 l")
  await expect(milk).toBeVisible()
  const touch = await page.context().newCDPSession(page)
  // The first swipe may fall on the double-tap shield.
  await expect(async () => {
    const y = (await milk.boundingBox({ timeout: 1000 })).y + 25
    await touch.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: 340, y }],
    })
    for (let x = 330; x > 60; x -= 15) {
      await touch.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [{ x, y }],
      })
    }
    await touch.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    })
    await expect(milk).toBeHidden({ timeout: 4000 })
  }).toPass({ timeout: 25_000 })
  // A click, since Chromium spends a touch that follows a fling on stopping it.
  await control(page, "Undo").click()
  await expect(milk).toBeVisible()
})

test("a second tab gets a plain message", async ({ page, context }) => {
  await page.goto("/")
  await expect(page.getByText("Nothing planned yet")).toBeVisible()
  const second = await context.newPage()
  await second.goto("/")
  await expect(second.getByText(/already open in another tab/)).toBeVisible()
})
