// A browser writes every element's styles into a copy, and the library reads a
// character at a time. So attributes and long texts are first swapped for numbers.
import { Parser } from "htmlparser2"
import { LIMITS } from "@/constants/limits"
import { HINT_READERS, type Hints } from "./html-hints"

type Visitor = {
  open: (tag: string, hints: Hints) => void
  close: () => void
  text: (text: string) => void
}

const ATTRIBUTE = / ([\w:.-]{1,40})="([^"]*)"/g
const LONG_TEXT = /([>;])([^<>&]{30,})/g
const PLACEHOLDER = /\0(\d+)\0/g
// The library slows with the square of the depth, and no real page goes this deep.
const DEEPEST = 300

/** Visits the markup in order. False if it is past the limits. */
export function walkHtml(html: string, { open, close, text }: Visitor) {
  if (html.length > LIMITS.htmlLength) return false
  const hints: Hints[] = []
  const places = new Map<string, string>()
  const texts: string[] = []
  const markup = html
    .replaceAll("\0", "")
    .replace(ATTRIBUTE, (attribute, name: string, value: string) => {
      const read = HINT_READERS.get(name)
      if (!read) return ""
      if (!places.has(attribute))
        places.set(attribute, ` ${hints.push(read(value)) - 1}`)
      return places.get(attribute) ?? ""
    })
    .replace(
      LONG_TEXT,
      (_, before: string, long: string) =>
        `${before}\0${texts.push(long) - 1}\0`
    )
  if (markup.length > LIMITS.copyLength) return false

  let depth = 0
  let isWithin = true
  const parser = new Parser({
    onopentag(tag, attributes) {
      open(
        tag,
        Object.assign(
          {},
          ...Object.keys(attributes)
            .slice(0, HINT_READERS.size)
            .map((place) => hints[Number(place)])
        )
      )
      isWithin &&= ++depth <= DEEPEST
      if (!isWithin) parser.pause()
    },
    onclosetag() {
      depth--
      close()
    },
    ontext: (piece) =>
      text(
        piece.replace(PLACEHOLDER, (_, place) => texts[Number(place)] ?? "")
      ),
  })
  parser.end(markup)
  return isWithin
}
