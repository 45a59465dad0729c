import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { ErrorText } from "@/components/forms/ErrorText"
import { Field } from "@/components/forms/Field"
import { IconButton } from "@/components/IconButton"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { readAddress } from "@/utils/browser/address"

type Props = {
  url: string
  /** Why no address can be opened just now. */
  obstacle: string | null
  onOpen: (url: string) => void
  onBack?: () => void
  onForward?: () => void
}

type Draft = { text: string; url: string; error?: string }

export function AddressBar({
  url,
  obstacle,
  onOpen,
  onBack,
  onForward,
}: Props) {
  const theme = useTheme()
  const [typed, setTyped] = useState<Draft>()
  const [isFocused, setFocused] = useState(false)
  // A page that moves on while the user types must not take their text.
  const draft = isFocused || typed?.url === url ? typed : undefined
  const text = draft?.text ?? url

  function submit() {
    const address = readAddress(text)
    if (!address.ok)
      return setTyped({ text, url, error: address.problem.message })
    if (obstacle) return setTyped({ text, url, error: obstacle })
    setTyped(undefined)
    onOpen(address.value)
  }

  return (
    <View style={[styles.bar, { backgroundColor: theme.sheet }]}>
      <View style={styles.row}>
        <Arrow icon="arrow-back" label="Go back" onPress={onBack} />
        <Arrow icon="arrow-forward" label="Go forward" onPress={onForward} />
        <Field
          hideLabel
          label="Web address"
          placeholder="Web address"
          frameStyle={styles.field}
          value={text}
          onChangeText={(next) => setTyped({ text: next, url })}
          onFocus={() => {
            setTyped(draft)
            setFocused(true)
          }}
          onBlur={() => setFocused(false)}
          onSubmitEditing={submit}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
      {!!draft?.error && (
        <View style={styles.error}>
          <ErrorText message={draft.error} />
        </View>
      )}
    </View>
  )
}

function Arrow(props: {
  icon: "arrow-back" | "arrow-forward"
  label: string
  onPress?: () => void
}) {
  return (
    <IconButton
      tone="text"
      size={30}
      style={styles.arrow}
      disabled={!props.onPress}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 4, paddingRight: SIZES.gap },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
  arrow: { width: 52, height: 52 },
  field: { flex: 1, marginLeft: 4 },
  error: { paddingLeft: SIZES.gutter - 4, paddingBottom: 6 },
})
