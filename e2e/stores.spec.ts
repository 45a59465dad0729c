import { expect, test, type Page } from "@playwright/test"
import { control, enter, openTab, tap } from "./support/app"

const STEPS = 20

const shelves = (page: Page) =>
  control(page, /^Move .+ up$/).evaluateAll((buttons) =>
    buttons.map((button) =>
      button.ariaLabel?.slice("Move ".length, -" up".length)
    )
  )

const placeOf = async (page: Page, name: string) =>
  (await shelves(page)).indexOf(name)

async function centreOfHandle(page: Page, name: string) {
  const box = await page.getByTestId(`Drag ${name}`).boundingBox()
  if (!box) throw new Error(`${name} has no handle`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

/** Playwright only taps, so the touches are sent to Chromium directly. */
async function dragOnto(page: Page, name: string, target: string) {
  // Waits until nothing covers the handle.
  await page.getByTestId(`Drag ${name}`).tap({ trial: true })
  const from = await centreOfHandle(page, name)
  const to = await centreOfHandle(page, target)
  const session = await page.context().newCDPSession(page)
  const touch = (
    type: "touchStart" | "touchMove" | "touchEnd",
    ...ys: number[]
  ) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: ys.map((y) => ({ x: from.x, y })),
    })
  await touch("touchStart", from.y)
  await page.waitForTimeout(300)
  for (let step = 1; step <= STEPS; step++) {
    await touch("touchMove", from.y + ((to.y - from.y) * step) / STEPS)
    await page.waitForTimeout(30)
  }
  await touch("touchEnd")
}

async function openStores(page: Page) {
  await page.goto("/")
  await openTab(page, "More")
  await tap(page, /^Stores & Shelves/)
}

test.beforeEach(async ({ page }) => {
  await openStores(page)
  await tap(page, "New store")
  await enter(page, "Name", "Market")
})

test("a shelf is dragged by touch and keeps its place after a reload", async ({
  page,
}) => {
  await dragOnto(page, "Dairy", "Produce")
  await expect.poll(() => placeOf(page, "Dairy")).toBe(0)
  await tap(page, "Back")
  await expect(
    control(page, /^Market, Preferred · Dairy, Produce/)
  ).toBeVisible()
  await openStores(page)
  await tap(page, /^Market/)
  await expect.poll(() => placeOf(page, "Dairy")).toBe(0)
})

test("drags land in the right place on a scrolled list", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await page.getByTestId("Drag Other").scrollIntoViewIfNeeded()
  await dragOnto(page, "Household", "Snacks")
  await expect.poll(() => placeOf(page, "Household")).toBe(10)
  await dragOnto(page, "Drinks", "Baking")
  await expect.poll(() => placeOf(page, "Drinks")).toBe(9)
})
