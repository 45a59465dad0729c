import { GOODS } from "@/constants/goods"
import type { Good } from "@/types/goods"
import { stemKeys } from "@/utils/text/names"

const allNames = ({ names, abroad }: Good) =>
  abroad ? `${names}, ${Object.values(abroad).join(", ")}` : names

/** Every name of a good, in any language. */
export const namesOf = (good: Good) => allNames(good).split(", ")

function buildIndex() {
  const goods = new Map<string, Good | undefined>()
  let at = 0
  // An empty name parts each good's names from the next one's.
  for (const key of stemKeys(GOODS.map(allNames).join(", , ").split(", "))) {
    if (key) goods.set(key, GOODS[at])
    else at++
  }
  return goods
}

let index: ReturnType<typeof buildIndex> | undefined

/** The good that has a name with this `stemKey`. */
export const goodNamed = (key: string) => (index ??= buildIndex()).get(key)
