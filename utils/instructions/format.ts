import { FONTS, TEXT_SIZES } from "@/constants/text-styles"
import type { Format } from "@/types/instructions"
import { nearestInk } from "./ink"

export type Attributes = Map<string, string>

function fontFor(families: string) {
  const first = families.split(",", 1)[0]?.replace(/["']/g, "")
  return FONTS.find(({ family }) => family.toLowerCase() === first)
}

const sizeFor = (value: string) =>
  TEXT_SIZES.find(({ id, step, keyword }) =>
    [step, keyword, `${id}px`].includes(value)
  )

function declarationsOf(style = "") {
  const pairs = style.split(";").map((declaration) => declaration.split(":", 2))
  return new Map(pairs.map(([name = "", value]) => [name.trim(), value]))
}

/** The format inside an element. Editors write `<font>`, and styles when they move text. */
export function formatWithin(
  outer: Format,
  tag: string,
  attributes: Attributes
): Format {
  const style = declarationsOf(attributes.get("style")?.toLowerCase())
  const valueOf = (property: string, attribute = "") =>
    (style.get(property) ?? attributes.get(attribute) ?? "")
      .trim()
      .toLowerCase()
  const weight = valueOf("font-weight")
  const slant = valueOf("font-style")
  return {
    font: fontFor(valueOf("font-family", "face")) ?? outer.font,
    size: sizeFor(valueOf("font-size", "size")) ?? outer.size,
    ink: nearestInk(valueOf("color", "color")) ?? outer.ink,
    bold: weight
      ? /^(?:bold|[6-9]00)/.test(weight)
      : /^(?:b|strong|h\d)$/.test(tag) || outer.bold,
    italic: slant
      ? slant === "italic"
      : tag === "i" || tag === "em" || outer.italic,
  }
}

export const isSameFormat = (a: Format, b: Format) =>
  a.font === b.font &&
  a.size === b.size &&
  a.ink === b.ink &&
  !a.bold === !b.bold &&
  !a.italic === !b.italic
