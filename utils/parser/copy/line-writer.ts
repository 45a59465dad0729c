import { hasLetter } from "../tokens/letters"
import { foldWords } from "../tokens/tokens"
import { WORDS } from "../tokens/vocabulary"
import type { CopyLine } from "./copy-line"

export type TextMarks = Pick<CopyLine, "role" | "shape"> & { isBold?: boolean }
export type LineWriter = ReturnType<typeof lineWriter>

const MOST_CELLS = 8
const LONGEST_ITEM = 500
const NUMBER_AND_WORD = /^[\d¼-¾⅐-⅞][^A-Za-zÀ-ž]{0,9}(\S{0,12})$/
const WHOLE_ROW = /^[\d¼-¾⅐-⅞]\S{0,9} [^\d( ]+ [^\d(]{3}/

/** One line for a list item or table row, unless it holds a whole list. */
function joinItem(cells: CopyLine[]): CopyLine[] {
  const texts = cells.filter(({ role }) => role !== "control")
  const kept = texts.some(({ source }) => hasLetter(source)) ? texts : cells
  if (!kept.length || kept.length > MOST_CELLS) return cells
  const source = kept.map((cell) => cell.source).join("\t")
  const rows = kept.filter((cell) => WHOLE_ROW.test(cell.source))
  if (kept.length > 1 && (source.length > LONGEST_ITEM || rows.length > 1))
    return cells
  const hasBold = kept.some((cell) => cell.hasBold)
  const hasPlain = kept.some((cell) => cell.hasPlain)
  return [
    {
      source,
      followsBlank: false,
      role: "item",
      shape: "item",
      hasBold,
      hasPlain,
    },
  ]
}

function isBareAmount(text: string) {
  const word = NUMBER_AND_WORD.exec(text)?.[1]
  return word === "" || WORDS.starterUnits.has(word && foldWords(word))
}

/** An amount that is laid out beside a name belongs to it, on whichever side it stands. */
function joinRow(cells: CopyLine[]): CopyLine[] {
  const [name, ...others] = cells.filter(({ source }) => !isBareAmount(source))
  return name && !name.role && !others.length
    ? [{ ...name, source: cells.map(({ source }) => source).join("\t") }]
    : cells
}

/** Gathers text into lines. Each `open…` gives the function that closes it. */
export function lineWriter() {
  const lines: CopyLine[] = []
  let line: CopyLine = { source: "", followsBlank: false }
  /** An item that began by this line holds a break or another item. */
  let lastBreak = -1

  function endLine(leavesBlank = false) {
    line.source = line.source.trim()
    if (line.source) lines.push(line)
    line = {
      source: "",
      followsBlank: leavesBlank || (!line.source && line.followsBlank),
    }
  }

  function write(text: string, marks?: TextMarks) {
    line.source += text
    if (!marks || !hasLetter(text)) return
    line.role = marks.role
    line.shape = marks.shape ?? ""
    line[marks.isBold ? "hasBold" : "hasPlain"] = true
  }

  return {
    write,
    breakLine() {
      const isEmpty = !line.source.trim()
      if (!isEmpty) lastBreak = lines.length
      endLine(isEmpty)
    },
    openBlock(isParagraph: boolean) {
      endLine(isParagraph)
      return () => endLine(isParagraph)
    },
    openRow() {
      endLine()
      const start = lines.length
      return () => {
        endLine()
        if (lines.length === start + 2)
          lines.push(...joinRow(lines.splice(start)))
      }
    },
    openCell() {
      write("\t")
      return () => write("\t")
    },
    openItem() {
      endLine()
      const start = lines.length
      return () => {
        endLine()
        if (lastBreak < start || lines.length === start + 1)
          for (const joined of joinItem(lines.splice(start))) lines.push(joined)
        lastBreak = lines.length - 1
      }
    },
    /** Brackets keep a note out of the name. */
    openNote() {
      const noted = line
      const before = line.source
      if (line.shape === undefined || before.length > LONGEST_ITEM)
        return undefined
      return () => {
        const note = noted.source
          .slice(before.length)
          .trim()
          .replace(/^[,;–-] ?/, "")
        if (line === noted && note)
          line.source = `${before.trimEnd()} ${/^\([^)]*\)$/.test(note) ? note : `(${note})`}`
      }
    },
    finish() {
      endLine()
      return lines
    },
  }
}
