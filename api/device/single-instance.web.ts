// Long enough for the page before a reload to let go.
const PATIENCE_MS = 1500

let isHeld = false

/** Only one tab can open the database. It keeps the lock until it closes. */
export const claimDatabase = () =>
  new Promise<boolean>((resolve) => {
    if (isHeld) return resolve(true)
    const signal = AbortSignal.timeout(PATIENCE_MS)
    navigator.locks
      .request("database", { signal }, () => {
        isHeld = true
        resolve(true)
        return new Promise(() => undefined)
      })
      .catch(() => resolve(false))
  })
