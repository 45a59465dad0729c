import { systemClipboard } from "expo-clipboard"
import { Platform } from "react-native"
import { LIMITS } from "@/constants/limits"
import { readClipboard } from "../clipboard"

const TEXT = "1 ½ l milk\nsalt & pepper <to taste>\n🥕 2 carrots"
const HTML = "<ul><li>2 leeks</li></ul>"

afterEach(() => jest.restoreAllMocks())

describe.each(["ios", "android"])("on %s", (os) => {
  test.each([
    ["plain text comes back as it was", "", { text: TEXT }, 1],
    ["HTML is taken where there is some", HTML, { text: "", html: HTML }, 1],
    [
      "the text stands in for HTML past the limit",
      HTML.padEnd(LIMITS.htmlLength + 1),
      { text: TEXT },
      2,
    ],
  ])("%s", async (_, html, copy, reads) => {
    jest.replaceProperty(Platform, "OS", os)
    Object.assign(systemClipboard, { text: TEXT, html, reads: 0 })
    expect(await readClipboard()).toEqual(copy)
    expect(systemClipboard.reads).toBe(reads)
  })
})
