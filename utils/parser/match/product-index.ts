import type { Catalog, Lookup, Product } from "@/types/catalog"
import { stemKeys } from "@/utils/text/names"
import { rememberingFor } from "@/utils/text/remember"

/** A product's name or one of its synonyms, and the `stemKey` of that text. */
export type KnownName = { text: string; key: string; product: Product }

type NameRow = { id: string; productId?: string }

// Reading thousands of names is slow, so one search through all their keys,
// each on a line of its own, narrows the field first.
const indexOf = rememberingFor((lookup: Lookup<NameRow>) => {
  const texts = [...lookup.byKey.keys()]
  const keys = stemKeys(texts)
  const textsByKey = new Map<string, string[]>()
  texts.forEach((text, at) => {
    const key = keys[at] ?? ""
    textsByKey.set(key, textsByKey.get(key)?.concat(text) ?? [text])
  })
  return { lines: `\n${[...textsByKey.keys()].join("\n")}\n`, textsByKey }
})

/** The names whose key holds these letters and passes the test. "\n" is a key's start. */
export function namesWith(
  letters: string,
  catalog: Catalog,
  passes: (key: string) => boolean = () => true
) {
  const found: KnownName[] = []
  if (!letters.trim()) return found
  const lookups: Lookup<NameRow>[] = [catalog.products, catalog.productSynonyms]
  for (const lookup of lookups) {
    const { lines, textsByKey } = indexOf(lookup)
    for (let at = lines.indexOf(letters); at >= 0;) {
      const end = lines.indexOf("\n", at + 1)
      const key = lines.slice(lines.lastIndexOf("\n", at) + 1, end)
      for (const text of (passes(key) && textsByKey.get(key)) || []) {
        const row = lookup.byKey.get(text)
        const product =
          row && catalog.products.byId.get(row.productId ?? row.id)
        if (product) found.push({ text, key, product })
      }
      at = lines.indexOf(letters, end)
    }
  }
  return found
}
