import { addEventListener, configure } from "@react-native-community/netinfo"

// By default the library polls a server, on iOS and on the web.
configure({ reachabilityShouldRun: () => false })

/** Calls back at once and on each change. An unknown state counts as online. */
export const watchOffline = (listener: (isOffline: boolean) => void) =>
  addEventListener(({ isConnected }) => listener(isConnected === false))
