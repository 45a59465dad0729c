import { catalogWith } from "@/testing/catalogs"
import { describeIngredient } from "../describe-item"

test.each([
  [2, "tbsp", "lemons", "juice, strained", "Lemon juice | 2 tbsp | strained"],
  [2, null, "lemons", "Zest and juice", "Lemons, zest and juice | 2 | "],
  [1, null, "lime", "juiced", "Lime | 1 | juiced"],
  [3, null, "eggs", "yolks, large", "Egg yolks | 3 | large"],
  [3, null, "Eier", "Eigelb", "Eigelb | 3 | "],
  [2, "cup", "rice", "cooked", "Cooked rice | 2 cups | "],
  [2, "cup", "rice", "cooked until soft", "Rice | 2 cups | cooked until soft"],
  [2, null, "onions", "white", "Onions | 2 | white"],
  [2, null, "eggs", "white", "Eggs | 2 | white"],
  [1, null, "eggs", "white", "Egg white | 1 | "],
  [3, "tsp", "sugar", "", "Sugar | 3 tsp | "],
])("%s %s %s, noted %j", (quantity, unitId, name, note, expected) => {
  const { title, value, subtitle } = describeIngredient(
    { productId: name, quantity, unitId, size: null, note },
    1,
    catalogWith([{ name, categoryId: "other" }])
  )
  expect([title, value, subtitle].join(" | ")).toBe(expected)
})
