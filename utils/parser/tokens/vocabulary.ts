// The word lists that several stages share, ready to match against tokens.
import * as amount from "@/constants/words/amount-words"
import * as name from "@/constants/words/name-words"
import { withPlurals, wordList } from "./phrases"

export const articles = wordList(amount.ARTICLES)
export const ofWords = wordList(amount.OF_WORDS)
export const lengthWords = wordList(amount.LENGTH_WORDS)
export const parts = wordList(amount.PARTS)
export const unitsAlsoGoods = wordList(amount.UNITS_ALSO_GOODS)
export const namesLikeAmounts = wordList(withPlurals(amount.NAMES_LIKE_AMOUNTS))

export const sizes = wordList(name.SIZES)
export const manners = wordList(name.MANNERS)
export const preparations = wordList(name.PREPARATIONS)
export const descriptors = wordList(name.DESCRIPTORS, name.VARIETIES)
export const varieties = wordList(name.VARIETIES)
export const noteOpeners = wordList(name.NOTE_OPENERS)
export const linkingWords = wordList(name.LINKING_WORDS)
export const orWords = wordList(name.OR_WORDS)
export const andWords = wordList(name.AND_WORDS)
