import { stemKey } from "@/utils/text/names"
import type { RowIdentity } from "./identify-row"
import { isIn, remarksOf, stateOf, textOfWords, wordsOf } from "./words"

/** What sets a row's name apart from a product's with the same noun: "heavy" cream. */
function ownWords({ name, good }: RowIdentity, productName: string) {
  const [own, theirs] = [wordsOf(name), wordsOf(productName)]
  if (!good || own.at(-1)?.key !== theirs.at(-1)?.key) return ""
  const named = stemKey(productName)
  return textOfWords(
    own.filter(
      ({ key }) =>
        !named.includes(key) && !stateOf(key) && !isIn(good.idle, key)
    )
  )
}

/** A row's note, after those of its words that a product's name would lose. */
export function noteBeside(productName: string, row: RowIdentity) {
  const remarks = [...row.remarks, ownWords(row, productName)].filter(Boolean)
  if (remarks.length === 0) return row.note
  const named = wordsOf(productName).map(({ key }) => key)
  const noted = remarksOf(row.note.toLowerCase())
  const isLost = (remark: string) =>
    !noted.includes(remark.toLowerCase()) &&
    !wordsOf(remark).every(({ key }) => named.includes(key))
  return [...remarks.filter(isLost), row.note].filter(Boolean).join(", ")
}
