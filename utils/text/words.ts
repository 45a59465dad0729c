import { singular } from "pluralize"
import { searchKey } from "./names"

// `singular` tries dozens of patterns, and a kitchen's vocabulary is small.
const stems = new Map<string, string>()
const MAX_STEMS = 20_000

function stemOf(word: string) {
  let stem = stems.get(word)
  if (stem === undefined) {
    // Folding the ending lets "chillies" meet "chilli", and "cookies" "cookie".
    stem = singular(word).replace(/(?<=...)(?:ie|y)$/, "i")
    if (stems.size >= MAX_STEMS) stems.clear()
    stems.set(word, stem)
  }
  return stem
}

/** The words of a text, each in one form for any case, accent or number. */
export const stemsOf = (text: string) =>
  (
    searchKey(text)
      .replace(/['’]/g, "")
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  ).map(stemOf)

/** Equal for "Lime" and "limes". */
export const stemKey = (text: string) =>
  stemsOf(text).join(" ") || searchKey(text)
