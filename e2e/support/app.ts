import type { Page } from "@playwright/test"

// Screens under the current one stay in the page, hidden.
export const control = (page: Page, name: string | RegExp, role = "button") =>
  page
    .getByRole(role as "button", { name, exact: true })
    .filter({ visible: true })

export const tap = (page: Page, name: string | RegExp, role?: string) =>
  control(page, name, role).tap()

export const openTab = (page: Page, name: string) => tap(page, name, "tab")

export const field = (page: Page, label: string) =>
  page
    .getByLabel(label, { exact: true })
    .and(page.locator(':is(input, textarea):not([aria-hidden="true"] *)'))
    .filter({ visible: true })

export async function enter(page: Page, label: string, text: string) {
  await field(page, label).fill(text)
  await field(page, label).press("Enter")
}

/** From the Plan, and back to it. */
export async function planGoods(page: Page, text: string) {
  await tap(page, "Add good")
  await enter(page, "Type a good", text)
  await page.getByRole("status").filter({ hasText: "Added" }).waitFor()
  await tap(page, "Back")
}
