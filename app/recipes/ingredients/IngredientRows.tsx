import { useMemo, useState, type ReactNode } from "react"
import type { ScrollViewProps } from "react-native"
import { useStore } from "zustand"
import { Band } from "@/components/Band"
import { FormScroll } from "@/components/forms/FormScroll"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { report } from "@/hooks/useToast"
import type { LeftOutLine } from "@/types/review"
import { checkRows } from "@/utils/review/check-rows"
import { withLineRestored } from "@/utils/review/read-rows"
import { doubtfulPlaces, sectionsOf } from "@/utils/review/sections"
import { tidyName } from "@/utils/text/names"
import { AddField } from "./AddField"
import { IngredientRow } from "./IngredientRow"
import type { IngredientEditor } from "./useIngredientEditor"

type Props = {
  editor: IngredientEditor
  /** The form's other fields, which scroll with the rows. */
  above: ReactNode
  below: ReactNode
}

const formScroll = (props: ScrollViewProps) => <FormScroll {...props} />

function SkippedRow(props: { line: LeftOutLine; editor: IngredientEditor }) {
  const { line, editor } = props
  const text = tidyName(line.source)
  function restore() {
    return report(
      editor.tryUpdate(
        (review, catalog) => withLineRestored(review, line, catalog),
        "Restored as an ingredient"
      )
    )
  }
  return (
    <Row
      title={text}
      tone="muted"
      aria-label={`Restore ${text}`}
      trailing={<Icon name="add" tone="accent" />}
      shields
      onPress={restore}
    />
  )
}

/** The body of a recipe form: editable rows, skipped lines and the field that adds. */
export function IngredientRows({ editor, above, below }: Props) {
  const review = useStore(editor.state, (state) => state.review)
  const checked = useMemo(
    () => checkRows(review, editor.catalog()),
    [review, editor]
  )
  // Fixed at the start, so that a row does not move when it is answered.
  const [listedFirst] = useState(() => doubtfulPlaces(checked))
  const items = useMemo(
    () => sectionsOf(checked, review.skipped, listedFirst),
    [checked, review.skipped, listedFirst]
  )

  return (
    <RowList
      data={items}
      // A screenful: rows with a question are twice as tall.
      initialNumToRender={listedFirst.size > 3 ? 5 : 8}
      windowSize={11}
      // Clipping would take the focus from a field that scrolls out of sight.
      removeClippedSubviews={false}
      automaticallyAdjustKeyboardInsets={false}
      renderScrollComponent={formScroll}
      ListHeaderComponent={<>{above}</>}
      ListFooterComponent={
        <>
          <AddField editor={editor} />
          {below}
        </>
      }
      renderItem={({ item }) =>
        "title" in item ? (
          <Band title={item.title} />
        ) : "line" in item ? (
          <SkippedRow line={item.line} editor={editor} />
        ) : (
          <IngredientRow {...item.checked} editor={editor} />
        )
      }
    />
  )
}
