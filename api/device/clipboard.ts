import { getStringAsync } from "expo-clipboard"

/** Empty if pasting was denied, which is all that iOS tells of a denial. */
export const readClipboard = () => getStringAsync().catch(() => "")
