type StarterUnit = {
  /** Also its id, which outlives renaming. */
  name: string
  plural?: string
  base?: [unitId: string, factor: number]
  /**
   * metric: written in decimals. spoon: of no one system. trace: too little to
   * add to an amount. whole: bought in whole numbers. portion: counted in whole
   * numbers. measure: none of these.
   */
  kind: "metric" | "spoon" | "trace" | "whole" | "portion" | "measure"
  /** One press of a stock stepper; 1 if left out. */
  step?: number
}

const withPlural = (kind: StarterUnit["kind"], names: string): StarterUnit[] =>
  names.split(" ").map((entry) => {
    const [name = entry, plural = `${name}s`] = entry.split("/")
    return { name, plural, kind }
  })

export const STARTER_UNITS: StarterUnit[] = [
  { name: "g", kind: "metric", step: 50 },
  { name: "mg", kind: "metric", base: ["g", 0.001], step: 50 },
  { name: "kg", kind: "metric", base: ["g", 1000], step: 0.25 },
  { name: "oz", kind: "measure", base: ["g", 28.349523125] },
  { name: "lb", kind: "measure", base: ["g", 453.59237], step: 0.25 },
  { name: "ml", kind: "metric", step: 50 },
  { name: "cl", kind: "metric", base: ["ml", 10], step: 5 },
  { name: "dl", kind: "metric", base: ["ml", 100], step: 0.5 },
  { name: "l", kind: "metric", base: ["ml", 1000], step: 0.25 },
  { name: "tsp", kind: "spoon", base: ["ml", 5], step: 0.5 },
  { name: "tbsp", kind: "spoon", base: ["ml", 15] },
  { name: "fl oz", kind: "measure", base: ["ml", 30] },
  {
    name: "cup",
    plural: "cups",
    kind: "measure",
    base: ["ml", 240],
    step: 0.25,
  },
  {
    name: "pint",
    plural: "pints",
    kind: "measure",
    base: ["ml", 480],
    step: 0.5,
  },
  {
    name: "quart",
    plural: "quarts",
    kind: "measure",
    base: ["ml", 960],
    step: 0.5,
  },
  {
    name: "gallon",
    plural: "gallons",
    kind: "measure",
    base: ["ml", 3840],
    step: 0.25,
  },
  { name: "cm", kind: "metric" },
  ...withPlural("trace", "pinch/pinches dash/dashes drop splash/splashes"),
  ...withPlural(
    "whole",
    "can package jar bottle bag box/boxes carton tub container envelope sachet tube pot punnet block bar ball roll bunch/bunches head bulb ear loaf/loaves piece"
  ),
  ...withPlural(
    "portion",
    "clove slice sprig stalk stick sheet strip rasher spear leaf/leaves cube square wedge scoop shot handful knob inch/inches"
  ),
]

/** Regions that shop in pounds and ounces. */
export const CUSTOMARY_REGIONS = ["US", "PR", "LR"]

export const IMPERIAL_PINT = { ml: 568, regions: ["GB", "IE", "AU", "NZ"] }
