// A browser writes every element's styles into a copy, which makes it many times
// longer. This boils them down before the markup is read a character at a time.

export type Hint =
  | "unseen"
  | "block"
  | "inline"
  /** Its children are laid out apart. */
  | "flex"
  /** Its line breaks count. */
  | "verbatim"
  | "bold"
  | "regular"
  | "note"
  | "cell"

/** `kind` is equal for elements of equal classes. */
export type Hints = Partial<Record<Hint | "kind", string>>

type Rules = [RegExp, Hint][]

const STYLE_RULES: Record<string, Rules> = {
  "display:": [
    [/^ ?none/, "unseen"],
    [/^ ?(?:inline-)?(?:flex|grid)/, "flex"],
    [/^ ?inline/, "inline"],
    [/^ ?(?:block|flex|grid|list-item)/, "block"],
  ],
  "font-weight:": [
    [/^ ?(?:bold|[6-9]00)/, "bold"],
    [/^ ?(?:normal|[1-5]00)/, "regular"],
  ],
  "white-space": [[/^(?:-collapse)?: ?(?:pre|break-spaces)/, "verbatim"]],
}

const CLASS_RULES: Rules = [
  [/(?:^| )(?:sr-only|screen-reader-text|visually-?hidden)(?: |$)/, "unseen"],
  [/(?<!foot)note|comment|remark/i, "note"],
  [/amount|quantity|qty|descr|prep|info|detail|propert|suffix/i, "cell"],
]

const ATTRIBUTE = / ([\w:.-]{1,40})="([^"]*)"/g
const LONGEST_VALUE = 30

const hintsBy = (rules: Rules, text: string) =>
  rules
    .map(([pattern, hint]) => (pattern.test(text) ? ` ${hint}` : ""))
    .join("")

function styleHints(style: string) {
  let hints = ""
  for (const [property, rules] of Object.entries(STYLE_RULES)) {
    const at = style.lastIndexOf(property) + property.length
    if (at >= property.length)
      hints += hintsBy(rules, style.slice(at, at + LONGEST_VALUE))
  }
  return hints
}

/** The markup with `Hints` as its only attributes. */
export function withHints(html: string) {
  const seen = new Map<string, string>()
  return html.replace(ATTRIBUTE, (attribute, name: string, value: string) => {
    if (name !== "style" && name !== "class") return ""
    const hints =
      seen.get(attribute) ??
      (name === "style"
        ? styleHints(value)
        : `${hintsBy(CLASS_RULES, value)} kind="${seen.size}"`)
    seen.set(attribute, hints)
    return hints
  })
}
