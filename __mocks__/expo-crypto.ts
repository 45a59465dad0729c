import { randomFillSync } from "node:crypto"

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes)
