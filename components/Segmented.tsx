import { StyleSheet, View } from "react-native"
import { Chip } from "./Chip"

type Props<T> = {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange: (value: T) => unknown
}

/** One of a few choices, all in sight. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
})
