import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

const TAG = "shopping"

// A browser or a battery saver may refuse, and shopping goes on all the same.
const ignore = () => undefined

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake() {
  const active = activateKeepAwakeAsync(TAG)
  active.catch(ignore)
  return () => void active.then(() => deactivateKeepAwake(TAG)).catch(ignore)
}
