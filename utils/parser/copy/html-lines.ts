// The lines that a browser would show for copied markup, with what the markup says of each.
import { Parser } from "htmlparser2"
import { LIMITS } from "@/constants/limits"
import { hasLetter } from "../tokens/letters"
import type { CopyLine } from "./copy-line"
import { withHints, type Hints } from "./html-hints"

const tagsOf = (list: string) => new Set(list.split(" "))

const UNSEEN = tagsOf(
  "head script style svg noscript template select textarea iframe video figcaption del"
)
const HEADINGS = tagsOf("h1 h2 h3 h4 h5 h6 legend caption summary")
const ITEMS = tagsOf("li tr")
const CELLS = tagsOf("td th small")
const BOLD = tagsOf("b strong th")
/** They may start in the middle of a word. */
const FORMATS = tagsOf("a b strong i em u mark font sub")
const BLOCKS = tagsOf(
  "p div ul ol dl dt dd table section article header footer main nav aside form fieldset figure blockquote details pre hr button"
)
// The library slows with the square of the depth, and no real page goes this deep.
const DEEPEST = 300
const MOST_CELLS = 8
const LONGEST_ITEM = 500
const WHOLE_ROW = /^[\d¼-¾⅐-⅞][^ ]* [^\d(]+ [^\d(]{3}/

/** What an element hands down to its text. */
type Frame = Pick<CopyLine, "role" | "shape"> & {
  isUnseen?: boolean
  isBold?: boolean
  isVerbatim?: boolean
  isFlex?: boolean
  close?: () => void
}

/** One line for a list item or table row, unless it holds a whole list. */
function joinItem(cells: CopyLine[]): CopyLine[] {
  const texts = cells.filter(({ role }) => role !== "control")
  const kept = texts.some(({ source }) => hasLetter(source)) ? texts : cells
  const [first] = kept
  if (!first || kept.length > MOST_CELLS) return cells
  const source = kept.map((cell) => cell.source).join("\t")
  const rows = kept.filter((cell) => WHOLE_ROW.test(cell.source))
  if (kept.length > 1 && (source.length > LONGEST_ITEM || rows.length > 1))
    return cells
  return [
    {
      source,
      followsBlank: false,
      role: "item",
      shape: "item",
      hasBold: kept.some((cell) => cell.hasBold),
      hasPlain: kept.some((cell) => cell.hasPlain),
    },
  ]
}

/** Null for markup past the limits. */
export function htmlLines(html: string): CopyLine[] | null {
  const markup = html.length <= LIMITS.htmlLength ? withHints(html) : ""
  if (!markup || markup.length > LIMITS.copyLength) return null
  const lines: CopyLine[] = []
  const frames: Frame[] = []
  let frame: Frame = {}
  let line: CopyLine = { source: "", followsBlank: false }
  /** An item that began before this line holds a break or another item. */
  let lastBreak = -1
  let lastEvent: "open" | "close" | "seam" | "text" = "open"
  let isTooDeep = false

  function endLine(leavesBlank = false) {
    const source = line.source.trim()
    if (source) lines.push({ ...line, source })
    line = {
      source: "",
      followsBlank: leavesBlank || (!source && line.followsBlank),
    }
  }

  function breakLine() {
    const isEmpty = !line.source.trim()
    if (!isEmpty) lastBreak = lines.length
    endLine(isEmpty)
  }

  function openItem() {
    endLine()
    const start = lines.length
    return () => {
      endLine()
      if (lastBreak < start || lines.length === start + 1)
        for (const joined of joinItem(lines.splice(start))) lines.push(joined)
      lastBreak = lines.length - 1
    }
  }

  function openNote() {
    const noted = line
    const start = line.source.length
    return () => {
      const note = line.source
        .slice(start)
        .trim()
        .replace(/^[,;–-] ?/, "")
      if (line === noted && note)
        line.source = `${line.source.slice(0, start).trimEnd()} ${/^\([^)]*\)$/.test(note) ? note : `(${note})`}`
    }
  }

  const endCell = () => void (line.source += "\t")

  /** Starts an element's place in the text, and gives what ends it. */
  function layOut(tag: string, hints: Hints, isBlock: boolean) {
    if (ITEMS.has(tag)) return openItem()
    if (!isBlock && "note" in hints && hasLetter(line.source)) return openNote()
    const part = isBlock
      ? () => endLine(tag === "p")
      : CELLS.has(tag) || "cell" in hints
        ? endCell
        : undefined
    part?.()
    return part
  }

  const parser = new Parser({
    onopentag(tag, hints: Hints) {
      const parent = frame
      isTooDeep ||= frames.push(parent) > DEEPEST
      if (isTooDeep) parser.pause()
      if (parent.isUnseen || UNSEEN.has(tag) || "unseen" in hints) {
        frame = { isUnseen: true }
        return
      }
      const isHeading = HEADINGS.has(tag)
      const isBlock =
        (parent.isFlex && !FORMATS.has(tag)) ||
        "block" in hints ||
        tag === "button" ||
        ((isHeading || BLOCKS.has(tag)) && !("inline" in hints))
      frame = {
        role:
          tag === "h1"
            ? "title"
            : isHeading
              ? "heading"
              : tag === "button"
                ? "control"
                : parent.role,
        shape: isBlock ? `${tag} ${hints.kind}` : parent.shape,
        isBold:
          isHeading ||
          "bold" in hints ||
          (!("regular" in hints) && (parent.isBold || BOLD.has(tag))),
        isVerbatim: parent.isVerbatim || tag === "pre" || "verbatim" in hints,
        isFlex: "flex" in hints,
        close: layOut(tag, hints, isBlock),
      }
      if (tag === "br") breakLine()
      if (parent.isFlex || tag === "sup") line.source += " "
      lastEvent =
        lastEvent === "close" || lastEvent === "seam" ? "seam" : "open"
    },
    onclosetag() {
      frame.close?.()
      frame = frames.pop() ?? {}
      lastEvent = frame.isFlex ? "seam" : "close"
    },
    ontext(text) {
      if (frame.isUnseen) return
      // Neighbouring elements are often spaced by style alone, but a plural's ending is not.
      if (lastEvent === "seam" && !/^(?:[\s,.)/⁄]|(?:e?[snr]?|x)$)/.test(text))
        line.source += " "
      lastEvent = "text"
      const pieces = frame.isVerbatim
        ? text.split("\n")
        : [text.replace(/\s{2,}|[\t\n\r]/g, " ")]
      pieces.forEach((piece, at) => {
        if (at) breakLine()
        line.source += piece
        if (!hasLetter(piece)) return
        line.role = frame.role
        line.shape = frame.shape ?? ""
        line[frame.isBold ? "hasBold" : "hasPlain"] = true
      })
    },
  })
  parser.end(markup)
  endLine()
  return isTooDeep ? null : lines
}
