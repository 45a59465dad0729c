import { network } from "@react-native-community/netinfo"
import { screen } from "@testing-library/react-native"
import { systemClipboard } from "expo-clipboard"
import { BackHandler } from "react-native"
import { fakeWeb } from "react-native-webview"
import { loadSites } from "@/api/recipes/site-service"
import { LIMITS } from "@/constants/limits"
import { failWrite, install, ok } from "@/testing/install"
import { savedRecipe } from "@/testing/recipes"
import {
  control,
  enter,
  fill,
  namesOf,
  openApp,
  openTab,
  perform,
  planGoods,
  see,
  tap,
} from "@/testing/screens"
import * as parser from "@/utils/parser/parse-paste"
import { PAGE_PARSERS } from "@/utils/recognition/recognise"
import { clearCapture, useCapture } from "../useCapture"

const SOUP = "https://pot.example/leek-soup"
const STEW = "https://pot.example/stew"
const SUPPORTED = "https://www.budgetbytes.com/toast"
const LOOKALIKE = "https://notbudgetbytes.com/toast"
const UNREAD = "Couldn't read this page automatically"
const TWELVE =
  "2 leeks\n1 onion\n3 potatoes\n2 carrots\n50 g butter\n200 ml milk\n100 ml cream\n1 tsp salt\n80 g cheddar\n2 eggs\n1 lemon\n30 g flour"
const WHOLE = `<h1>Pea soup</h1><p>Serves 6</p><h2>Ingredients</h2>
<ul><li>500 g peas</li><li>1 onion</li><li>20 g butter</li></ul>
<h2>Method</h2><p>Soften the onion in the butter.</p><p>Add the peas and simmer.</p>`
const TOAST = {
  jsonLd: [
    JSON.stringify({
      "@type": "Recipe",
      name: "Toast",
      recipeYield: "2",
      recipeIngredient: ["20 g butter", "2 eggs"],
      recipeInstructions: "Fry.",
    }),
  ],
}

beforeEach(async () => {
  network.set(true)
  Object.assign(systemClipboard, {
    text: "",
    html: "",
    reads: 0,
    isDenied: false,
  })
  fakeWeb.requests = []
  fakeWeb.scripts = []
  fakeWeb.pages = {
    [SOUP]: { title: "Leek soup | Pot" },
    [STEW]: { title: "Stew | Pot" },
    [SUPPORTED]: TOAST,
    [LOOKALIKE]: TOAST,
  }
  clearCapture()
  await install()
  await openApp()
  await openTab("Browser")
})
afterEach(() => jest.restoreAllMocks())

const open = (url) => enter("Web address", url)
const follow = (url) => perform(() => fakeWeb.view.follow(url))
const address = () => screen.getByLabelText("Web address").props.value
function take(part, text) {
  systemClipboard.text = text
  return tap(`Use as ${part}`)
}

test("acceptance 9: twelve ingredients are saved with their address in four taps", async () => {
  await open(SOUP)
  expect(systemClipboard.reads).toBe(0)
  await take("ingredients", TWELVE)
  await see("12 ingredients")
  await take("instructions", "Method\n1\n\nSlice.\n\n\nStep 2\nSimmer.")
  await see("2 steps")
  expect(useCapture.getState().steps).toEqual(["1. Slice.", "Step 2: Simmer."])
  await tap("Review import")
  await tap("Save")
  const recipe = await savedRecipe("Leek soup")
  expect(recipe).toMatchObject({ sourceType: "web", sourceUrl: SOUP })
  expect(recipe.lines).toHaveLength(12)
})

test("one copy is read and parsed once, and three taps save the whole recipe", async () => {
  const parse = jest.spyOn(parser, "parsePaste")
  await open(SOUP)
  systemClipboard.html = WHOLE
  await tap("Use as ingredients")
  await see("Pea soup · 6 servings")
  await see("2 steps")
  await tap("Review import")
  await tap("Save")
  expect(await savedRecipe("Pea soup")).toMatchObject({
    servings: 6,
    lines: ["500 g peas", "1 onion", "20 g butter"],
    instructionsHtml: expect.stringMatching(/Soften the onion.*simmer/),
  })
  const parses = parse.mock.calls.filter(([{ html }]) => html === WHOLE)
  expect([systemClipboard.reads, parses.length]).toEqual([1, 1])
})

test.each([
  ["ingredients", "instructions"],
  ["instructions", "ingredients"],
])(
  "a whole recipe serves as %s, then as %s, with no question",
  async (...parts) => {
    systemClipboard.html = WHOLE
    for (const part of parts) await tap(`Use as ${part}`)
    expect(screen.queryByText(/^Paste the|^Append/)).toBeNull()
    await see("3 ingredients")
    await see("2 steps")
  }
)

test("a whole recipe leaves the instructions that the user captured", async () => {
  await take("instructions", "Do it my way.")
  systemClipboard.html = WHOLE
  await tap("Use as ingredients")
  expect(useCapture.getState()).toMatchObject({
    servings: 6,
    steps: ["Do it my way."],
  })
})

