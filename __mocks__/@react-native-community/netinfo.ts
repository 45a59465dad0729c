type Listener = (state: { isConnected: boolean | null }) => void
type Configuration = { reachabilityShouldRun?: () => boolean }

const listeners = new Set<Listener>()
let configuration: Configuration = {}

export const network = {
  isConnected: true as boolean | null,
  /** Whether the real library would have asked a server if it is reachable. */
  hasPolled: false,
  set(isConnected: boolean | null) {
    network.isConnected = isConnected
    for (const listener of listeners) listener({ isConnected })
  },
}

export function configure(next: Configuration) {
  configuration = next
}

export function addEventListener(listener: Listener) {
  network.hasPolled ||= configuration.reachabilityShouldRun?.() ?? true
  listeners.add(listener)
  listener({ isConnected: network.isConnected })
  return () => void listeners.delete(listener)
}
