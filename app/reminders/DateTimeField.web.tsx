import { StyleSheet, View } from "react-native"
import { FieldFrame, useInputStyle } from "@/components/forms/FieldFrame"
import { SIZES } from "@/constants/theme"
import { useIsDark, useTheme } from "@/hooks/useTheme"
import type { DateTimeProps } from "./DateTimeField"

/** "2027-01-09T17:00" in local time. */
const asTyped = (time: number) =>
  new Date(time - new Date(time).getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 16)

const INPUT = {
  height: SIZES.target,
  border: 0,
  background: "none",
  font: "17px system-ui, sans-serif",
}

export function DateTimeField({ value, onChange, ...frame }: DateTimeProps) {
  const look = {
    ...INPUT,
    color: useTheme().text,
    colorScheme: useIsDark() ? "dark" : "light",
  }
  return (
    <FieldFrame {...frame}>
      <View style={[useInputStyle(frame.error), styles.box]}>
        <input
          type="datetime-local"
          aria-label={frame.label}
          max="9999-12-31T23:59"
          defaultValue={value === null ? "" : asTyped(value)}
          onChange={({ target }) => onChange(Date.parse(target.value) || null)}
          style={look}
        />
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({ box: { paddingVertical: 0 } })
