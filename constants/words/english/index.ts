import { AMOUNT_WORDS } from "./amounts"
import { NAME_WORDS } from "./names"
import { PAGE_WORDS } from "./pages"

export const ENGLISH = { ...AMOUNT_WORDS, ...NAME_WORDS, ...PAGE_WORDS }

/** English has every list, and says what each is for. */
export type Words = typeof ENGLISH

export const PLURAL = /[^su]s$/i

/** Cooks have more words for what they do than any list: "spooned", "neatly". */
export const PARTICIPLE_OR_ADVERB = /^(?:[a-z]{2,}(?:[^e]ed|[^lr]ly)|cut)$/
