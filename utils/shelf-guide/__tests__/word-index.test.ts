import { SHELF_WORDS } from "@/constants/shelf-words"
import { stemKey, stemsOf } from "@/utils/text/names"
import { headGroup } from "../head-word"
import { groupOfPhrase } from "../word-index"

const listed = SHELF_WORDS.flatMap((group) =>
  group.words.split(",").map((words) => ({ words: words.trim(), group }))
)

const plural = (words) =>
  words.replace(/(?<=[^aeiou])y$/, "ie").replace(/(ch|sh|x)$/, "$1e") + "s"

const wordsWhere = (isFaulty) =>
  listed.filter(isFaulty).map(({ words }) => words)

test("every listed phrase is plain lower case on one line", () => {
  expect(
    wordsWhere(({ words }) => !/^[a-z0-9]+( [a-z0-9]+)*$/.test(words))
  ).toEqual([])
})

test("every listed phrase is found in its own group", () => {
  expect(wordsWhere(({ words, group }) => headGroup(words) !== group)).toEqual(
    []
  )
})

test("every listed phrase is found in the plural too", () => {
  expect(
    wordsWhere(
      ({ words, group }) =>
        !words.endsWith("s") && groupOfPhrase(stemsOf(plural(words))) !== group
    )
  ).toEqual([])
})

test("no phrase is listed twice, in any spelling that folds alike", () => {
  const keys = listed.map(({ words }) => stemKey(words))
  expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([])
})
