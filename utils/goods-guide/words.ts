import { LOOKALIKES, STATE_WORDS } from "@/constants/goods/words"
import type { SoldAs } from "@/types/goods"
import { stemKey, stemKeys } from "@/utils/text/names"
import { remembering } from "@/utils/text/remember"

/** A word as written, and its `stemKey`. "Sun-dried" is one word. */
export type Word = { text: string; key: string }

export const LONGEST_PHRASE = 5

const keyOfWord = remembering(stemKey)

export const wordsOf = (text: string): Word[] =>
  text
    .split(/[\s()[\]]+|,(?!\d)/)
    .map((word) => ({ text: word, key: keyOfWord(word) }))
    .filter(({ key }) => key)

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

const tables = new WeakMap<object, Map<string, string>>()

/** The name of the list in a table that has this key. */
export function listWith<Name extends string>(
  table: Record<Name, string>,
  key: string
) {
  let names = tables.get(table)
  if (!names) {
    tables.set(table, (names = new Map<string, string>()))
    for (const name in table)
      for (const one of keysOfList(table[name])) names.set(one, name)
  }
  return names.get(key) as Name | undefined
}

export const stateOf = (key: string) => listWith(STATE_WORDS, key)

export const wordFor = (state: SoldAs) =>
  STATE_WORDS[state].slice(0, STATE_WORDS[state].indexOf(","))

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
