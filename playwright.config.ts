import { defineConfig } from "@playwright/test"
import { PHONE, chromiumOptions } from "./e2e/support/browser"

const port = Number(process.env.E2E_PORT ?? 8390)

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  // Serves the output of `pnpm export:web`.
  webServer: {
    command: `sirv dist --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
})
