import { sourceOfPage } from "../page-source"

const PAGE = "https://cooking.example/soup"

test.each([
  ["a plain address", `${PAGE}?id=2`, "web", `${PAGE}?id=2`],
  ["an endless query", `${PAGE}?${"x".repeat(50_000)}`, "web", PAGE],
  ["a password", "https://me:secret@cooking.example/soup", "web", PAGE],
  ["no usable address", "about:blank", "web", null],
  ["no page", null, "none", null],
])("%s gives a source that can be saved", (_, url, sourceType, sourceUrl) => {
  expect(sourceOfPage(url)).toMatchObject({ sourceType, sourceUrl })
})
