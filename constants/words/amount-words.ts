// Words around an amount. Lists are split at commas, and match whatever the
// case, accents, hyphens and full stops.

/** Words that open a count. */
export const NUMBER_WORDS: Record<string, number> = {
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ein: 1,
  eine: 1,
  einer: 1,
  einen: 1,
  een: 1,
  un: 1,
  une: 1,
  una: 1,
  uno: 1,
  medio: 0.5,
  media: 0.5,
  anderthalb: 1.5,
  eineinhalb: 1.5,
  anderhalf: 1.5,
  anderhalve: 1.5,
  zwei: 2,
  twee: 2,
  deux: 2,
  dos: 2,
  due: 2,
  drei: 3,
  drie: 3,
  trois: 3,
  tres: 3,
  tre: 3,
  vier: 4,
  quatre: 4,
  cuatro: 4,
}

/** Words that multiply the count before them, or stand alone. */
export const FACTOR_WORDS: Record<string, number> = {
  half: 1 / 2,
  third: 1 / 3,
  thirds: 1 / 3,
  quarter: 1 / 4,
  quarters: 1 / 4,
  couple: 2,
  dozen: 12,
  doz: 12,
  hundred: 100,
  halbe: 1 / 2,
  halben: 1 / 2,
  halber: 1 / 2,
  halve: 1 / 2,
  demi: 1 / 2,
  mezzo: 1 / 2,
  mezza: 1 / 2,
}

export const RANGE_WORDS = `to, or, bis, oder, à, ou, o, tot, til, till`

/** "1 cup plus 2 tbsp". */
export const PLUS_WORDS = `plus, +, and, &`
export const MINUS_WORDS = `minus, less`

/** They come before an amount and do not change it. */
export const LEAD_INS = `
  about, approx, approximately, around, roughly, up to, at least, just over,
  just under, ~, ±, ca, circa, etwa, environ, ongeveer, unos, unas, scant,
  a scant, generous, a generous, a good, heaping, heaped, optional, optionally,
  another, additional, an additional, extra, an extra, a further, qty, buy, get, je,
  plus, and, serve with, garnish with, top with, evtl, eventueel`

/** They follow a number or its unit and do not change it. */
export const HEDGES = `or more, or less, or so, more or less, ish, weight, + q.b.`

/** They follow a count and only say that it is one: "12 ct eggs". */
export const COUNT_WORDS = `ct, count, ea, nos, pk, unit, units, ish`

/** An amount that is no number. */
export const VAGUE_AMOUNTS = `
  a few, few, several, some, a little, a little bit, a bit, a touch, a drizzle,
  drizzle of, a sprinkle, a sprinkling, sprinkle of, sprinkling of, a squeeze,
  squeeze of, a glug, glug of, good glug, a good glug, a dollop, dollop of, a dusting, a grating,
  a grinding, a grind, a few grinds, lots, loads, plenty, a lot, enough, etwas, einige,
  ein paar, ein wenig, n. B., nach Belieben, un peu, quelques, un poco, q.b.,
  as required, as needed, een beetje, beetje, een paar`

/** They may stand between a name and its amount: "chicken, about 2 kg". */
export const ABOUT_WORDS = `about, approx, approximately, around, roughly, ca`

/** Between an amount and its product. */
export const OF_WORDS = `of, de, d', di, von, van, af, av`
export const ARTICLES = `a, an, the, le, la, les, el, il, l', het, den, die, das`

/** They size a spoon or a bunch: "1 heaped tbsp". */
export const MEASURE_WORDS = `
  good, healthy, hefty, full, packed, tightly, loosely, firmly, lightly,
  slightly, very, thin, thick, fat, whole, fresh, nice, tiny, thumb,
  standard, regular, US, gehäufte, gehäufter, geh, gestrichene, gestrichener,
  gestr, bonne, belle, flinke`

/** They give a size, whether or not they are units in the catalog. */
export const LENGTH_WORDS = `
  inch, inches, in, ", ”, ″, cm, mm, centimetre, centimeter, centimetres,
  centimeters`
export const DIMENSIONS = `thick, long, wide, round, diameter, deep`

/** What is measured by its length: "5 cm piece", "2 inch ginger". */
export const LENGTH_PIECES = `piece, pieces, knob, chunk, length`
export const SOLD_BY_LENGTH = `
  ginger, fresh ginger, galangal, turmeric, Ingwer, gember, gingembre`

