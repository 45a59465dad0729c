/** A number as written. */
export type Numeral = {
  value: number
  /** What 1,200 or 1.500 is worth if its mark groups thousands. */
  asThousands: number | null
}

const FRACTION_GLYPHS = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]{1,2}[⁄/][₀-₉]{1,2}/g
const FULL_WIDTH = /[０-９．，／]/g
const SWISS_THOUSANDS = /(\d)['’](?=\d{3}(?!\d))/g

/** Writes ½, ¹⁄₂ and １／２ as 1/2, and 1½ as 1 1/2 rather than eleven halves. */
export const plainDigits = (text: string) =>
  text
    .replace(FULL_WIDTH, (glyph) => glyph.normalize("NFKC"))
    .replace(
      FRACTION_GLYPHS,
      (glyphs, at: number, all: string) =>
        (/\d/.test(all.charAt(at - 1)) ? " " : "") + glyphs.normalize("NFKC")
    )
    .replace(/[⁄∕]/g, "/")
    .replace(SWISS_THOUSANDS, "$1")

const FRACTION = /^(?:(\d+)(?: | ?[-‐‑–+&] ?| and ))?(\d+) ?\/ ?(\d+)/i
const GROUPED = /^[1-9]\d{0,2}([.,])\d{3}(?:(?:\1\d{3})+|(?!\1)[.,]\d+)(?!\d)/
const DECIMAL = /^(?:\d+(?:[.,]\d+)?|[.,]\d+)/
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/
export const MAX_DENOMINATOR = 32
const THOUSANDS_UNITS = ["g", "mg", "ml"]

function leadingValue(text: string): [written: string, value: number] | null {
  const fraction = FRACTION.exec(text)
  if (fraction) {
    const [written, whole, top, bottom] = fraction
    const part = Number(top) / Number(bottom)
    // "2 400/410 g" is a count and a size, not a mixed number.
    const isPart = part < 1 && Number(bottom) <= MAX_DENOMINATOR
    if (whole === undefined || isPart || Number(bottom) === 0) {
      return [written, Number(whole ?? 0) + part]
    }
  }
  const [grouped, mark = ""] = GROUPED.exec(text) ?? []
  const written = grouped ?? DECIMAL.exec(text)?.[0]
  if (written === undefined) return null
  return [written, Number(written.replaceAll(mark, "").replace(",", "."))]
}

/** The number that opens single-spaced `plainDigits` text, and what follows. */
export function leadingNumeral(
  text: string
): (Numeral & { rest: string }) | null {
  const [written, value] = leadingValue(text) ?? []
  if (written === undefined || value === undefined) return null
  if (!Number.isFinite(value)) return null
  return {
    value,
    asThousands: AMBIGUOUS.test(written)
      ? Number(written.replace(/\D/, ""))
      : null,
    rest: text.slice(written.length),
  }
}

/** The likelier value in this unit, then the other one if there are two. */
export const readingsOf = (
  { value, asThousands }: Numeral,
  unitId: string | null
): [likely: number, other: number | null] =>
  asThousands !== null && THOUSANDS_UNITS.includes(unitId ?? "")
    ? [asThousands, value]
    : [value, asThousands]

/**
 * A field that holds one number from 0 up: "1,5", "1 ½", "2/3". With the
 * field's unit, "1,200" grams are 1200.
 */
export function readNumber(text: string, unitId: string | null = null) {
  const numeral = leadingNumeral(plainDigits(text).replace(/\s+/g, " ").trim())
  // "2." is what a field holds on the way to "2.5".
  return numeral && /^[.,]?$/.test(numeral.rest)
    ? readingsOf(numeral, unitId)[0]
    : null
}
