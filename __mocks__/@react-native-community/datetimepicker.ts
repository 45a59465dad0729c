import type {
  AndroidNativeProps,
  IOSNativeProps,
} from "@react-native-community/datetimepicker"
import { createElement } from "react"

/** The Android dialogs that were opened, for a test to answer. */
export const dialogs: AndroidNativeProps[] = []

export const DateTimePickerAndroid = {
  open: (dialog: AndroidNativeProps) => void dialogs.push(dialog),
}

export default function DateTimePicker(props: IOSNativeProps) {
  return createElement("DateTimePicker", props)
}
