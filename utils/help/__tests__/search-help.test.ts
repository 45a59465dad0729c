import { HELP } from "@/constants/help"
import { searchHelp } from "../search-help"

test.each([
  ["create recipe", /^New recipe$/],
  ["color", /^Text colour$/],
  ["Colours", /^Text colour$/],
  ["change shelf order", /order.* shelves$/i],
  ["sort by aisle", /order.* shelves$/i],
  ["favorite store", /preferred/],
  ["printing", /^Print$/],
  ["add a picture", /^Insert image$/],
  ["enlar", /^Enlarge photo$/],
])("%j is answered in the first three lines", (typed, control) => {
  expect(searchHelp(HELP, typed).slice(0, 3)).toContainEqual(
    expect.objectContaining({ control: expect.stringMatching(control) })
  )
})

test("of many controls with one name, a question finds its own", () => {
  expect(searchHelp(HELP, "How do I delete a recipe?")[0]).toMatchObject({
    topic: "Recipe",
    control: "Delete",
  })
})

test.each(["", " ? ", "how do I"])("%j lists every topic", (typed) => {
  const topics = searchHelp(HELP, typed).map(({ topic }) => topic)
  expect(topics).toEqual(Object.keys(HELP))
})
