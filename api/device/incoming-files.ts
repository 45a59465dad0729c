import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { Linking, Platform } from "react-native"
import { logError } from "@/utils/log-error"

function fileIn(url: string | null) {
  // iOS has no share extension here, and asking it for payloads would throw.
  if (Platform.OS === "ios") return url?.startsWith("file://") ? url : undefined
  // Whatever the address: a share that wakes a killed app comes without one.
  const [shared] = getSharedPayloads()
  if (shared) clearSharedPayloads()
  return [url, shared?.value].find((uri) => uri?.startsWith("content://"))
}

/** Calls back with each file that is shared to the app or opened with it, from launch on. */
export function watchIncomingFiles(onFile: (uri: string) => void) {
  function receive(url: string | null) {
    const uri = fileIn(url)
    if (uri) onFile(uri)
  }
  Linking.getInitialURL().then(receive).catch(logError)
  const subscription = Linking.addEventListener("url", ({ url }) =>
    receive(url)
  )
  return () => subscription.remove()
}
