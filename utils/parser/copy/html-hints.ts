// What an element's attributes say of its text.

type Hint =
  | "unseen"
  | "block"
  | "inline"
  /** Its children are laid out apart. */
  | "flex"
  /** Its line breaks count. */
  | "verbatim"
  | "bold"
  | "regular"
  /** A field whose value is not shown. */
  | "choice"
  | "note"
  | "cell"

export type Hints = Partial<Record<Hint, boolean>> & {
  classes?: string
  value?: string
}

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

const LONGEST_VALUE = 30

function withRules(hints: Hints, rules: Rules, text: string) {
  for (const [pattern, hint] of rules)
    if (pattern.test(text)) hints[hint] = true
  return hints
}

function styleHints(style: string) {
  const hints: Hints = {}
  for (const [property, rules] of Object.entries(STYLE_RULES)) {
    const at = style.lastIndexOf(property) + property.length
    if (at >= property.length)
      withRules(hints, rules, style.slice(at, at + LONGEST_VALUE))
  }
  return hints
}

/** The attributes that give hints. */
export const HINT_READERS = new Map<string, (text: string) => Hints>([
  ["style", styleHints],
  ["class", (classes) => withRules({ classes }, CLASS_RULES, classes)],
  ["type", (type) => ({ choice: type !== "number" && type !== "text" })],
  // A page may show its servings in a field.
  ["value", (value) => (/^\d[\d.,]{0,5}$/.test(value) ? { value } : {})],
])
