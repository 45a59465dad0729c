import { useMemo, useRef, useState, type ReactNode } from "react"
import {
  StyleSheet,
  View,
  type FlatList,
  type ScrollViewProps,
} from "react-native"
import { useStore } from "zustand"
import type { IngredientEditor } from "@/hooks/useIngredientEditor"
import { shieldTaps } from "@/hooks/useTapShield"
import { report } from "@/hooks/useToast"
import type { LeftOutLine } from "@/types/review"
import { checkRows } from "@/utils/review/check-rows"
import { withLineRestored } from "@/utils/review/read-rows"
import { doubtfulPlaces, sectionsOf } from "@/utils/review/sections"
import { tidyName } from "@/utils/text/names"
import { Band } from "../Band"
import { FormScroll } from "../forms/FormScroll"
import { Icon } from "../Icon"
import { Row } from "../Row"
import { RowList } from "../RowList"
import { AddField } from "./AddField"
import { IngredientRow } from "./IngredientRow"

/** `scrollHere` brings these fields to the top, clear of the keyboard. */
export type FieldsBelow = (scrollHere: () => void) => ReactNode

type Props = {
  editor: IngredientEditor
  /** The form's other fields, which scroll with the rows. */
  above: ReactNode
  below: FieldsBelow
}

const formScroll = (props: ScrollViewProps) => <FormScroll {...props} />

function SkippedRow(props: { line: LeftOutLine; editor: IngredientEditor }) {
  const { line, editor } = props
  const text = tidyName(line.source)
  function restore() {
    shieldTaps()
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
      onPress={restore}
    />
  )
}

function Below(props: {
  fields: FieldsBelow
  scrollTo: (view: View | null) => void
}) {
  const [view, setView] = useState<View | null>(null)
  return (
    <View ref={setView} collapsable={false}>
      {props.fields(() => props.scrollTo(view))}
    </View>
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

  const list = useRef<FlatList>(null)
  const frame = useRef<View>(null)
  const offset = useRef(0)
  function scrollTo(target: View | null) {
    frame.current?.measureInWindow((_, top) =>
      target?.measureInWindow((_, y) =>
        list.current?.scrollToOffset({ offset: offset.current + y - top })
      )
    )
  }

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <RowList
        ref={list}
        onScroll={({ nativeEvent }) =>
          (offset.current = nativeEvent.contentOffset.y)
        }
        data={items}
        initialNumToRender={8}
        windowSize={11}
        // Clipping would take the focus from a field that scrolls out of sight.
        removeClippedSubviews={false}
        automaticallyAdjustKeyboardInsets={false}
        renderScrollComponent={formScroll}
        ListHeaderComponent={<>{above}</>}
        ListFooterComponent={
          <>
            <AddField editor={editor} />
            <Below fields={below} scrollTo={scrollTo} />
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
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
