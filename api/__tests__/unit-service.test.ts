import { getCatalog } from "@/api/catalog-state"
import { buildList, checkListIsStale } from "@/api/list-service"
import { turnUnitIntoSynonym } from "@/api/unit-service"
import { install, ok } from "@/testing/install"
import { item, lineOf, productNamed, seedGoods } from "@/testing/seed"

beforeEach(() => install())

test("l as a synonym of ml converts the list, the default unit and its synonyms", async () => {
  await seedGoods(item(1.5, "l", "milk"))
  await ok(buildList())
  await ok(turnUnitIntoSynonym("l", "ml", 1000))
  expect(lineOf("milk")).toMatchObject({ requiredQty: 1500, unitId: "ml" })
  expect(productNamed("milk").defaultUnitId).toBe("ml")
  for (const text of ["l", "litre"]) {
    const synonym = getCatalog().unitSynonyms.byKey.get(text)
    expect(synonym).toMatchObject({ unitId: "ml", factor: 1000 })
  }
  expect(await ok(checkListIsStale())).toBe(false)
})
