import { useDeferredValue, useMemo, useState, type ReactNode } from "react"
import { useStore } from "zustand"
import { Band } from "@/components/Band"
import { FormScroll } from "@/components/forms/FormScroll"
import { checkRows } from "@/utils/review/check-rows"
import { doubtfulPlaces, listItemsOf } from "@/utils/review/list-items"
import { AddField } from "./AddField"
import { HeadingRow } from "./HeadingRow"
import { IngredientRow } from "./IngredientRow"
import { SkippedLines } from "./SkippedLines"
import type { IngredientEditor } from "./useIngredientEditor"

type Props = {
  editor: IngredientEditor
  servings: number
  /** The form's other fields, which scroll with the rows. */
  above: ReactNode
  below: ReactNode
}

const SCREENFUL = 9

/** The body of a recipe form: editable rows, skipped lines and the field that adds. */
export function IngredientRows({ editor, servings, above, below }: Props) {
  const review = useStore(editor.state, (state) => state.review)
  const checked = useMemo(
    () => checkRows(review, editor.catalog()),
    [review, editor]
  )
  // Fixed at the start, so that a row does not move when it is answered.
  const [listedFirst] = useState(() => doubtfulPlaces(checked))
  const items = useMemo(
    () => listItemsOf(checked, review.headings, listedFirst),
    [checked, review.headings, listedFirst]
  )
  // The top is drawn at once, and the rest follows without holding up a touch.
  const isWhole = useDeferredValue(true, false)

  return (
    <FormScroll>
      {above}
      {(isWhole ? items : items.slice(0, SCREENFUL)).map((item) =>
        "band" in item ? (
          <Band key={item.id} title={item.band} />
        ) : "heading" in item ? (
          <HeadingRow key={item.id} heading={item.heading} editor={editor} />
        ) : (
          <IngredientRow
            key={item.id}
            {...item.checked}
            // Other rows need not be drawn again as the servings are typed.
            servings={item.checked.row.isPerPerson ? servings : 1}
            editor={editor}
          />
        )
      )}
      {isWhole && (
        <>
          <SkippedLines review={review} editor={editor} />
          <AddField editor={editor} />
          {below}
        </>
      )}
    </FormScroll>
  )
}
