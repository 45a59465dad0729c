import { useEffect, useState } from "react"
import { createStore } from "zustand/vanilla"
import { getCatalog } from "@/api/catalog/catalog-state"
import { hideToast, showToast, useToast } from "@/hooks/useToast"
import type { Catalog } from "@/types/catalog"
import type { Result } from "@/types/result"
import type { Doubt, Review } from "@/types/review"
import { fail, succeed } from "@/utils/result"
import { checkRows, draftOfReview } from "@/utils/review/check-rows"
import { draftCatalog } from "@/utils/review/draft-catalog"
import { withText } from "@/utils/review/read-rows"

type State = {
  review: Review
  /** What is in the field that adds rows, and why it was refused. */
  typed: string
  typedError: string | null
}

/** A guess is only saved once the user has had it in sight. */
const isGuess = (doubt: Doubt | null) =>
  doubt === "spelling" || doubt === "number" || doubt === "unit"

function createEditor(initial: Review) {
  const state = createStore<State>(() => ({
    review: initial,
    typed: "",
    typedError: null,
  }))
  const current = () => state.getState().review
  let undoToast: unknown
  const catalog = () => draftCatalog(current(), getCatalog())

  function withdrawUndo() {
    if (useToast.getState() === undoToast) hideToast()
  }

  /** With `done`, says so and offers Undo until the next change. */
  function update(edit: (review: Review) => Review, done?: string) {
    const before = current()
    const review = edit(before)
    // The second half of a double tap must not take the first one's Undo.
    if (review === before) return
    withdrawUndo()
    state.setState({ review })
    if (!done) return
    showToast(done, { label: "Undo", run: () => update(() => before) })
    undoToast = useToast.getState()
  }

  function tryUpdate(
    edit: (review: Review, catalog: Catalog) => Result<Review>,
    done?: string
  ) {
    const result = edit(current(), catalog())
    if (result.ok) update(() => result.value, done)
    return result
  }

  const setTyped = (typed: string) =>
    state.setState({ typed, typedError: null })

  /** Turns the field's text into rows. Refused text stays in the field. */
  function addTyped() {
    const { typed } = state.getState()
    const result = tryUpdate((review, now) => withText(review, typed, now))
    if (result.ok) setTyped("")
    else
      state.setState({
        typed: typed.trimEnd(),
        typedError: result.problem.message,
      })
    return result
  }

  /** What Save writes, with any text still in the field. */
  function finish(servings: number) {
    const known = new Set(current().rows)
    if (!addTyped().ok) return fail("Check the text under “Add ingredients”.")
    const review = current()
    const open = checkRows(review, catalog()).find(
      ({ row, doubt }) =>
        doubt === "takenName" || (isGuess(doubt) && !known.has(row))
    )
    if (open) return fail(`Check “${open.row.name}”, then save again.`)
    return succeed(draftOfReview(review, servings, catalog()))
  }

  return {
    state,
    initial,
    current,
    catalog,
    update,
    tryUpdate,
    setTyped,
    addTyped,
    finish,
    withdrawUndo,
  }
}

export type IngredientEditor = ReturnType<typeof createEditor>

/** The unsaved ingredients of one form. Rows and sheets all change it directly. */
export function useIngredientEditor(start: () => Review) {
  const [editor] = useState(() => createEditor(start()))
  useEffect(() => editor.withdrawUndo, [editor])
  return editor
}
