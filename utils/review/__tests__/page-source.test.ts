import { readSource, storableAddress } from "../page-source"

const PAGE = "https://cooking.example/soup"

test.each([
  ["a plain address", `${PAGE}?id=2`, "web", `${PAGE}?id=2`],
  ["an endless query", `${PAGE}?${"x".repeat(50_000)}`, "web", PAGE],
  ["a password", "https://me:secret@cooking.example/soup", "web", PAGE],
  ["no usable address", "about:blank", "none", null],
  ["no page", "", "none", null],
])("%s gives a source that can be saved", (_, url, sourceType, sourceUrl) => {
  expect(readSource(storableAddress(url)).value).toMatchObject({
    sourceType,
    sourceUrl,
  })
})
