import { useEffect, useRef } from "react"
import { StyleSheet, type TextInput } from "react-native"
import { useStore } from "zustand"
import { Button } from "@/components/Button"
import { ErrorText } from "@/components/forms/ErrorText"
import { Field } from "@/components/forms/Field"
import { Stack } from "@/components/Stack"
import { SIZES } from "@/constants/theme"
import { placeAtEnd } from "@/utils/review/places"
import { askForHeading } from "./HeadingRow"
import type { IngredientEditor } from "./useIngredientEditor"

/** Takes one typed line or a pasted block. */
export function AddField({ editor }: { editor: IngredientEditor }) {
  const typed = useStore(editor.state, (state) => state.typed)
  const error = useStore(editor.state, (state) => state.typedError)
  const input = useRef<TextInput>(null)

  // Save can be refused over this field while it is out of sight.
  useEffect(() => {
    if (error) input.current?.focus()
  }, [error])

  function onChangeText(text: string) {
    // In a browser, Enter in the middle of a line would cut it in two.
    editor.setTyped(
      text.replace("\n", "") === typed && !typed.includes("\n") ? typed : text
    )
    // A line break is a paste or the Enter key. A refused block stays, to be cut down.
    if (/[\r\n]/.test(text) && !/[\r\n]/.test(typed)) editor.addTyped()
  }

  return (
    <Stack padded style={styles.frame}>
      <Stack row style={styles.line}>
        <Field
          ref={input}
          label="Add ingredients"
          placeholder="2 eggs, or paste a list"
          // A one-line field would flatten a pasted block.
          multiline
          submitBehavior="submit"
          returnKeyType="done"
          autoCapitalize="none"
          value={typed}
          onChangeText={onChangeText}
          onSubmitEditing={editor.addTyped}
          frameStyle={styles.field}
          style={styles.input}
        />
        <Button kind="outline" label="Add" onPress={editor.addTyped} />
      </Stack>
      <ErrorText message={error} />
      <Button
        kind="plain"
        icon="title"
        label="Add a heading"
        style={styles.heading}
        onPress={() => askForHeading(editor, placeAtEnd(editor.current()))}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  line: { alignItems: "flex-end" },
  field: { flex: 1 },
  heading: { alignSelf: "flex-start", paddingHorizontal: 0 },
  input: { minHeight: SIZES.target, maxHeight: 160 },
})