test.each([
  [
    "keeps the rest of that page's recipe",
    SOUP,
    { name: "Pea soup", servings: 6 },
    2,
  ],
  ["starts afresh with no page open", "", { name: "", servings: null }, 0],
])("replacing the ingredients %s", async (_, url, fields, steps) => {
  if (url) await open(url)
  systemClipboard.html = WHOLE
  await tap("Use as ingredients")
  systemClipboard.html = ""
  await take("ingredients", "500 g peas")
  await tap("Replace with 1 ingredient")
  expect(useCapture.getState()).toMatchObject(fields)
  expect(useCapture.getState().steps).toHaveLength(steps)
})

test("appending past the row limit is refused and changes nothing", async () => {
  await take("ingredients", "1 carrot\n".repeat(500))
  await take("ingredients", "1 leek")
  await tap("Append 1 ingredient")
  await see(/at most 500 ingredients/)
  expect(useCapture.getState().rows).toHaveLength(500)
})

test("acceptance 11: offline the browser says so, and the plan and list still work", async () => {
  await perform(() => network.set(false))
  await see("No connection")
  await open(SOUP)
  expect(fakeWeb.requests).toEqual([])
  expect(network.hasPolled).toBe(false)
  await openTab("Plan")
  await planGoods("2 l milk")
  await tap("Build list")
  await tap("Confirm and shop")
  await tap("Milk, 2 l")
  expect(await see("All done")).toBeTruthy()
})

test("acceptance 12: with a site's switch off, only the clipboard buttons appear", async () => {
  await tap("Site Settings")
  await tap("budgetbytes.com", "switch")
  await tap("Back")
  await open(SUPPORTED)
  expect(namesOf("button")).toEqual(
    expect.arrayContaining(["Use as ingredients", "Use as instructions"])
  )
  expect(namesOf("button")).not.toContain("Review import")
  expect(screen.queryByText(UNREAD)).toBeNull()
  expect(fakeWeb.scripts).toEqual([])
})

test("a parser that throws leaves a message and the clipboard buttons", async () => {
  jest.spyOn(PAGE_PARSERS, "schema-org").mockImplementation(() => {
    throw new Error("broken")
  })
  await open(SUPPORTED)
  await see(UNREAD)
  expect(namesOf("button")).toContain("Use as ingredients")
})

test("a supported site is previewed and saved, and a lookalike is not read", async () => {
  await open(LOOKALIKE)
  expect(fakeWeb.scripts).toEqual([])
  await open(SUPPORTED)
  await see("2 ingredients · 1 step · 2 servings")
  await tap("Review import")
  await tap("Save")
  expect(await savedRecipe("Toast")).toMatchObject({
    sourceUrl: SUPPORTED,
    lines: ["20 g butter", "2 eggs"],
  })
})

test("a fragment or a reload keeps the capture, and another page clears it with Undo", async () => {
  await open(SOUP)
  await take("ingredients", "2 leeks")
  await follow(`${SOUP}#method`)
  await tap("Reload")
  await see("1 ingredient")
  await follow(STEW)
  expect(screen.queryByText("1 ingredient")).toBeNull()
  await tap("Undo")
  await take("instructions", "Slice them.")
  expect(useCapture.getState()).toMatchObject({
    name: "Leek soup",
    sourceUrl: SOUP,
  })
})

test("a second capture is appended or replaces the first", async () => {
  await take("ingredients", "2 leeks\nMethod")
  await take("ingredients", "1 onion\n2 eggs")
  await tap("Append 2 ingredients")
  await see("3 ingredients")
  await take("ingredients", "1 lemon")
  await tap("Replace with 1 ingredient")
  expect(useCapture.getState()).toMatchObject({
    rows: [{ source: "1 lemon" }],
    sourceUrl: null,
  })
})

