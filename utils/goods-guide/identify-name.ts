// Says which good a name stands for.
import {
  BITS,
  BRANDS,
  PIECES,
  PRAISE,
  QUALITIES,
  READY_COOKED,
  SHAPES,
  STATE_LINKS,
  TELLING_WORDS,
  USUAL_STATES,
} from "@/constants/goods/words"
import type { Good, Shelving, SoldAs } from "@/types/goods"
import { headGroup } from "@/utils/shelf-guide/head-word"
import { groupOfPhrase, type Listing } from "@/utils/shelf-guide/word-index"
import {
  nameKey,
  stemKey,
  stemKeys,
  stemsOf,
  tidyName,
} from "@/utils/text/names"
import { remembering } from "@/utils/text/remember"
import { goodNamed, goodSpelt } from "./guide-index"
import {
  isAmong,
  isIn,
  isLoose,
  keyOfName,
  LONGEST_PHRASE,
  phrasesOf,
  stateOf,
  textOfWords,
  wordFor,
  wordsOf,
  type Phrase,
  type Word,
} from "./words"

export type Identity = {
  /** Equal for all names of one good. */
  key: string
  /** The name less the words that make no other good. */
  name: string
  /** Those of the words left out that a cook or shopper needs. */
  remarks: string[]
  /** Its entry, if the guide accounts for every word. */
  good?: Good
  /** A state that the entry is not in: "frozen" for frozen mango. */
  state?: SoldAs
  /** With no entry, what its last known word is: a lemon, for "Amalfi lemons". */
  kind?: Listing
}

/** What becomes of a phrase that makes no other good. */
type Role = "stays" | "noted" | "dropped"

const MOST_WORDS = 12
const SHARE = /^\d[\d_]*%$|^\d\d_\d\d?$/

const isAside = (key: string) =>
  isLoose(key) || isIn(SHAPES, key) || isIn(BRANDS, key)

const isUsual = (state: SoldAs, { shelf, when }: Shelving) =>
  (when?.[state] ?? shelf) === shelf && USUAL_STATES[shelf]?.includes(state)

/** Whether a word plainly makes another good: "walnut" bread, "green" curry. */
export const isTelling = (stem: string) =>
  isIn(TELLING_WORDS, stem) ||
  isAmong("mincings", stem) ||
  !!(stateOf(stem) ?? groupOfPhrase([stem]))

function roleBesideAnything(key: string, place?: Shelving): Role | undefined {
  const state = stateOf(key)
  if (state && place && isUsual(state, place))
    return state === "fresh" ? "dropped" : "stays"
  if (isIn(QUALITIES, key)) return "noted"
  return isIn(PRAISE, key) ? "dropped" : undefined
}

function roleBeside(good: Good, key: string): Role | undefined {
  if (isIn(good.idle, key)) return isIn(PIECES, key) ? "dropped" : "stays"
  if (isIn(good.varieties, key) || SHARE.test(key)) return "noted"
  // Cooked rice is a part of rice, which a row can be but a product cannot.
  if (isIn(READY_COOKED, key)) return undefined
  if (good.shelf === "meat" && isAmong("mincings", key)) return undefined
  if (isIn(STATE_LINKS, key)) return "stays"
  return roleBesideAnything(key, good) ?? (isAside(key) ? "noted" : undefined)
}

const englishKeys = remembering((names) => stemKeys(names.split(",")))

/** The other good that a word makes of this one: "tinned" and Tomaten. */
function goodWith({ key }: Word, good: Good) {
  const state = stateOf(key)
  if (!state && isAside(key)) return undefined
  const prefix = state ? stemKey(wordFor(state)) : key
  return englishKeys(good.names)
    .map((name) => goodNamed(prefix + name))
    .find((other) => other && other !== good)
}

/** Reads the words before and after a good's name, if they all can be read. */
function readAround(named: Good, before: Word[], after: Word[]) {
  let good = named
  const isLeft = (word: Word) => {
    const other = goodWith(word, good)
    good = other ?? good
    return !other
  }
  // "Milk chocolate" is not chocolate milk, so only a state may follow.
  const rest = [
    before.filter(isLeft),
    after.filter((word) => !stateOf(word.key) || isLeft(word)),
  ]
  const phrases = rest.flatMap((words) =>
    phrasesOf(words, (key) => roleBeside(good, key))
  )
  const [unread, ...more] = phrases.filter(({ role }) => !role)
  const state = unread && stateOf(keyOfName(unread.words))
  return more.length || (unread && !state) ? null : { good, state, phrases }
}

