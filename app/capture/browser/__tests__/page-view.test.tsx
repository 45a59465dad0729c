import { screen } from "@testing-library/react-native"
import { systemClipboard } from "expo-clipboard"
import { Platform } from "react-native"
import { fakeWeb } from "react-native-webview"
import { install } from "@/testing/install"
import { enter, openApp, openTab, perform, see, tap } from "@/testing/screens"
import { clearCapture, useCapture } from "../../useCapture"

const SOUP = "https://pot.example/soup"
const LINK = "https://pot.example/link"
const TOAST = "https://www.budgetbytes.com/toast"
const EGGS = "https://www.budgetbytes.com/eggs"
const FAILED = "Couldn't open this page"

const insecure = (url) => url.replace("https", "http")
const recipePage = (name, recipeIngredient) => ({
  jsonLd: [JSON.stringify({ "@type": "Recipe", name, recipeIngredient })],
})

const open = (url) => enter("Web address", url)
const follow = (url) => perform(() => fakeWeb.view.follow(url))

function expectAt(url) {
  expect(screen.getByLabelText("Web address")).toHaveDisplayValue(url)
  expect(screen.queryByLabelText("Loading the page")).toBeNull()
}

function expectShown(url) {
  expectAt(url)
  expect(fakeWeb.view.url).toBe(url)
  expect(screen.queryByText(FAILED)).toBeNull()
}

function capture() {
  systemClipboard.text = "2 leeks"
  return tap("Use as ingredients")
}

describe.each(["ios", "android"])("on %s", (os) => {
  beforeEach(async () => {
    const pages = { [SOUP]: { title: "Soup" } }
    Object.assign(fakeWeb, { pages, requests: [], scripts: [] })
    jest.replaceProperty(Platform, "OS", os)
    clearCapture()
    await install()
    await openApp()
    await openTab("Browser")
    await open(SOUP)
  })
  afterEach(() => jest.restoreAllMocks())

  test.each([
    ["a download", { isDownload: true }],
    ["a redirect to another app", { redirect: "intent://shop" }],
    ["a redirect to an http download", { redirect: insecure(`${LINK}.zip`) }],
  ])("%s leaves the address and the capture", async (_, target) => {
    fakeWeb.pages[LINK] = target
    fakeWeb.pages[`${LINK}.zip`] = { isDownload: true }
    await capture()
    await follow(LINK)
    await perform(() => fakeWeb.view.raise("onOpenWindow", { targetUrl: LINK }))
    expectShown(SOUP)
    expect(useCapture.getState()).not.toBeNull()
  })

  test("a typed address that shows nothing gives way to the page on show, which is not read", async () => {
    fakeWeb.pages[TOAST] = { isDownload: true }
    await open(TOAST)
    expectShown(SOUP)
    expect(fakeWeb.scripts).toEqual([])
  })

  test("a page that never finishes loading is the source all the same", async () => {
    fakeWeb.pages[LINK] = { title: "Stew", isEndless: true }
    await follow(LINK)
    await capture()
    expect(useCapture.getState()).toMatchObject({
      name: "Stew",
      sourceUrl: LINK,
    })
  })

  test.each([
    ["itself", LINK],
    ["a page that sends it back", `${LINK}/other`],
  ])(
    "https that redirects to http for %s ends in a message",
    async (_, next) => {
      fakeWeb.pages[next] = { redirect: insecure(LINK) }
      fakeWeb.pages[LINK] = { redirect: insecure(next) }
      await follow(LINK)
      await see("This site has no secure (https) version.")
      expect(fakeWeb.requests.length).toBeLessThan(10)
      await tap("Go back")
      expectShown(SOUP)
    }
  )

  test("http links go on opening, also one to the page itself", async () => {
    for (let number = 1; number < 10; number++) {
      fakeWeb.pages[LINK + number] = {}
      await follow(insecure(LINK + number))
    }
    await follow(insecure(`${LINK}9`))
    expectShown(`${LINK}9`)
  })

  test.each([
    ["Retry", () => tap("Retry"), LINK],
    ["Go back", () => tap("Go back"), SOUP],
    ["the earlier address", () => open(SOUP), SOUP],
  ])("a link that failed is left by %s", async (_, leave, url) => {
    await follow(LINK)
    await see(FAILED)
    expectAt(LINK)
    fakeWeb.pages[LINK] = {}
    await leave()
    expectShown(url)
  })

  test("a reload that failed can be retried", async () => {
    fakeWeb.pages = {}
    await tap("Reload")
    fakeWeb.pages[SOUP] = {}
    await tap("Retry")
    expectShown(SOUP)
    expect(fakeWeb.requests).toEqual([SOUP, SOUP, SOUP])
  })

  test("a site that changes its address without loading is read again", async () => {
    fakeWeb.pages[TOAST] = recipePage("Toast", ["20 g butter"])
    fakeWeb.pages[EGGS] = recipePage("Fried eggs", ["2 eggs"])
    await open(TOAST)
    await see("Toast")
    await perform(() => fakeWeb.view.pushState(EGGS))
    await see("Fried eggs")
    expectShown(EGGS)
  })
})
