import { GOODS } from "@/constants/goods"
import { CUES } from "@/constants/goods/words"
import { SHELF_WORDS } from "@/constants/shelf-words"
import { STARTER_UNITS } from "@/constants/starter-units"
import { stemKey } from "@/utils/text/names"
import { goodNamed, namesOf } from "../guide-index"
import { identifyName } from "../identify-name"

const units = STARTER_UNITS.map(({ name }) => name)

const goodsWhere = (isFaulty) =>
  GOODS.filter(isFaulty).map(({ names }) => names)

test("no name is listed twice, in any language or spelling", () => {
  const seen = new Set()
  const isRepeat = (name) => seen.size === seen.add(stemKey(name)).size
  expect(GOODS.flatMap(namesOf).filter(isRepeat)).toEqual([])
})

test("every name is read as its own good, with no word left out", () => {
  const misread = GOODS.flatMap((good) =>
    namesOf(good).filter((name) => {
      const read = identifyName(name)
      return read.good !== good || read.state || read.name !== name
    })
  )
  expect(misread).toEqual([])
})

test("the shelf words repeat a name only to give it a rank", () => {
  const repeated = SHELF_WORDS.filter(({ rank }) => !rank)
    .flatMap(({ words }) => words.split(","))
    .filter((words) => goodNamed(stemKey(words)))
  expect(repeated).toEqual([])
})

test("a good that is sold in a unit has that unit's weight", () => {
  const isLoose = (sold) => ["piece", "weight", "volume"].includes(sold)
  expect(
    goodsWhere(({ sold, grams }) => !isLoose(sold) && !grams[sold])
  ).toEqual([])
})

const REASONABLE_GRAMS = {
  cup: [8, 350],
  piece: [0.05, 6000],
  can: [50, 800],
  bunch: [15, 700],
  head: [30, 1000],
  slice: [1, 300],
  handful: [3, 100],
}

test("weights are by starter units, and within reason", () => {
  const isOdd = ([unit, grams]) => {
    const [least, most] = REASONABLE_GRAMS[unit] ?? [0.1, 2000]
    return !units.includes(unit) || grams < least || grams > most
  }
  expect(goodsWhere(({ grams }) => Object.entries(grams).some(isOdd))).toEqual(
    []
  )
})

test("a part costs the same whether it is weighed or measured", () => {
  const isOdd = ({ cup, g }) => cup / g < 80 || cup / g > 260
  expect(
    goodsWhere(({ parts = {} }) => Object.values(parts).some(isOdd))
  ).toEqual([])
})

test("a word is implied by a unit or a cue", () => {
  const isOdd = (key) => !units.includes(key) && !(key in CUES)
  expect(
    goodsWhere(({ implied = {} }) => Object.keys(implied).some(isOdd))
  ).toEqual([])
})

test("only water and ice come from the tap, and nothing fresh is a staple", () => {
  expect(goodsWhere(({ kept }) => kept === Infinity)).toEqual([
    goodNamed("ice").names,
    goodNamed("water").names,
  ])
  const fresh = ["produce", "bakery", "dairy", "meat"]
  expect(
    goodsWhere(({ kept, shelf }) => kept && fresh.includes(shelf))
  ).toEqual([])
})
