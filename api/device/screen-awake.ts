import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

// A browser or a battery saver may refuse, and shopping goes on all the same.
const ignore = () => undefined

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake(reason: string) {
  const active = activateKeepAwakeAsync(reason)
  active.catch(ignore)
  return () => void active.then(() => deactivateKeepAwake(reason)).catch(ignore)
}
