import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker"
import { Platform, StyleSheet } from "react-native"
import { FieldFrame, type FrameProps } from "@/components/forms/FieldFrame"
import { PickerField } from "@/components/forms/PickerField"
import { Stack } from "@/components/Stack"
import { useTheme } from "@/hooks/useTheme"
import { formatClock, formatDay } from "@/utils/reminders/format-due"

export type DateTimeProps = FrameProps & {
  /** Milliseconds since 1970; null while a typed date is incomplete. */
  value: number | null
  onChange: (value: number | null) => void
}

export function DateTimeField({ value, onChange, ...frame }: DateTimeProps) {
  const { accent } = useTheme()
  const date = value === null ? new Date() : new Date(value)
  const picker = {
    value: date,
    onValueChange: (_: unknown, chosen: Date) =>
      onChange(chosen.setSeconds(0, 0)),
  }
  if (Platform.OS === "ios") {
    return (
      <FieldFrame {...frame}>
        <DateTimePicker
          {...picker}
          mode="datetime"
          display="compact"
          accentColor={accent}
          accessibilityLabel={frame.label}
          style={styles.compact}
        />
      </FieldFrame>
    )
  }
  // Android has a dialog for each half, and each keeps the other half as it was.
  return (
    <FieldFrame {...frame} hideLabel>
      <Stack row>
        <PickerField
          label="Date"
          value={formatDay(date.getTime())}
          frameStyle={styles.day}
          onPress={() =>
            DateTimePickerAndroid.open({
              ...picker,
              mode: "date",
              minimumDate: new Date(),
            })
          }
        />
        <PickerField
          label="Time"
          value={formatClock(date.getTime())}
          frameStyle={styles.clock}
          onPress={() =>
            DateTimePickerAndroid.open({ ...picker, mode: "time" })
          }
        />
      </Stack>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  compact: { alignSelf: "flex-start", minHeight: 44 },
  day: { flex: 5 },
  clock: { flex: 4 },
})