/** The longest name of the guide that leaves no word unread. */
function readAsGood(words: Word[]) {
  let inOtherState
  for (let size = Math.min(words.length, LONGEST_PHRASE); size > 0; size--) {
    for (let end = words.length; end >= size; end--) {
      const good = goodNamed(keyOfName(words.slice(end - size, end)))
      const reading =
        good && readAround(good, words.slice(0, end - size), words.slice(end))
      if (reading && !reading.state) return reading
      inOtherState ??= reading
    }
  }
  return inOtherState
}

function wording(name: string, words: Word[], phrases: Phrase<Role>[]) {
  const gone = phrases.filter(({ role }) => role && role !== "stays")
  const kept = words.filter((word) =>
    gone.every((phrase) => !phrase.words.includes(word))
  )
  return {
    name: gone.length ? textOfWords(kept) : name,
    remarks: gone
      .filter(({ role }) => role === "noted")
      .map((phrase) => textOfWords(phrase.words)),
  }
}

const keyOfGood = ({ names }: Good, state = "") => `${state}=${names}`

function identifyListed(name: string, words: Word[]): Identity | undefined {
  const reading = words.length <= MOST_WORDS && readAsGood(words)
  if (!reading) return undefined
  const { good, state, phrases } = reading
  const key = keyOfGood(good, state)
  return { key, good, state, ...wording(name, words, phrases) }
}

function identifyUnlisted(name: string, words: Word[]): Identity {
  const kind = headGroup(name)
  const phrases = phrasesOf(words, (key) => roleBesideAnything(key, kind))
  const telling = phrases
    .flatMap((phrase) => (phrase.role ? [] : phrase.words))
    .map((word) => ({ ...word, key: stateOf(word.key) ?? word.key }))
  const named = groupOfPhrase(telling.slice(0, -1).map(({ key }) => key))
  if (isIn(named?.idle, telling.at(-1)?.key ?? "")) telling.pop()
  return telling.length
    ? { key: keyOfName(telling), kind, ...wording(name, words, phrases) }
    : { key: nameKey(name), name, remarks: [] }
}

/** "Sugar, brown" and "cream (sour)" in their usual order. */
function identifyInverted(name: string) {
  const at = name.search(/[,(:]|- /)
  return at > 0
    ? identifyListed(name, wordsOf(`${name.slice(at)} ${name.slice(0, at)}`))
    : undefined
}

// A brand that is not listed still shows: Acme®, Acme Organics, AcmeFarm.
const BRAND =
  /(?:[A-Z]\S{0,20} ){0,3}(?:[A-Z]\S{0,20}[®™]|[A-Z]\S{0,20} Organics|[A-Z][a-z]+[A-Z][a-z]+\b)/

function identifyBranded(name: string) {
  const [brand] = BRAND.exec(name) ?? []
  if (!brand || stemsOf(brand).some(isTelling)) return undefined
  const rest = tidyName(name.replace(brand, ""))
  const found = identifyListed(rest, wordsOf(rest))
  return found && { ...found, remarks: [brand, ...found.remarks] }
}

export const identifyName = remembering((name): Identity => {
  const good = goodSpelt(name)
  if (good) return { key: keyOfGood(good), good, name, remarks: [] }
  const words = wordsOf(name)
  // The shelf words know that potato wedges are not potatoes.
  const phrase = words.length > 1 && groupOfPhrase(words.map(({ key }) => key))
  if (phrase && "words" in phrase) return identifyUnlisted(name, words)
  return (
    identifyListed(name, words) ??
    identifyInverted(name) ??
    identifyBranded(name) ??
    identifyUnlisted(name, words)
  )
})

function withoutCount(good: Good): Good {
  const { piece, ...grams } = good.grams ?? {}
  return { ...good, grams }
}

/** Seven "basil leaves" are not seven basil, so a name that counts bits is a good of its own. */
export const identifyCounted = remembering((name): Identity => {
  const whole = identifyName(name)
  const last = whole.name !== name && wordsOf(name).at(-1)
  if (!last || !isIn(BITS, last.key) || whole.name.includes(last.text))
    return whole
  return {
    key: stemKey(`${whole.name} ${last.text}`),
    name: `${whole.name} ${last.text}`,
    remarks: whole.remarks.filter((remark) => remark !== last.text),
    kind: whole.good && withoutCount(whole.good),
  }
})
