import { useMemo, useRef, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import type { Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import type { Result } from "@/types/result"
import {
  completeGood,
  describeGood,
  usualGoods,
} from "@/utils/goods/suggestions"
import { readTypedGoods } from "@/utils/goods/typed-goods"
import { succeed } from "@/utils/result"
import { useCatalog } from "./useCatalog"
import { usePurchases } from "./usePurchases"

/** Saves goods. May return a remark to show after "Added". */
export type SaveGoods = (
  goods: ItemDraft[]
) => Promise<Result<string | undefined>>

/** The state of the field that goods are typed into. */
export function useGoodEntry(
  save: SaveGoods,
  isOpen: boolean,
  wantedIds: ReadonlySet<string>
) {
  const catalog = useCatalog()
  const purchases = usePurchases(isOpen)
  const [text, setText] = useState("")
  const [outcome, setOutcome] = useState<Result<string>>()
  // A second Enter can arrive before the emptied field has rendered.
  const unsent = useRef("")

  function type(typed: string) {
    unsent.current = typed
    setText(typed)
    setOutcome(undefined)
  }

  // An empty field is not read, so launch does not load the parser.
  const reading = useMemo(
    () => (text ? readTypedGoods(text, catalog) : undefined),
    [text, catalog]
  )
  const goods = reading?.ok ? reading.value : []
  const last = goods.at(-1)

  /** Adds what is typed, with `product` in place of its last name if one is given. */
  async function add(product?: Product) {
    const typed = unsent.current
    if (!typed.trim() && !product) return
    type("")
    const read = readTypedGoods(typed, getCatalog())
    const drafts: ItemDraft[] = read.ok ? read.value : []
    if (product) {
      const amount = drafts.pop() ?? {
        quantity: null,
        unitId: null,
        size: null,
        note: "",
      }
      drafts.push({
        ...amount,
        product: { kind: "known", productId: product.id },
      })
    }
    const saved = read.ok ? await save(drafts) : read
    if (!saved.ok) {
      // Give the text back, before anything typed since.
      type([typed, unsent.current].filter(Boolean).join("; "))
      return setOutcome(saved)
    }
    setOutcome(
      succeed(
        [`Added ${describeAll(drafts)}`, saved.value].filter(Boolean).join(". ")
      )
    )
  }

  return {
    text,
    type,
    add,
    error: outcome?.ok === false ? outcome.problem.message : undefined,
    hint: last ? describeAll(goods) : outcome?.ok ? outcome.value : undefined,
    suggestions: last
      ? completeGood(last, catalog, purchases)
      : text.trim()
        ? []
        : usualGoods(catalog, purchases, wantedIds),
  }
}

const describeAll = (goods: ItemDraft[]) =>
  goods.map((good) => describeGood(good, getCatalog())).join(", ")
