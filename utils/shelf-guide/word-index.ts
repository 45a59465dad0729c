import {
  SHELF_WORDS,
  WORD_ENDINGS,
  type WordGroup,
} from "@/constants/shelf-words"
import type { Good } from "@/types/goods"
import { goodNamed } from "@/utils/goods-guide/guide-index"
import { stemKeys } from "@/utils/text/names"

export type Listing = (Good & { rank?: never }) | WordGroup

let index: Map<string, WordGroup> | undefined

function buildIndex() {
  const groups = new Map<string, WordGroup>()
  for (const group of SHELF_WORDS)
    for (const key of stemKeys(group.words.split(","))) groups.set(key, group)
  return groups
}

/** The word list, or else the good, that has exactly these stems. */
export function groupOfPhrase(stems: string[]): Listing | undefined {
  const key = stems.join("")
  return (index ??= buildIndex()).get(key) ?? goodNamed(key)
}

const endings = stemKeys(WORD_ENDINGS)

/** The group of an unlisted compound, by its last part. */
export function groupOfCompound(stem: string) {
  const ending = endings.find((end) => stem.endsWith(end))
  return ending ? groupOfPhrase([ending]) : undefined
}
