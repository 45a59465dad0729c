import { READY_COOKED } from "@/constants/goods/words"
import type { Catalog, Lookup, Product, ProductSynonym } from "@/types/catalog"
import type { Good } from "@/types/goods"
import { rowsOf } from "@/utils/catalog/lookup"
import { groupBy } from "@/utils/group-by"
import { rememberingFor } from "@/utils/text/remember"
import { identifyCounted, identifyName, type Identity } from "./identify-name"
import { hasWordOf, stateOf, stateWordOf, wordFor } from "./words"

const USUAL_CAN = 400

const stateIn = (name: string) => stateOf(stateWordOf(name)?.key ?? "")

/** A product's shelf tells what its name leaves open: "thyme" under Spices is dried. */
export function identifyProduct({ name, categoryId }: Product) {
  const plain = identifyCounted(name)
  if (!plain.good || plain.good.shelf === categoryId || stateIn(name))
    return plain
  const { when = {} } = plain.good
  const state = (["fresh", "dried", "tinned", "frozen"] as const).find(
    (one) => when[one] === categoryId
  )
  return state ? identifyName(`${wordFor(state)} ${name}`) : plain
}

/** The figures that still hold for a variety of a good, or for another state of it. */
const figuresOfKind = rememberingFor((identity: Identity): Good | undefined => {
  const kind = identity.good ?? identity.kind
  if (!kind || !("names" in kind)) return undefined
  const parts = hasWordOf(READY_COOKED, identity.name) ? {} : kind.parts
  const lent = { ...kind, parts, kept: undefined }
  const state = identity.state ?? stateIn(identity.name)
  if (!state || state === stateIn(kind.names)) return lent
  if (state === "frozen") return { ...lent, sold: "weight" }
  return state === "tinned"
    ? { ...lent, sold: "can", grams: { can: USUAL_CAN, cup: 240 }, parts: {} }
    : undefined
})

const listed = ({ good, state }: Identity) => (state ? undefined : good)

const byProduct = rememberingFor((synonyms: Lookup<ProductSynonym>) =>
  groupBy(rowsOf(synonyms), ({ productId }) => productId)
)

/** The entry whose figures apply to a product: by its name, its synonyms or its kind. */
export function goodOfProduct(product: Product, catalog: Catalog) {
  const identity = identifyProduct(product)
  return (
    listed(identity) ??
    byProduct(catalog.productSynonyms)
      .get(product.id)
      ?.map(({ text }) => listed(identifyName(text)))
      // A product that "water" stands for is still bought.
      .find((good) => good && good.kept !== Infinity) ??
    figuresOfKind(identity)
  )
}
