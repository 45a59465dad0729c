import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"
import { ScrollView, StyleSheet, View, type TextInput } from "react-native"
import { SIZES } from "@/constants/theme"
import { useGoodEntry, type SaveGoods } from "@/hooks/useGoodEntry"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "../AppText"
import { Chip } from "../Chip"
import { ErrorText } from "../forms/ErrorText"
import { Field } from "../forms/Field"
import { IconButton } from "../IconButton"

type Props = { save: SaveGoods; wantedIds: ReadonlySet<string> }

/** Type "2 l milk" and press Enter; the field stays ready for the next. */
export function GoodEntryBar({ save, wantedIds }: Props) {
  const theme = useTheme()
  const input = useRef<TextInput>(null)
  // Not tied to focus: closing on blur would shift the rows under a finger.
  const [isOpen, setIsOpen] = useState(false)
  const { text, type, add, error, hint, suggestions } = useGoodEntry(
    save,
    isOpen,
    wantedIds
  )

  useFocusEffect(useCallback(() => () => setIsOpen(false), []))

  function close() {
    input.current?.blur()
    setIsOpen(false)
  }

  const isClosable = isOpen && !text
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
          onFocus={() => setIsOpen(true)}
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
          onPress={() => {
            if (isClosable) return close()
            input.current?.focus()
            return add()
          }}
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
      {isOpen && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((product) => (
            <Chip
              key={product.id}
              label={product.name}
              aria-label={`Add ${product.name}`}
              shields
              onPress={() => {
                input.current?.focus()
                return add(product)
              }}
            />
          ))}
        </ScrollView>
      )}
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
  chips: { gap: 8, paddingHorizontal: SIZES.gutter },
})
