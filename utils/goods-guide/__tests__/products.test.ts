import { catalogWith } from "@/testing/catalogs"
import { findDoubles } from "../doubles"
import { goodOfProduct } from "../find-good"

function goodOf(name, { categoryId = "other", synonyms = {} } = {}) {
  const catalog = catalogWith([{ name, categoryId }], synonyms)
  return goodOfProduct(catalog.products.byId.get(name), catalog)
}

describe("the figures of a product", () => {
  test("come by its name, and else by a synonym", () => {
    expect(goodOf("Zwiebeln")).toBe(goodOf("large yellow onions"))
    expect(goodOf("cebula")).toBeUndefined()
    expect(goodOf("cebula", { synonyms: { onions: "cebula" } })).toBe(
      goodOf("onion")
    )
  })

  test("follow its shelf where the name leaves the state open", () => {
    expect(goodOf("thyme", { categoryId: "produce" }).sold).toBe("bunch")
    expect(goodOf("thyme", { categoryId: "spices" }).sold).toBe("jar")
    expect(goodOf("tomatoes", { categoryId: "tins" }).sold).toBe("can")
  })

  test("are borrowed from its kind only as far as they hold", () => {
    expect(goodOf("Amalfi lemons").grams).toEqual(goodOf("lemon").grams)
    expect(goodOf("frozen mango").sold).toBe("weight")
    expect(goodOf("tinned pears").grams.piece).toBeUndefined()
    expect(goodOf("basil leaves").grams.piece).toBeUndefined()
    expect(goodOf("dried pears")).toBeUndefined()
    expect(goodOf("lemon juice").sold).toBe("bottle")
  })

  test.each(["water", "lukewarm water", "boiling water", "ice cubes"])(
    "%s comes from the tap",
    (name) => expect(goodOf(name).kept).toBe(Infinity)
  )

  test.each(["sparkling water", "bottled water", "birch water", "dry ice"])(
    "%s is bought",
    (name) => expect(goodOf(name)?.kept).toBeUndefined()
  )

  test("a product that water is a synonym of is bought", () => {
    expect(goodOf("Evian", { synonyms: { water: "Evian" } })).toBeUndefined()
  })
})

test("doubles are surely one good, with the plainest name first", () => {
  const catalog = catalogWith([
    ...["Parmesan cheese", "grated parmesan", "parmesan"],
    ...["kosher salt", "sea salt", "salt"],
    ...["spring onions", "scallions"],
    ...["Gala apples", "Fuji apples", "lemons", "lemon juice", "lemon wedges"],
    ...["rice", "cooked rice", "mint", "mints", "Cream", "Cream (baking)"],
    { name: "tomatoes", categoryId: "tins" },
    { name: "ripe tomatoes", categoryId: "produce" },
  ])
  expect(
    findDoubles(catalog).map((group) => group.map(({ name }) => name))
  ).toEqual([
    ["parmesan", "Parmesan cheese", "grated parmesan"],
    ["salt", "sea salt", "kosher salt"],
    ["scallions", "spring onions"],
  ])
})
