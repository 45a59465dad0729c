import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { CheckMark } from "@/components/CheckMark"
import { Tappable } from "@/components/Tappable"

type Props = {
  text: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

/** Whether a row's text becomes a synonym of its product. */
export function RememberBox({ text, isChecked, onChange }: Props) {
  const label = `Save “${text}” as a synonym`
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.box}
    >
      <CheckMark isChecked={isChecked} />
      <AppText size="caption" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1 },
})
