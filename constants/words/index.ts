// The parser's words. Lists are split at commas, and match whatever the case,
// accents, hyphens and full stops. All languages apply at once, so a word must
// not name a good in another.
import { DUTCH } from "./dutch"
import { ENGLISH, type Words } from "./english"
import { FRENCH } from "./french"
import { GERMAN } from "./german"
import { ITALIAN } from "./italian"
import { NORDIC } from "./nordic"
import { OTHERS } from "./others"
import { PORTUGUESE } from "./portuguese"
import { SPANISH } from "./spanish"

export const LANGUAGES: Partial<Words>[] = [
  ENGLISH,
  GERMAN,
  FRENCH,
  SPANISH,
  PORTUGUESE,
  ITALIAN,
  DUTCH,
  NORDIC,
  OTHERS,
]

export type ListName = {
  [Name in keyof Words]: Words[Name] extends string ? Name : never
}[keyof Words]
type TableName = Exclude<keyof Words, ListName>

export const splitList = (list: string) => list.trim().split(/,\s+/)

/** These lists in every language, as one. */
export const listOf = (...names: ListName[]) =>
  names
    .flatMap((name) => LANGUAGES.map((words) => words[name]))
    .filter(Boolean)
    .join(", ")

/** For a regular expression: any word of a list that holds only letters. */
export const patternOf = (name: ListName) =>
  `(?:${splitList(listOf(name)).join("|")})`

/** A table's entries in every language. */
export const entriesOf = <Name extends TableName>(name: Name) =>
  LANGUAGES.flatMap((words) => Object.entries(words[name] ?? {})) as [
    list: string,
    value: Words[Name][string],
  ][]
