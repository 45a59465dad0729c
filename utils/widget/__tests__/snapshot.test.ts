import * as fc from "fast-check"
import { catalogWith } from "@/testing/catalogs"
import { rebuild } from "@/testing/lines"
import { groupByShelf } from "@/utils/list/shelf-order"
import { takeSnapshot } from "../snapshot"

const SHELVES = ["produce", "dairy", "drinks", "other"]
const catalog = catalogWith(
  Array.from({ length: 30 }, (_, n) => ({
    name: `${"aÄbZé"[n % 5]} ${n}`,
    categoryId: SHELVES[n % 4],
  }))
)

const anyLines = fc
  .array(
    fc.record({
      productId: fc.constantFrom(...catalog.products.byId.keys()),
      unitId: fc.constantFrom("g", "can", null),
      status: fc.constantFrom(
        "open",
        "open",
        "open",
        "ticked",
        "unavailable",
        "removed"
      ),
    }),
    { maxLength: 60, size: "max" }
  )
  .map((lines) =>
    lines.map((line) => ({
      ...rebuild([], [[2, line.unitId]]).lines[0],
      ...line,
    }))
  )

test("it holds the first eight open lines of the list as the app orders it", () => {
  fc.assert(
    fc.property(
      anyLines,
      fc.shuffledSubarray(SHELVES),
      (lines, categoryOrder) => {
        const expected = groupByShelf(lines, catalog, { categoryOrder })
          .flatMap((shelf) => shelf.lines)
          .filter((line) => line.status === "open")
          .slice(0, 8)
        const snapshot = takeSnapshot(lines, catalog, { categoryOrder })
        expect(snapshot.lines.map(({ id }) => id)).toEqual(
          expected.map(({ id }) => id)
        )
      }
    )
  )
})
