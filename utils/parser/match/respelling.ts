import { distance } from "fastest-levenshtein"
import type { Catalog } from "@/types/catalog"
import { identifyName, type Identity } from "@/utils/goods-guide/identify-name"
import { stemsOf } from "@/utils/text/names"
import { isSlip } from "../tokens/slips"
import { namesWith } from "./product-index"

const MOST_EDITS = 2

const isRespelling = (a: string[], b: string[]) =>
  a.length === b.length &&
  a.every((stem, at) => stem === b[at] || isSlip(stem, b[at] ?? ""))

/** The product whose name differs only by a slip of the finger. */
export function findRespelled({ name, good }: Identity, catalog: Catalog) {
  const stems = stemsOf(name)
  const key = stems.join("")
  const isClose = (other: string) =>
    other !== key &&
    Math.abs(key.length - other.length) <= MOST_EDITS &&
    distance(key, other) <= MOST_EDITS
  return namesWith(`\n${key.charAt(0)}`, catalog, isClose).find(
    ({ text }) =>
      isRespelling(stems, stemsOf(text)) && !(good && identifyName(text).good)
  )?.product
}
