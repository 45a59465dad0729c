import { PLURAL } from "@/constants/words/english"
import { MAX_DENOMINATOR, type Numeral } from "@/utils/amounts/read-number"
import {
  factorWords,
  isDash,
  isOneOf,
  numberWords,
  type Token,
} from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"

/** A number in digits or words. Its value is NaN where it cannot be read. */
type Count = Numeral & {
  end: number
  /** What "11/2" is worth if no space was lost from "1 1/2". */
  asWritten?: number
}

const plain = (value: number, end: number): Count => ({
  value,
  asThousands: null,
  end,
})

function readDigits({ text, numeral }: Token, end: number): Count | null {
  // "00 flour"
  if (text === "00") return null
  if (!numeral) return plain(NaN, end)
  const [top = 0, bottom = 0] = /^\d+\/\d+$/.test(text)
    ? text.split("/").map(Number)
    : []
  // "80/20 mince"
  if (top + bottom === 100) return null
  // "200/250 g" and "8/10 olives" are ranges, unlike "7/8 cup".
  if (top > 5 && (bottom > MAX_DENOMINATOR || (bottom > top && bottom % 8))) {
    return plain(Math.max(top, bottom), end)
  }
  const lastDigit = top % 10
  if (top > 10 && bottom <= 8 && lastDigit > 0 && lastDigit < bottom) {
    const mixed = Math.floor(top / 10) + lastDigit / bottom
    return { ...plain(mixed, end), asWritten: numeral.value }
  }
  return { value: numeral.value, asThousands: numeral.asThousands, end }
}

function readWords(tokens: Token[], start: number): Count | null {
  const key = tokens[start]?.key ?? ""
  if (factorWords.has(key)) return plain(1, start)
  const value = numberWords.get(key)
  const next = tokens[start + 1]
  if (value === undefined || (next?.gap === "" && next.kind !== "word"))
    return null
  const ones = value >= 20 ? numberWords.get(next?.key ?? "") : undefined
  return ones && ones < 10
    ? plain(value + ones, start + 2)
    : plain(value, start + 1)
}

/** "And a half" or "y medio", after a number or its unit. */
export function readAddedPart(tokens: Token[], start: number) {
  if (!WORDS.and.has(tokens[start]?.key)) return null
  const count = numberWords.get(tokens[start + 1]?.key ?? "")
  if (count && count < 1) return plain(count, start + 2)
  const at = count ? start + 2 : start + 1
  const part = factorWords.get(tokens[at]?.key ?? "")
  return part ? plain((count ?? 1) * part, at + 1) : null
}

/** "2 and a half", "half a dozen", "three quarters", "a hundred and ten". */
function withFactors(tokens: Token[], count: Count): Count {
  const factorAt = (at: number) => factorWords.get(tokens[at]?.key ?? "")
  let { value, end } = count
  const part = readAddedPart(tokens, end)
  if (part) {
    value += part.value
    end = part.end
  }
  for (;;) {
    const at = WORDS.fillers.end(tokens, end) || end
    const factor = factorAt(at)
    if (!factor || WORDS.namesLikeAmounts.end(tokens, at)) break
    value *= factor
    end = at + 1
  }
  if (factorAt(end - 1) === 100) {
    const rest = readWords(tokens, WORDS.and.skip(tokens, end))
    if (rest) return plain(value + rest.value, rest.end)
  }
  return end === count.end ? count : plain(value, end)
}

/** "3 bean salad" is one thing, where "3 bean burgers" are three. */
function opensName(tokens: Token[], { value, end }: Count) {
  if (value < 3 || !WORDS.countedInNames.end(tokens, end)) return false
  let last = end
  while (
    tokens[last + 1]?.kind === "word" &&
    !WORDS.noteOpeners.end(tokens, last + 1)
  ) {
    if (PLURAL.test(tokens[++last]?.key ?? "")) return false
  }
  return last > end
}

function readSingle(tokens: Token[], start: number) {
  const token = tokens[start]
  if (!token || WORDS.namesLikeAmounts.end(tokens, start)) return null
  const count =
    token.kind === "number"
      ? readDigits(token, start + 1)
      : readWords(tokens, start)
  return !count ||
    WORDS.notCounts.end(tokens, count.end) ||
    opensName(tokens, count)
    ? null
    : withFactors(tokens, count)
}

/** The index after a dash, "to" or both ("3- to 4-pound"), or 0. */
export function rangeSignEnd(tokens: Token[], start: number) {
  let at = isDash(tokens[start]) ? start + 1 : start
  if (isOneOf(tokens[at], "~", "〜", "～")) return at + 1
  if (WORDS.ranges.has(tokens[at]?.key)) at += isDash(tokens[at + 1]) ? 2 : 1
  return at > start ? at : 0
}

/** The number that starts at a token. A range counts as its upper end. */
export function readCount(tokens: Token[], start: number): Count | null {
  const low = readSingle(tokens, start)
  if (!low) return null
  // "2 à 3" is a range, but "half a 400 g tin" is not.
  const isPartOf = low.value < 1 && WORDS.fillers.end(tokens, low.end)
  const signEnd = WORDS.between.has(tokens[start - 1]?.key)
    ? WORDS.and.end(tokens, low.end)
    : !isPartOf && rangeSignEnd(tokens, low.end)
  const high = signEnd ? readSingle(tokens, signEnd) : null
  if (high && !(high.value < low.value)) return high
  // "2/3 + 1/4 cup"
  const added =
    tokens[low.end]?.key === "+" ? readSingle(tokens, low.end + 1) : null
  return added ? plain(low.value + added.value, added.end) : low
}
