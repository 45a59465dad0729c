// The lines that a browser would show for copied markup, with what the markup says of each.
import type { CopyLine } from "./copy-line"
import type { Hints } from "./html-hints"
import { lineWriter, type LineWriter, type TextMarks } from "./line-writer"
import { walkHtml } from "./walk-html"

const tagsOf = (list: string) => new Set(list.split(" "))

const UNSEEN = tagsOf(
  "head script style svg noscript template select textarea iframe video figcaption del"
)
const HEADINGS = tagsOf("h1 h2 h3 h4 h5 h6 legend caption summary")
const ITEMS = tagsOf("li tr")
const CELLS = tagsOf("td th small")
const BOLD = tagsOf("b strong th")
/** They may start in the middle of a word. */
const FORMATS = tagsOf("a b strong i em u mark font sub sup")
const BLOCKS = tagsOf(
  "p div ul ol dl dt dd table section article header footer main nav aside form fieldset figure blockquote details pre hr"
)
/** Neighbouring elements are often spaced by style alone, but these follow at once. */
const NEEDS_NO_SPACE = /^(?:[\s,.)/⁄]|(?:e?[snr]?|x)$)/

/** What an element hands down to its text. */
type Frame = TextMarks & {
  isUnseen?: boolean
  isVerbatim?: boolean
  isFlex?: boolean
  close?: () => void
}

function frameOf(
  tag: string,
  hints: Hints,
  parent: Frame,
  writer: LineWriter
): Frame {
  if (parent.isUnseen || UNSEEN.has(tag) || hints.unseen)
    return { isUnseen: true }
  const isHeading = HEADINGS.has(tag)
  const isBlock =
    (parent.isFlex && !FORMATS.has(tag)) ||
    hints.block ||
    tag === "button" ||
    ((isHeading || BLOCKS.has(tag)) && !hints.inline)

  function open() {
    if (tag === "input" && hints.value && !hints.choice) {
      const close = isBlock ? writer.openBlock(false) : writer.openCell()
      writer.write(hints.value)
      return close
    }
    if (tag === "br") return void writer.breakLine()
    if (ITEMS.has(tag)) return writer.openItem()
    if (isBlock && hints.flex) return writer.openRow()
    if (isBlock) return writer.openBlock(tag === "p")
    if (parent.isFlex || tag === "sup") writer.write(" ")
    if (hints.note || tag === "sup") return writer.openNote()
    if (CELLS.has(tag) || hints.cell) return writer.openCell()
  }
  return {
    role:
      tag === "h1"
        ? "title"
        : isHeading
          ? "heading"
          : tag === "button"
            ? "control"
            : parent.role,
    shape: isBlock ? `${tag} ${hints.classes}` : parent.shape,
    isBold:
      isHeading ||
      hints.bold ||
      (!hints.regular && (parent.isBold || BOLD.has(tag))),
    isVerbatim: parent.isVerbatim || tag === "pre" || hints.verbatim,
    isFlex: hints.flex,
    close: open(),
  }
}

/** Null for markup past the limits. */
export function htmlLines(html: string): CopyLine[] | null {
  const writer = lineWriter()
  const parents: Frame[] = []
  let frame: Frame = {}
  let hasClosed = false
  let isSeam = false
  const isWithin = walkHtml(html, {
    open(tag, hints) {
      parents.push(frame)
      frame = frameOf(tag, hints, frame, writer)
      isSeam ||= hasClosed
    },
    close() {
      frame.close?.()
      frame = parents.pop() ?? {}
      hasClosed = true
      isSeam ||= !!frame.isFlex
    },
    text(text) {
      if (frame.isUnseen) return
      if (isSeam && !NEEDS_NO_SPACE.test(text)) writer.write(" ")
      isSeam = hasClosed = false
      const pieces = frame.isVerbatim
        ? text.split("\n")
        : [text.replace(/\s{2,}|[\t\n\r]/g, " ")]
      pieces.forEach((piece, at) => {
        if (at) writer.breakLine()
        writer.write(piece, frame)
      })
    },
  })
  return isWithin ? writer.finish() : null
}
