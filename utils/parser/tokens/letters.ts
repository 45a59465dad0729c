// Each pattern with \p{L} takes milliseconds to compile, and the first typed
// good would wait for them all.

/** For a character class under the u flag: the blocks that hold letters. */
export const LETTERS =
  "A-Za-zªºÀ-ÖØ-öø-\\u1fff\\u3005\\u3041-\\u30fa\\u30fc-\\ud7ff\\uff21-\\uff3a\\uff41-\\uff5a\\uff66-\\uff9f\\u{1d400}-\\u{1d7cb}"

const LETTER = new RegExp(`[${LETTERS}]`, "u")

export const hasLetter = (text: string) => LETTER.test(text)
export const hasLowerCase = (text = "") => text !== text.toUpperCase()
export const hasCapital = (text = "") => text !== text.toLowerCase()