test.each([
  ["an empty clipboard", { text: " " }, /Nothing was copied/],
  ["a denied clipboard", { isDenied: true }, /wasn't allowed/],
  ["an address", { text: SOUP }, /That is a web address/],
  ["the text just used", {}, /you just used/],
])("%s gets a message and a paste field", async (_, clipboard, message) => {
  await take("ingredients", "2 leeks")
  Object.assign(systemClipboard, clipboard)
  await tap("Use as instructions")
  await fill(message, "Slice.\nFry.")
  await tap("Use this text")
  expect(await see("2 steps")).toBeVisible()
})

test.each(["ingredients", "instructions"])(
  "too much text is refused as %s",
  async (part) => {
    await take(part, "a".repeat(LIMITS.copyLength + 1))
    await see(/too much text/)
    expect(useCapture.getState()).toBeNull()
  }
)

test("going offline keeps the capture, and Review still opens", async () => {
  await open(SOUP)
  await take("ingredients", "Serves 2\n2 leeks")
  await perform(() => network.set(false))
  await see("No connection")
  await tap("Review import")
  await tap("Save")
  expect((await savedRecipe("Leek soup")).servings).toBe(2)
})

test("only https loads, and back and forward follow the pages", async () => {
  await open("leek soup")
  await see(/isn't a web address/)
  await open("file:///notes")
  await see(/Only http and https/)
  await open("http://pot.example/leek-soup")
  await follow("intent://shop")
  await follow("http://pot.example/stew")
  expect(fakeWeb.requests).toEqual([SOUP, STEW])
  await tap("Go back")
  expect(address()).toBe(SOUP)
  await tap("Go forward")
  expect(address()).toBe(STEW)
})

test("the back key closes a sheet, then goes back a page, then to the start", async () => {
  const handlers = new Set()
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, one) => {
    handlers.add(one)
    return { remove: () => handlers.delete(one) }
  })
  const pressBack = () =>
    perform(() => [...handlers].reverse().some((handler) => handler()))
  await open(SOUP)
  await follow(STEW)
  await take("ingredients", "")
  await pressBack()
  expect(screen.queryByText("Paste the ingredients")).toBeNull()
  expect(address()).toBe(STEW)

  await openTab("Plan")
  expect(handlers.size).toBe(0)
  await openTab("Browser")
  await pressBack()
  expect(address()).toBe(SOUP)
  await pressBack()
  await see("Supported sites")
  expect(handlers.size).toBe(0)
})

test.each([
  ["Retry", () => tap("Retry")],
  ["another visit", () => follow(STEW).then(() => tap("Go back"))],
])("an HTTP error is named until %s loads the page", async (_, loadAgain) => {
  fakeWeb.pages[SOUP] = { status: 500 }
  await open(SOUP)
  await see("The site answered with error 500.")
  fakeWeb.pages[SOUP] = {}
  await loadAgain()
  expect(address()).toBe(SOUP)
  expect(screen.queryByText(/answered with error/)).toBeNull()
})

test("a sign-in page is shown without its status", async () => {
  fakeWeb.pages[SOUP] = { status: 403 }
  await open(SOUP)
  expect(screen.queryByRole("alert")).toBeNull()
})

test.each(["onRenderProcessGone", "onContentProcessDidTerminate"])(
  "after %s, Retry opens the same page in a new view and keeps the capture",
  async (event) => {
    await open(SOUP)
    await follow(STEW)
    await take("ingredients", "2 leeks")
    const crashed = fakeWeb.view
    await perform(() => crashed.raise(event))
    await see("The page stopped working.")
    await tap("Retry")
    expect(fakeWeb.view).not.toBe(crashed)
    expect(fakeWeb.view.url).toBe(STEW)
    expect(screen.queryByText("The page stopped working.")).toBeNull()
    await see("1 ingredient")
  }
)

test("a link to a new window opens in the same view, if it is a web address", async () => {
  await open(SOUP)
  for (const targetUrl of ["mailto:cook@pot.example", "about:blank", STEW])
    await perform(() => fakeWeb.view.raise("onOpenWindow", { targetUrl }))
  expect(fakeWeb.requests).toEqual([SOUP, STEW])
  await tap("Go back")
  expect(address()).toBe(SOUP)
})

test("a switch stays on when its write fails", async () => {
  failWrite()
  await tap("Site Settings")
  await tap("food.com", "switch")
  await see(/^Couldn't save/)
  expect(await control("food.com", "switch")).toBeChecked()
  expect((await ok(loadSites())).every((site) => site.autoRecognise)).toBe(true)
})

const hosts = async () => (await ok(loadSites())).map(({ host }) => host)

test("an added site is read, and a removed one no longer is", async () => {
  await tap("Site Settings")
  await tap("Add a site")
  await enter("Site address", "leek soup")
  await see(/isn't a web address/)
  await enter("Site address", "m.budgetbytes.com")
  await see("budgetbytes.com is listed already.")
  await enter("Site address", "https://WWW.NotBudgetBytes.com/pie?x=1")
  expect(await hosts()).toContain("notbudgetbytes.com")
  await tap("Remove allrecipes.com")
  await tap("Undo")
  expect(await hosts()).toContain("allrecipes.com")
  await tap("Remove budgetbytes.com")
  await tap("Back")
  await open(SUPPORTED)
  expect(fakeWeb.scripts).toEqual([])
  await open(LOOKALIKE)
  await see("2 ingredients · 1 step · 2 servings")
})

test("a failed write neither removes nor adds a site", async () => {
  const before = await hosts()
  await tap("Site Settings")
  await tap("Add a site")
  failWrite(1)
  await enter("Site address", "pot.example")
  await see(/^Couldn't save/)
  await fill("Site address", "")
  await tap("Close")
  failWrite(1)
  await tap("Remove food.com")
  await see(/^Couldn't save/)
  expect(await hosts()).toEqual(before)
})
