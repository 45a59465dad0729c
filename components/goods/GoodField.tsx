import type { ReactNode, RefObject } from "react"
import { StyleSheet, View, type TextInput } from "react-native"
import { SIZES } from "@/constants/theme"
import type { TypedEntry } from "@/hooks/useGoodEntry"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "../AppText"
import { ErrorText } from "../forms/ErrorText"
import { Field } from "../forms/Field"
import { IconButton } from "../IconButton"

type Props = {
  entry: TypedEntry
  input: RefObject<TextInput | null>
  /** For a field that shares its screen. Without this it starts focused and stays open. */
  folding?: { isOpen: boolean; setIsOpen: (isOpen: boolean) => void }
  children?: ReactNode
}

/** Type "2 l milk" and press Enter; the field stays ready for the next. */
export function GoodField({ entry, input, folding, children }: Props) {
  const theme = useTheme()
  const { text, type, add, error, hint } = entry
  const isOpen = folding?.isOpen ?? true
  const isClosable = folding?.isOpen && !text

  function press() {
    if (!isClosable) {
      input.current?.focus()
      return add()
    }
    input.current?.blur()
    folding.setIsOpen(false)
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: theme.sheet, borderColor: theme.divider },
      ]}
    >
      <View style={styles.entry}>
        <Field
          ref={input}
          label="Type a good"
          hideLabel
          placeholder="Type a good, like 2 l milk"
          value={text}
          onChangeText={type}
          autoFocus={!folding}
          onFocus={() => folding?.setIsOpen(true)}
          onSubmitEditing={() => add()}
          // The phone reads the first of these, and the web the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          enterKeyHint="done"
          autoCapitalize="none"
          frameStyle={styles.grow}
        />
        <IconButton
          icon={isClosable ? "expand-less" : "add"}
          label={isClosable ? "Done typing" : "Add typed good"}
          tone="accent"
          shields={isOpen || !!text}
          onPress={press}
        />
      </View>
      {(isOpen || !!error) && (
        <View style={styles.note}>
          <ErrorText message={error} />
          {!error && (
            <AppText
              role="status"
              size="caption"
              tone="muted"
              numberOfLines={4}
            >
              {hint ?? "Press Enter after each one."}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 6, borderBottomWidth: StyleSheet.hairlineWidth },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
  },
  grow: { flex: 1 },
  note: { paddingHorizontal: SIZES.gutter, paddingTop: 4 },
})
