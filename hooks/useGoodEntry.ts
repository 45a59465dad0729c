import { useMemo, useRef, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import type { ItemDraft } from "@/types/recipe"
import type { Result } from "@/types/result"
import { asProduct, describeGood } from "@/utils/goods/suggestions"
import { readTypedGoods } from "@/utils/goods/typed-goods"
import { succeed } from "@/utils/result"
import { useCatalog } from "./useCatalog"

export type SaveGoods = (goods: ItemDraft[]) => Promise<Result>

/** The state of the field that goods are typed into. */
export function useGoodEntry(save: SaveGoods) {
  const catalog = useCatalog()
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

  /** Adds what is typed, with any `productId` in place of its last name. False if that failed. */
  async function add(productId?: string) {
    const typed = unsent.current
    if (!typed.trim() && !productId) return true
    type("")
    const read = readTypedGoods(typed, getCatalog())
    const found = read.ok ? read.value : []
    const drafts = productId
      ? [...found.slice(0, -1), asProduct(productId, found.at(-1))]
      : found
    const saved = read.ok ? await save(drafts) : read
    if (!saved.ok) {
      // Give the text back, before anything typed since.
      type([typed, unsent.current].filter(Boolean).join("; "))
      setOutcome(saved)
      return false
    }
    setOutcome(succeed(`Added ${describeAll(drafts)}`))
    return true
  }

  return {
    text,
    type,
    add,
    goods,
    isEmpty: () => !unsent.current.trim(),
    error: outcome?.ok === false ? outcome.problem.message : undefined,
    hint: describeAll(goods) || (outcome?.ok ? outcome.value : undefined),
  }
}

export type TypedEntry = ReturnType<typeof useGoodEntry>

const describeAll = (goods: ItemDraft[]) =>
  goods.map((good) => describeGood(good, getCatalog())).join(", ")