/** Ids of units that hold a stated weight: "2 x 400 g cans". */
export const PACK_UNITS = `
  can, package, jar, bottle, bag, box, carton, tub, container, envelope, sachet,
  tube, pot, punnet, block, bar, ball, roll, loaf, piece, bunch, head, square,
  stick, sheet, wedge`

/** Packs that are no units, and so no part of a name: "250 g pouch rice". */
export const PACK_WORDS = `pouch, pouches, tray, trays, sleeve, log`

/** Ids of units that need neither a number nor "of": "pinch salt". */
export const BARE_UNITS = `
  pinch, dash, splash, handful, bunch, knob, sprig, can, jar, package, punnet,
  carton, tsp, tbsp`

/** Ids of units that add up with no "plus": "1 lb 2 oz". */
export const UNIT_PAIRS = `lb oz, kg g, l ml, l dl, cup tbsp, tbsp tsp, pint fl oz`

/** Unit words that are the product when no other follows: "4 cloves". */
export const UNITS_ALSO_GOODS = `
  clove, cloves, rib, ribs, roll, rolls, wedges, leaves, bags, bars, pots,
  rashers, envelopes, jars, loaf, loaves`

/** Ids of units that may follow the product, and after which ("" for any). */
export const TRAILING_UNITS: Record<string, string> = {
  clove: "garlic",
  stick: "celery",
  stalk: "celery, lemongrass, lemon grass, rhubarb",
  spear: "asparagus",
  head: "garlic, cauliflower, broccoli, lettuce, cabbage",
  bulb: "fennel, garlic",
  slice: "bacon, bread, ham, prosciutto, pancetta",
  strip: "bacon",
  rasher: "bacon",
  sprig: "",
  bunch: "",
}

/** Not units on a new install, but Review offers to make them so. */
export const UNIT_LIKE_WORDS = `
  batch, basket, recipe, serving, portion, glass, mug, bowl, spoon, spoonful,
  dessertspoon, dsp, tspn, tblspn, tbspn,
  ladle, ladleful, sleeve, pouch, tray, crate, case, jigger,
  link, log, slab, stem, pat, part, dollop, glug, krm, Blatt, Würfel, verre,
  vaso, bicchiere`

/** Names that open like an amount or a unit. Singular stands for plural too. */
export const NAMES_LIKE_AMOUNTS = `
  7 up, seven up, 5 spice, five spice, 7 spice, seven spice, four spice,
  4 épices, 5 épices, quatre épices, tres leches, dos equis, dos de, très peu,
  1000 island, 10 x sugar, 10 x powdered sugar,
  3 musketeer, 7 grain, 9 grain, 12 grain, seven grain, three bean,
  three cheese, four cheese, 3 in 1, 2 in 1, a 1 sauce, a 1 steak sauce,
  half and half, half & half, half n half, half fat, half cream,
  quarter pounder, demi glace, demi sel, pak choi, pak choy, pack choi, tin foil,
  can opener, bottle opener, bottle gourd, pot roast, pot sticker, pot noodle,
  pot barley, rib eye, rib roast, rib steak, rib chop, rib lamb, rib pork,
  rib of beef, strip steak, strip loin, cube steak, sheet pan, leaf lettuce,
  leaf spinach, pot pie, shot glass, ear bud, ear plug, bag clip, el paso, t bone, t shirt`

/** A number after one of these is part of the name: "nappies size 4". */
export const NUMBER_LABELS = `
  size, type, typ, tipo, no, nr, number, #, omega, spf, factor, stage, grade,
  step, layer, part, day, option, page, vitamin, formula, heinz, serves, makes`

/** What is taken from a product: "juice of 1 lemon". */
export const PARTS = `
  juice, zest, rind, peel, seeds, leaves, kernels, flesh, pulp, yolk, yolks,
  white, whites, needles, florets, segments, Saft, Abrieb, Schale, jus, zeste,
  zumo, jugo, ralladura, succo, scorza, sap, rasp`

export const EACH_WORDS = `each, ea, apiece, per piece, per can, à, je, chacun, chacune, cada uno, elk, per stuk`
export const TOTAL_WORDS = `total, in total, in all, total weight, altogether, combined, insgesamt, au total, en tout`
export const SIZE_LEADS = `weighing, or, /, ~, =, from, i.e., equals, equal to, net, size, or so`
export const SEALED_PACKS = `can, package, jar, bottle, bag, box, carton, tub, container, envelope, sachet, tube, pot, punnet`
export const CHANGES_WEIGHT = `cooked, uncooked, drained, soaked, dried, dry, raw, fresh, ground, frozen, canned`
