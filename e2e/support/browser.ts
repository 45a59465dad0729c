import { execSync } from "node:child_process"

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
}

/** The system's Chromium, or the one that CHROMIUM names. */
export const chromiumOptions = () => ({
  executablePath:
    process.env.CHROMIUM ??
    execSync("command -v chromium", { encoding: "utf8" }).trim(),
  args: ["--disable-quic"],
})
