// Renders assets/drawings to the PNG files that app.config.js names.
// Run with `pnpm exec tsx scripts/draw-icons.ts`.
import { readFileSync } from "node:fs"
import { chromium } from "@playwright/test"
import { THEMES } from "../constants/theme"
import { chromiumOptions } from "../e2e/support/browser"

type Picture = {
  drawing?: string
  size: number
  height?: number
  /** The share of the width that the drawing takes. */
  fill: number
  ink?: string
  ground?: string
  radius?: string
}

const { accent } = THEMES.light

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, fill: 0.62, ground: accent },
  // Launchers may cut away all but a circle of 61%.
  "adaptive-icon": { size: 432, fill: 0.44 },
  "notification-icon": { size: 96, fill: 0.92 },
  favicon: { size: 48, fill: 0.72, ground: accent, radius: "22%" },
  splash: { size: 640, fill: 0.7, ink: accent },
  "splash-dark": { size: 640, fill: 0.7, ink: THEMES.dark.accent },
  "widget-preview": {
    drawing: "widget-preview",
    size: 480,
    height: 744,
    fill: 1,
  },
}

function pageOf(picture: Picture) {
  const { drawing = "basket", fill, ink = "#fff", ground, radius } = picture
  return `<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; color: ${ink};
      background: ${ground ?? "none"}; border-radius: ${radius ?? 0}">
      <div style="display: grid; width: ${fill * 100}%">
        ${readFileSync(`assets/drawings/${drawing}.svg`, "utf8")}
      </div>
    </div>`
}

async function drawAll() {
  const browser = await chromium.launch(chromiumOptions())
  const page = await browser.newPage()
  for (const [name, picture] of Object.entries(PICTURES)) {
    const { size, height = size } = picture
    await page.setViewportSize({ width: size, height })
    await page.setContent(pageOf(picture))
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void drawAll()
