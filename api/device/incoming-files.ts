import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { Linking, Platform } from "react-native"
import { logError } from "@/utils/log-error"

const SHARE_TARGET = /^[\w+.-]+:\/\/expo-sharing\/?$/

function fileIn(url: string) {
  // iOS has no share extension here, and asking it for payloads would throw.
  if (Platform.OS === "ios") return url.startsWith("file://") ? url : undefined
  let address: string | undefined = url
  if (SHARE_TARGET.test(url)) {
    address = getSharedPayloads()[0]?.value
    clearSharedPayloads()
  }
  return address?.startsWith("content://") ? address : undefined
}

/** Calls back with each file that is shared to the app or opened with it, from launch on. */
export function watchIncomingFiles(onFile: (uri: string) => void) {
  function receive(url: string | null) {
    const uri = url && fileIn(url)
    if (uri) onFile(uri)
  }
  Linking.getInitialURL().then(receive).catch(logError)
  const subscription = Linking.addEventListener("url", ({ url }) =>
    receive(url)
  )
  return () => subscription.remove()
}
