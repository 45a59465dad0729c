import { expect, test } from "@playwright/test"
import { source as axe } from "axe-core"
import { control, openTab, tap } from "./support/app"

const UNDER_MORE = [
  "Stores & Shelves",
  "Products",
  "Categories",
  "Units",
  "Synonyms",
  "Site Settings",
  "Text Settings",
  "All help topics",
]

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no WCAG A or AA fault at 320 px, in ${colorScheme}`, async ({
    page,
  }, info) => {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width: 320, height: 640 })
    await page.goto("/")
    await page.evaluate(axe)
    const faults = []

    async function check(name: string) {
      // A trial tap waits until the screen has loaded and takes taps.
      await expect(() =>
        control(page, "Help").last().tap({ trial: true, timeout: 1500 })
      ).toPass({ timeout: 20_000 })
      await page.screenshot({ path: info.outputPath(`${name}.png`) })
      const found: string[] = await page.evaluate(
        `axe.run({ runOnly: ["wcag2a", "wcag2aa"] }).then(({ violations }) =>
          violations.map(({ id, nodes }) => id + " " + nodes[0].html.slice(0, 160)))`
      )
      faults.push(...found.map((fault) => `${name}: ${fault}`))
    }

    async function visit(name: string | RegExp, title = String(name)) {
      await tap(page, name)
      await check(title)
    }

    await tap(page, "Try the sample cookbook")
    await expect(control(page, "Build list")).toBeVisible()
    await check("Plan")
    for (const name of ["Add recipe", "Add good"]) {
      await visit(name)
      await tap(page, "Back")
    }
    await visit("Build list")
    await visit("Confirm and shop")
    await openTab(page, "Browser")
    await check("Browser")
    await openTab(page, "More")
    for (const name of UNDER_MORE) {
      await visit(name)
      await tap(page, "Back")
    }
    await openTab(page, "Cookbooks")
    await check("Cookbooks")
    await visit(/^Everyday samples/, "Cookbook")
    await visit(/^Weekend pancakes/, "Recipe")
    await visit(/^Edit/, "Edit")
    expect(faults).toEqual([])
  })
}
