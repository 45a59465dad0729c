import { Parser } from "htmlparser2"
import { LIMITS } from "@/constants/limits"
import type { Copy } from "@/types/capture"
import { headingSort, keysOf } from "../recipe/skim"
import { foldWords } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import type { CopyLine } from "./copy-line"
import { htmlLines } from "./html-lines"

const MARKUP = /^\s*<[a-z!?][^<>]*>|<\/[a-z][\w-]{0,20}>|<br ?\/?>/i
const NEW_LINE = /\r\n?|[\v\f\u0085\u2028\u2029]/g
const EMOJI = "(?:[\\u2600-\\u27bf\\ufe0f]|[\\ud83c-\\ud83e][\\udc00-\\udfff])"
const MAY_RUN_ON = /[^ ] ?[•·\u25a1-\u27bf\ud83c-\ud83e]/
// Some pages and captions run their lines together, and only bullets tell them apart.
const NEXT_BULLET = new RegExp(
  `(?=[▢☐□•]|(?<= )· |(?<=[ a-ž])${EMOJI}{1,4} ?[\\d¼-¾])`
)
const NEXT_EMOJI = new RegExp(`(?=[▢☐□•]|(?<=[ a-ž])${EMOJI}{1,4} ?[\\w¼-ž])`)
const OPENS_WITH_EMOJI = new RegExp(`^${EMOJI}`)
// "## Fish", or a name between equal marks: "**Fish**", "== Fish ==".
const MARKED_HEADING =
  /^(#{1,6}) +(.+)|^([*_=~-]{1,8}) ?([^\d*_=~ -][^*_=~]{0,80}?) ?\3:?$/
const LIST_AFTER_HEADING =
  /(^|[\n.!\u2600-\u27bf\udc00-\udfff]) ?([A-Za-zÀ-ž][^\n.!:\u2600-\uffff]{4,40}?(?= ?[:\u2600-\u27bf\ud83c-\ud83e]| [-–] )|[A-Za-zÀ-ž'’ ]{5,20}?(?= \d\S* \D))(?: ?:| [-–])? ?(?=[^\s:])/g
const LONGEST_CAPTION = 3000

/** Plain text may come escaped, from a page or from a phone that is asked for HTML. */
function unescaped(html: string) {
  if (!/&#?\w{1,10};/.test(html)) return html
  let text = ""
  new Parser({ ontext: (piece) => void (text += piece) }).end(
    html.replace(/&(?!#?\w{1,10};)/g, "&amp;").replaceAll("<", "&lt;")
  )
  return text
}

/** In a caption the list may follow its heading at once: "Ingredients: 2 eggs, milk". */
function partHeadings(text: string) {
  if (text.length > LONGEST_CAPTION) return text
  return text.replace(
    LIST_AFTER_HEADING,
    (all, before: string, heading: string) => {
      const isHeading =
        headingSort(keysOf(heading), heading) === "opening" ||
        WORDS.methodHeadings.has(foldWords(heading))
      // A step may say "You will need 2 tins".
      return isHeading && (all.includes(":") || before !== ".")
        ? `${before.replace("\n", "")}\n${heading}\n`
        : all
    }
  )
}

function textLines(text: string) {
  const lines: CopyLine[] = []
  let followsBlank = false
  const unbroken = text.replace(NEW_LINE, "\n").replaceAll("\u00ad\n", "")
  for (const raw of partHeadings(unbroken).split("\n")) {
    const source = raw.trim()
    if (source) lines.push({ source, followsBlank })
    followsBlank = !source
  }
  return lines
}

function readMarks(line: CopyLine): CopyLine | CopyLine[] {
  const { source } = line
  const [, level, title, , bold] = MARKED_HEADING.exec(source) ?? []
  const heading = title ?? bold
  if (heading) {
    const role = level === "#" ? "title" : level ? "heading" : undefined
    return {
      ...line,
      source: heading,
      role,
      shape: "",
      hasBold: true,
      hasPlain: false,
    }
  }
  if (!MAY_RUN_ON.test(source)) return line
  return source
    .split(OPENS_WITH_EMOJI.test(source) ? NEXT_EMOJI : NEXT_BULLET)
    .map((part, at) => ({
      ...line,
      source: part.trim(),
      followsBlank: line.followsBlank && !at,
    }))
}

/** The lines of a copy, from its markup where that can be read. Null past the limits. */
export function copyLines({ text, html = "" }: Copy): CopyLine[] | null {
  const isMarkup = MARKUP.test(html)
  const marked = isMarkup ? htmlLines(html) : []
  if (marked?.length) return marked.flatMap(readMarks)
  if (!text && isMarkup) return marked
  if ((text || html).length > LIMITS.copyLength) return null
  return textLines(unescaped(text || html)).flatMap(readMarks)
}
