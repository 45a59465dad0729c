import { GOODS } from "@/constants/goods"
import { LOOKALIKES, type Language } from "@/constants/goods/words"
import type { Good } from "@/types/goods"
import { stemKey, stemKeys } from "@/utils/text/names"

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

const spellings = new Map<string, Good>()

/** The good with this very English name, or its plural in -s. Most names need no stemming. */
export function goodSpelt(name: string) {
  if (spellings.size === 0)
    for (const good of GOODS)
      for (const one of good.names.split(", ")) spellings.set(one, good)
  const text = name.toLowerCase()
  return LOOKALIKES.has(text)
    ? undefined
    : (spellings.get(text) ?? spellings.get(text.replace(/s$/, "")))
}

/** The language in which a text names a good, unless that is English. */
export function languageOf(text: string, { names, abroad = {} }: Good) {
  if (goodSpelt(text)) return undefined
  const key = stemKey(text)
  const fit = (list = "") =>
    Math.max(
      ...stemKeys(list.split(",")).map((one) =>
        key.includes(one) ? one.length : 0
      )
    )
  const [best] = (Object.keys(abroad) as Language[]).sort(
    (a, b) => fit(abroad[b]) - fit(abroad[a])
  )
  return best && fit(abroad[best]) > fit(names) ? best : undefined
}
