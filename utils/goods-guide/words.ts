import {
  LOOKALIKES,
  LOOSE_QUALITIES,
  STATE_WORDS,
  type Language,
} from "@/constants/goods/words"
import { listOf, type ListName } from "@/constants/words"
import type { SoldAs } from "@/types/goods"
import { stemKey, stemKeys } from "@/utils/text/names"
import { remembering, rememberingFor } from "@/utils/text/remember"

/** A word as written, and its `stemKey`. "Sun-dried" is one word. */
export type Word = { text: string; key: string }

export const LONGEST_PHRASE = 5

const keyOfWord = remembering(stemKey)

export const wordsOf = remembering((text): Word[] =>
  text
    .split(/[\s()[\]]+|,(?!\d)/)
    .map((word) => ({ text: word, key: keyOfWord(word) }))
    .filter(({ key }) => key)
)

export const textOfWords = (words: Word[]) =>
  words.map(({ text }) => text).join(" ")

export function keyOfWords(words: Word[]) {
  let key = ""
  for (const word of words) key += word.key
  return key
}

/** The key of a whole name, where "peppers" are not "pepper". */
export function keyOfName(words: Word[]) {
  const meaning =
    words.length === 1 && LOOKALIKES.get(textOfWords(words).toLowerCase())
  return meaning ? keyOfWord(meaning) : keyOfWords(words)
}

const keysOfList = remembering((list) => new Set(stemKeys(list.split(","))))

export const isIn = (list: string | undefined, key: string) =>
  !!list && keysOfList(list).has(key)

export const hasWordOf = (list: string, text: string) =>
  wordsOf(text).some(({ key }) => isIn(list, key))

const parserList = remembering((name) => listOf(name as ListName))

/** `isIn`, for one of the parser's lists. */
export const isAmong = (name: ListName, key: string) =>
  isIn(parserList(name), key)

/** A preparation, size or quality, which makes no other good of a listed one. */
export const isLoose = (key: string) =>
  isIn(LOOSE_QUALITIES, key) ||
  isAmong("sizes", key) ||
  isAmong("manners", key) ||
  isAmong("preparations", key)

const listsByKey = rememberingFor((table: Record<string, string>) => {
  const names = new Map<string, string>()
  for (const [name, list] of Object.entries(table))
    for (const key of keysOfList(list)) names.set(key, name)
  return names
})

/** The name of the list in a table that has this key. */
export const listWith = <Name extends string>(
  table: Record<Name, string>,
  key: string
) => listsByKey(table).get(key) as Name | undefined

const states = { ...STATE_WORDS.en }
for (const state of Object.keys(states) as SoldAs[])
  states[state] = Object.values(STATE_WORDS)
    .map((words) => words[state])
    .join()

export const stateOf = (key: string) => listWith(states, key)

/** The first word of a text that gives a state. */
export const stateWordOf = (text: string) =>
  wordsOf(text).find(({ key }) => stateOf(key))

export const firstOf = (list: string) => list.split(",", 1)[0] ?? ""

export const wordFor = (state: SoldAs, language?: Language) =>
  firstOf(STATE_WORDS[language ?? "en"][state])

export type Phrase<T> = { words: Word[]; role: T | undefined }

/** Parts words into the longest phrases that have a role, and single words that have none. */
export function phrasesOf<T>(
  words: Word[],
  roleOf: (key: string) => T | undefined
) {
  const phrases: Phrase<T>[] = []
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_PHRASE) + 1
    let role: T | undefined
    while (!role && end > start + 1)
      role = roleOf(keyOfWords(words.slice(start, --end)))
    phrases.push({ words: words.slice(start, end), role })
    start = end
  }
  return phrases
}

/** The remarks of a note: what stands between its commas and brackets. */
export const remarksOf = (note: string) =>
  note
    .split(/[;()[\]]|,(?!\d)/)
    .map((remark) => remark.trim())
    .filter(Boolean)
