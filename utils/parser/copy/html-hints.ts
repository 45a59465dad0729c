// What an element's style and classes say of its text.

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
  | "note"
  | "cell"

export type Hints = Partial<Record<Hint, boolean>> & { classes?: string }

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

export function hintsOf(attribute: "style" | "class", value: string) {
  const hints: Hints = attribute === "class" ? { classes: value } : {}
  function apply(rules: Rules, text: string) {
    for (const [pattern, hint] of rules)
      if (pattern.test(text)) hints[hint] = true
  }
  if (attribute === "class") apply(CLASS_RULES, value)
  else
    for (const [property, rules] of Object.entries(STYLE_RULES)) {
      const at = value.lastIndexOf(property) + property.length
      if (at >= property.length)
        apply(rules, value.slice(at, at + LONGEST_VALUE))
    }
  return hints
}
