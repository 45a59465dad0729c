// "1: rice" may count rice, but not above "2: beans".
const MARKED = /^#?(\d+)(?:[.):](?!\d)|\ufe0f?\u20e3|(?<=#\d+) ) ?/
// These may as well be amounts, unless the rows have others.
const SET_OFF = /^[(|]? ?(\d+)(?:\t|\) | ?\||[,;](?=[^\d ]))/
const OWN_AMOUNT = /(?:^|[\t|,;]) ?\d/

function isNumberedBy(pattern: RegExp, texts: string[]) {
  const numbered = texts.filter((text) => pattern.test(text))
  const withAmount = numbered.filter((text) =>
    OWN_AMOUNT.test(text.replace(pattern, ""))
  )
  return (
    numbered.length > 1 &&
    numbered.every((text, at) => Number(pattern.exec(text)?.[1]) === at + 1) &&
    (pattern === MARKED || withAmount.length > numbered.length / 2)
  )
}

/** The lines less their first numbers, if those only run 1, 2, 3. */
export function withoutNumbering(texts: string[]) {
  const pattern = [MARKED, SET_OFF].find((one) => isNumberedBy(one, texts))
  return pattern ? texts.map((text) => text.replace(pattern, "• ")) : texts
}
