import { expect, test, type Page } from "@playwright/test"
import { source as axe } from "axe-core"
import { control, tap } from "./app"

// The web build ignores the system's text size, so CSS stands in for it. Icons,
// titles and tab labels keep the limits that they have on a phone.
const LARGE_TEXT = `
  html { text-size-adjust: 160% }
  h1 { text-size-adjust: 140% }
  [role="tab"] { text-size-adjust: 130% }
  [style*="font-family: material"] { text-size-adjust: 100% }`

const LOOKS = [
  { label: "light", colorScheme: "light", css: "" },
  { label: "dark", colorScheme: "dark", css: "" },
  { label: "large text", colorScheme: "light", css: LARGE_TEXT },
] as const

const WCAG_FAULTS = `axe.run({ runOnly: ["wcag2a", "wcag2aa"], iframes: false }).then(({ violations }) =>
  violations.map(({ id, nodes }) => id + " " + nodes[0].html.slice(0, 160)))`

const LAYOUT_FAULTS = `(() => {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter(
    (node) => node.checkVisibility() && !node.closest('[aria-hidden="true"]'))
  const nameOf = (node) => (node.ariaLabel ?? node.textContent).slice(0, 60)
  const scrollsSideways = (node) => !!node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement))
  const controls = shown('button, input, textarea, [role="checkbox"], [role="radio"], [role="tab"], [role="switch"], [role="link"]')
  return [
    ...controls.filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
      .map((node) => "under 44 points: " + nameOf(node)),
    ...[...controls, ...shown('[dir="auto"]')].filter((node) => {
      const { left, right } = node.getBoundingClientRect()
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node)
    }).map((node) => "off the screen: " + nameOf(node)),
  ]
})()`

// A toast would cover the pictures, and fail for contrast if caught as it fades.
const NO_TOASTS = '[style*="opacity"]:has(> [role="status"]) { display: none }'

const SETTLE_MS = 450

type Tools = {
  page: Page
  /** Inspects what is on screen now, and keeps a picture of each look. */
  check: (title: string) => Promise<void>
  /** Taps a button, then inspects what it opened. */
  visit: (name: string | RegExp, title?: string) => Promise<void>
}

/** A test that walks through screens at 320 px and finds no fault of access or layout. */
export function inspect(
  subject: string,
  walk: (tools: Tools) => Promise<void>
) {
  test(`${subject}: WCAG A and AA, targets and width, in each look`, async ({
    page,
  }, info) => {
    test.slow()
    await page.setViewportSize({ width: 320, height: 640 })
    await page.goto("/")
    await control(page, "Help").waitFor()
    await page.evaluate(axe)
    await page.addStyleTag({ content: NO_TOASTS })
    const faults: string[] = []

    async function check(title: string) {
      await page.waitForTimeout(SETTLE_MS)
      await expect(page.getByLabel("Loading")).toHaveCount(0)
      for (const { label, colorScheme, css } of LOOKS) {
        await page.emulateMedia({ colorScheme })
        const style = await page.addStyleTag({ content: css || " " })
        await page.screenshot({
          path: info.outputPath(`${title}, ${label}.png`),
        })
        const found = [
          ...(css ? [] : await page.evaluate<string[]>(WCAG_FAULTS)),
          ...(await page.evaluate<string[]>(LAYOUT_FAULTS)),
        ]
        faults.push(...found.map((fault) => `${title}, ${label}: ${fault}`))
        await style.evaluate((node) => node.parentNode?.removeChild(node))
      }
    }

    async function visit(name: string | RegExp, title = String(name)) {
      await tap(page, name)
      await check(title)
    }

    await walk({ page, check, visit })
    expect(faults).toEqual([])
  })
}
