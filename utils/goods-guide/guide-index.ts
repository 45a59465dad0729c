import { GOODS } from "@/constants/goods"
import type { Good } from "@/types/goods"
import { stemKeys } from "@/utils/text/names"

/** Every name of a good, in any language. */
export const namesOf = ({ names, abroad }: Good) =>
  (abroad ? `${names}, ${Object.values(abroad).join(", ")}` : names).split(", ")

function buildIndex() {
  const names = GOODS.map(namesOf)
  const keys = stemKeys(names.flat())
  const goods = new Map<string | undefined, Good>()
  let at = 0
  GOODS.forEach((good, place) =>
    names[place]?.forEach(() => goods.set(keys[at++], good))
  )
  return goods
}

let index: ReturnType<typeof buildIndex> | undefined

/** The good that has a name with this `stemKey`. */
export const goodNamed = (key: string) => (index ??= buildIndex()).get(key)
