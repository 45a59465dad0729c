import { Parser } from "htmlparser2"

const ENDS_LINE = /^(?:br|p|div|li|ul|ol|tr|h[1-6])$/
const HIDDEN = /^(?:script|style)$/
// The parser slows with the square of the depth, and no real text goes this deep.
const DEEPEST = 500
const MARKUP = /<\/?[a-z]|&#?\w+;/i

function stripOnce(html: string) {
  if (!MARKUP.test(html)) return html
  let text = ""
  let isHidden = false
  let depth = 0
  const onTag = (isOpening: boolean) => (name: string) => {
    depth += isOpening ? 1 : -1
    if (depth > DEEPEST)
      throw new RangeError("The markup is nested too deeply.")
    if (HIDDEN.test(name)) isHidden = isOpening
    if (ENDS_LINE.test(name)) text += "\n"
    if (name === "td") text += " "
  }
  new Parser({
    onopentagname: onTag(true),
    onclosetag: onTag(false),
    ontext: (piece) => void (text += isHidden ? "" : piece),
  }).end(html)
  return text
}

/** Text without tags or entities. Sites often escape theirs twice. */
export const textOfHtml = (html: string) => stripOnce(stripOnce(html))
