import type { Catalog, Lookup, Product, ProductSynonym } from "@/types/catalog"
import type { Good, SoldAs } from "@/types/goods"
import { identifyCounted, identifyName, type Identity } from "./identify-name"
import { stateOf, wordFor, wordsOf } from "./words"

const USUAL_CAN = 400

const stateIn = (name: string) =>
  wordsOf(name)
    .map(({ key }) => stateOf(key))
    .find(Boolean)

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
function borrow(good: Good, state: SoldAs | undefined): Good | undefined {
  const lent = { ...good, kept: undefined }
  if (!state) return lent
  if (state === "frozen") return { ...lent, sold: "weight" }
  return state === "tinned"
    ? { ...lent, sold: "can", grams: { can: USUAL_CAN, cup: 240 }, parts: {} }
    : undefined
}

const borrowed = new WeakMap<Identity, Good | undefined>()

function figuresOfKind(identity: Identity) {
  if (!borrowed.has(identity)) {
    const kind = identity.good ?? identity.kind
    const state = identity.state ?? stateIn(identity.name)
    const isGood = kind && "names" in kind
    const isItsOwn = isGood && state === stateIn(kind.names)
    borrowed.set(
      identity,
      isGood ? borrow(kind, isItsOwn ? undefined : state) : undefined
    )
  }
  return borrowed.get(identity)
}

const listed = ({ good, state }: Identity) => (state ? undefined : good)

const synonymTexts = new WeakMap<object, Map<string, string[]>>()

function synonymsOf({ id }: Product, synonyms: Lookup<ProductSynonym>) {
  let texts = synonymTexts.get(synonyms)
  if (!texts) {
    synonymTexts.set(synonyms, (texts = new Map<string, string[]>()))
    for (const { productId, text } of synonyms.byId.values())
      texts.set(productId, [...(texts.get(productId) ?? []), text])
  }
  return texts.get(id) ?? []
}

/** The entry whose figures apply to a product: by its name, its synonyms or its kind. */
export function goodOfProduct(product: Product, catalog: Catalog) {
  const identity = identifyProduct(product)
  return (
    listed(identity) ??
    synonymsOf(product, catalog.productSynonyms)
      .map((text) => listed(identifyName(text)))
      // A product that "water" stands for is still bought.
      .find((good) => good && good.kept !== Infinity) ??
    figuresOfKind(identity)
  )
}
