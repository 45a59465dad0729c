import { LOOKALIKES } from "@/constants/words/name-words"
import { nameKey } from "@/utils/text/names"
import { stemKey } from "@/utils/text/words"

const lookalikes = new Set(LOOKALIKES.trim().split(/\s*[,/]\s*/))

/** Equal for names of one product: "lime" and "Limes", but not "pepper" and "peppers". */
export function productKey(name: string) {
  const key = nameKey(name)
  return lookalikes.has(key) ? `=${key}` : stemKey(key)
}
