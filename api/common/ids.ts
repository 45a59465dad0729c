import { getRandomValues } from "expo-crypto"
import { v4 } from "uuid"

// Hermes has no global crypto, which uuid would otherwise look for.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) })
