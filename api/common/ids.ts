import { getRandomValues } from "expo-crypto"
import { v4 } from "uuid"

const ID_BYTES = 16

// Hermes has no global crypto, which uuid would otherwise look for. Each call
// for random bytes leaves JavaScript, so one call serves 64 ids.
let pool = new Uint8Array()

export function newId() {
  if (pool.length === 0) pool = getRandomValues(new Uint8Array(64 * ID_BYTES))
  const random = pool.subarray(0, ID_BYTES)
  pool = pool.subarray(ID_BYTES)
  return v4({ random })
}
