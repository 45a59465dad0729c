// Starter units, by id, that the parser treats in a way of their own.
const idsOf = (list: string) => new Set<string | null>(list.split(/,\s+/))

const SEALED = `can, package, jar, bottle, bag, box, carton, tub, container,
  envelope, sachet, tube, pot, punnet`

/** A weight beside them is that of each, unless the text says otherwise. */
export const SEALED_PACKS = idsOf(SEALED)

/** They hold a stated weight: "2 x 400 g cans". */
export const PACK_UNITS = idsOf(`${SEALED}, block, bar, ball, roll, loaf, piece,
  bunch, head, square, stick, sheet, wedge`)

/** They need neither a number nor "of": "pinch salt". */
export const BARE_UNITS = idsOf(`pinch, dash, splash, handful, bunch, knob,
  sprig, can, jar, package, punnet, carton, tsp, tbsp`)

/** They may follow any product: "2 thyme sprigs". */
export const CLOSING_UNITS = idsOf("sprig, bunch")

/** They add up with no "plus": "1 lb 2 oz". */
export const UNIT_PAIRS = idsOf(
  "lb oz, kg g, l ml, l dl, cup tbsp, tbsp tsp, pint fl oz"
)
