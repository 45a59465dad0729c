import { expect, test, type Page } from "@playwright/test"
import { control, field, openTab, planGoods, tap } from "./support/app"

const PROMPT = "This item is needed sooner — set an earlier reminder?"

test.use({ locale: "en-GB", timezoneId: "America/New_York" })

async function buildCoffeeList(page: Page, amount: string) {
  await planGoods(page, `${amount} coffee`)
  await expect(control(page, `Coffee, ${amount}`)).toBeVisible()
  await tap(page, "Build list")
}

test("a reminder outlasts its trip, is pulled forward, and shows when due", async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date("2030-03-04T09:00:00-05:00"))
  await page.goto("/")
  await buildCoffeeList(page, "250 g")
  await tap(page, "Confirm and shop")
  await tap(page, "Options for coffee")
  await tap(page, "Mark unavailable")

  const when = field(page, "Date and time")
  await expect(when).toHaveValue("2030-03-05T17:00")
  await when.fill("")
  await tap(page, "Set reminder")
  await expect(page.getByText("Choose a date and a time.")).toBeVisible()
  // The clocks go forward on the 10th.
  await when.fill("2030-03-11T18:30")
  await tap(page, "Set reminder")
  await expect(page.getByText(/Reminder Mon,? 11 Mar, 18:30/)).toBeVisible()

  await tap(page, "Finish shopping")
  await tap(page, "Finish")
  await expect(control(page, "1 upcoming reminder")).toBeVisible()
  await buildCoffeeList(page, "500 g")
  await expect(page.getByText(PROMPT)).toBeVisible()
  await page.reload()
  await expect(page.getByText(PROMPT)).toBeVisible()
  await when.fill("2030-03-04T12:00")
  await tap(page, "Set earlier reminder")
  await expect(page.getByText(PROMPT)).toBeHidden()

  await page.clock.setFixedTime(new Date("2030-03-04T12:00:00-05:00"))
  await page.reload()
  await openTab(page, "Plan")
  const due = page.getByText("Time to buy 250 g coffee")
  await expect(due.filter({ visible: true }).first()).toBeVisible()
  await tap(page, "Dismiss")
  await expect(due).toHaveCount(0)
})
