import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { toggled } from "@/utils/toggled"
import { Button } from "../Button"
import { RowList } from "../RowList"
import { Stack } from "../Stack"

/** What makes a `ChoiceRow` one of the checklist's. */
export type Choice = {
  role: "checkbox"
  isChecked: boolean
  onPress: () => void
}

type Props<T> = {
  header?: ReactElement | null
  items: T[]
  /** The ids that start ticked; otherwise all. */
  initial?: Iterable<string>
  renderRow: (item: T, choice: Choice) => ReactElement
  submitLabel: (count: number) => string
  allowsNone?: boolean
  onSubmit: (chosen: T[]) => unknown
}

/** A sheet's rows to tick, over the button that acts on the ticked ones. */
export function Checklist<T extends { id: string }>(props: Props<T>) {
  const { items, initial, renderRow, submitLabel, onSubmit } = props
  const all = items.map(({ id }) => id)
  const [ticked, setTicked] = useState(() => new Set(initial ?? all))
  const chosen = items.filter(({ id }) => ticked.has(id))
  const hasAny = chosen.length > 0

  return (
    <>
      <RowList
        data={items}
        extraData={ticked}
        ListHeaderComponent={props.header}
        renderItem={({ item }) =>
          renderRow(item, {
            role: "checkbox",
            isChecked: ticked.has(item.id),
            onPress: () => setTicked((ids) => toggled(ids, item.id)),
          })
        }
      />
      <Stack row padded style={styles.buttons}>
        {items.length > 1 && (
          <Button
            kind="plain"
            label={hasAny ? "Select none" : "Select all"}
            onPress={() => setTicked(new Set(hasAny ? [] : all))}
          />
        )}
        <Button
          label={submitLabel(chosen.length)}
          disabled={!hasAny && !props.allowsNone}
          style={styles.submit}
          onPress={() => onSubmit(chosen)}
        />
      </Stack>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap", justifyContent: "center", rowGap: 0 },
  submit: { flexGrow: 1, flexShrink: 1 },
})
