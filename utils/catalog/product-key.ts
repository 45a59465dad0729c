import { identifyCounted } from "@/utils/goods-guide/identify-name"
import { stemKey } from "@/utils/text/names"

/**
 * Equal for names of one product: "scallion" and "Spring onions", but neither
 * "pepper" and "peppers" nor two varieties that the user has spelt out.
 */
export function productKey(name: string) {
  const { key, remarks } = identifyCounted(name)
  return [key, ...remarks.map(stemKey)].join("+")
}
