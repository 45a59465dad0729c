import { newId } from "../common/ids"

const DIGITS = 8

/**
 * Ids for many rows: one uuid whose last digits count up. They need no more
 * calls to the phone, and land side by side in an index rather than all over it.
 */
export function risingIds() {
  const stem = newId().slice(0, -DIGITS)
  let count = 0
  return () => stem + (count++).toString(16).padStart(DIGITS, "0")
}
