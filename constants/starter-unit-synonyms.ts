/** Other words for one of each unit, by its id. Plurals are the parser's work. */
export const STARTER_UNIT_SYNONYMS: Record<string, string[]> = {
  g: ["gram", "gramme"],
  kg: ["kilogram", "kilo"],
  oz: ["ounce"],
  lb: ["pound"],
  ml: ["millilitre", "milliliter"],
  l: ["litre", "liter"],
  tsp: ["teaspoon", "TL"],
  tbsp: ["tablespoon", "EL"],
  can: ["tin"],
  package: ["pack", "packet"],
}
