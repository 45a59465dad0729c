import { readAddress } from "@/utils/browser/address"
import { validate } from "@/utils/validation/fields"
import { sourceSchema } from "@/utils/validation/source"

/** A page's address, less its password and query if it can't be stored with them. */
export function storableAddress(url: string) {
  const bare = url.replace(/[?#].*/, "").replace(/\/\/[^/]*@/, "//")
  return [url, bare].find((one) => readAddress(one).ok) ?? ""
}

/** The source of an import, from its address field. A blank one gives none. */
export const readSource = (address: string) =>
  validate(sourceSchema, {
    sourceType: address.trim() ? "web" : "none",
    sourceUrl: address,
  })
