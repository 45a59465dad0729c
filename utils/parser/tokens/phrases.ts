import { foldWords, type Token } from "./tokens"

export type Keyed = Pick<Token, "key">

/** Phrases and their meanings. A phrase's opening words map to undefined. */
export type PhraseTable<T> = Map<string, T | undefined>

/** Adds a folded phrase. Of two equal phrases, the first wins. */
export function addPhrase<T>(table: PhraseTable<T>, phrase: string, value: T) {
  if (table.get(phrase) !== undefined) return
  table.set(phrase, value)
  for (let at = phrase.indexOf(" "); at > 0; at = phrase.indexOf(" ", at + 1)) {
    const opening = phrase.slice(0, at)
    if (!table.has(opening)) table.set(opening, undefined)
  }
}

/** The longest phrase that starts at a token, and the index after it. */
export function findPhrase<T>(
  table: PhraseTable<T>,
  tokens: Keyed[],
  start: number
) {
  let found: { value: T; end: number } | null = null
  let key = tokens[start]?.key
  for (let end = start + 1; key !== undefined && table.has(key); end++) {
    const value = table.get(key)
    if (value !== undefined) found = { value, end }
    key = tokens[end] && `${key} ${tokens[end]?.key}`
  }
  return found
}

export type WordList = {
  /** The index after the longest phrase that starts at `start`, or 0. */
  end: (tokens: Keyed[], start: number) => number
  /** The index after all the phrases in a row from `start`. */
  skip: (tokens: Keyed[], start: number) => number
  /** Whether the tokens end in a phrase of one or two words. */
  closes: (tokens: Keyed[]) => boolean
  /** Whether a phrase starts at any of the tokens. */
  isIn: (tokens: Keyed[]) => boolean
  /** Whether a folded word or phrase is listed. */
  has: (key: string | null | undefined) => boolean
}

// One fold of the whole text is far quicker than one for each phrase.
function tableOf(list: string) {
  const table: PhraseTable<true> = new Map()
  const text = foldWords(list.replace(/\s+/g, " "))
  for (const phrase of text.split(",")) addPhrase(table, phrase.trim(), true)
  return table
}

/** A list that is indexed on first use to keep the launch short. */
export function wordList(list: () => string): WordList {
  let built: PhraseTable<true> | undefined
  const table = () => (built ??= tableOf(list()))
  const end = (tokens: Keyed[], start: number) =>
    findPhrase(table(), tokens, start)?.end ?? 0
  return {
    end,
    skip(tokens, start) {
      let at = start
      for (let next = end(tokens, at); next; next = end(tokens, at)) at = next
      return at
    },
    closes: (tokens) =>
      [1, 2].some(
        (words) => end(tokens, tokens.length - words) === (tokens.length || -1)
      ),
    isIn: (tokens) => tokens.some((_, at) => end(tokens, at)),
    has: (key) => table().get(key ?? "") === true,
  }
}

/** A list's phrases, each with its regular plurals. */
export const withPlurals = (list: string) =>
  [
    list,
    ...["s", "es"].map((ending) => list.replace(/,|$/g, `${ending}$&`)),
  ].join(",")
