import type { Table } from "../table"

/** Words around an amount. */
export const AMOUNT_WORDS = {
  /** One, two, three and so on, with none left out. */
  counting: `
    one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
    thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen,
    twenty`,
  /** Other words that open a count. */
  numbers: {
    "a, an": 1,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
  } as Table<number>,
  /** They multiply the count before them, or stand alone. */
  factors: {
    half: 1 / 2,
    "third, thirds": 1 / 3,
    "quarter, quarters": 1 / 4,
    couple: 2,
    "dozen, doz": 12,
    hundred: 100,
  } as Table<number>,
  /** So much of a starter unit, unless the catalog has the word. */
  measures: {
    "dessertspoon, dessertspoonful, dessert spoon, dsp": [2, "tsp"],
    // As a scanner reads them.
    "Ib, 1b": [1, "lb"],
    "0z": [1, "oz"],
    m1: [1, "ml"],
    tspn: [1, "tsp"],
    "tblspn, tbspn": [1, "tbsp"],
  } as Table<[quantity: number, unitId: string]>,
  /** Ids of units that may follow these products: "2 garlic cloves". */
  trailingUnits: {
    clove: "garlic",
    stick: "celery",
    stalk: "celery, lemongrass, lemon grass, rhubarb",
    spear: "asparagus",
    head: "garlic, cauliflower, broccoli, lettuce, cabbage",
    bulb: "fennel, garlic",
    slice: "bacon, bread, ham, prosciutto, pancetta",
    "strip, rasher": "bacon",
  } as Table<string>,
  ranges: `to, or`,
  /** After it, "and" makes a range too. */
  between: `between`,
  plus: `plus, +`,
  minus: `minus, less`,
  /** A number before one of these counts nothing. */
  notCounts: `%, percent, per cent, °`,
  /** They come before an amount and do not change it. */
  leadIns: `
    about, approx, approximately, around, roughly, up to, at least, just over,
    just under, ~, ±, scant, a scant, generous, a generous, a good, heaping,
    heaped, optional, optionally, another, additional, an additional, extra,
    an extra, a further, buy, get, plus, and, serve with, garnish with,
    top with, grab, need, you need, just, only`,
  /** They follow a number or its unit and do not change it. */
  hedges: `or more, or less, or so, more or less, ish, weight`,
  /** They follow a count and only say that it is one: "12 ct eggs". */
  countWords: `ct, count, ea, nos, pk, unit, units, ish`,
  /** They come before a count, also after the name. */
  countLabels: `qty, qty :, quantity, quantity :`,
  /** An amount that is no number. */
  vagueAmounts: `
    a few, few, several, some, a little, a little bit, a bit, a touch,
    a drizzle, drizzle of, a sprinkle, a sprinkling, sprinkle of, sprinkling of,
    a squeeze, squeeze of, a glug, glug of, good glug, a good glug, a dollop,
    dollop of, a dusting, a grating, a grinding, a grind, a few grinds, lots,
    loads, plenty, a lot, enough, as required, as needed`,
  /** They may stand between a name and its amount: "chicken, about 2 kg". */
  about: `about, approx, approximately, around, roughly`,
  /** Between an amount and its product. */
  of: `of`,
  /** Before it, an unknown word is likely a unit: "2 beakers of rice". */
  afterUnit: `of`,
  from: `from`,
  articles: `a, an, the`,
  /** Between a count and what it counts: "half of a cup". */
  fillers: `a, an, the, of a, of an, of the`,
  /** They size a spoon or a bunch: "1 heaped tbsp". */
  measureWords: `
    good, healthy, hefty, full, packed, tightly, loosely, firmly, lightly,
    slightly, very, thin, thick, fat, whole, fresh, nice, tiny, thumb, standard,
    regular, US`,
  /** They give a size, whether or not they are units in the catalog. */
  lengths: `
    inch, inches, in, ", ”, ″, cm, mm, centimetre, centimeter, centimetres,
    centimeters`,
  dimensions: `thick, long, wide, round, diameter, deep`,
  by: `x, by`,
  /** What is measured by its length: "5 cm piece", "2 inch ginger". */
  lengthPieces: `piece, pieces, knob, chunk, length`,
  soldByLength: `ginger, fresh ginger, galangal, turmeric`,
  /** Packs that are no units, and so no part of a name: "250 g pouch rice". */
  packWords: `pouch, pouches, tray, trays, sleeve, log`,
  /** After a number they count what is inside: "6 pack beer". */
  multipacks: `pack`,
  /** Unit words that are the product when no other follows: "4 cloves". */
  unitsAlsoGoods: `
    clove, cloves, rib, ribs, roll, rolls, wedges, leaves, bags, bars, pots,
    rashers, envelopes, jars, loaf, loaves`,
  /** Not units on a new install, but Review offers to make them so. */
  unitLike: `
    batch, basket, recipe, serving, portion, glass, mug, bowl, spoon, spoonful,
    ladle, ladleful, sleeve, pouch, tray, crate, case, jigger, link, log, slab,
    stem, pat, part, dollop, glug`,
  /** Names that open like an amount or a unit. Singular stands for plural too. */
  namesLikeAmounts: `
    7 up, seven up, 5 spice, five spice, 7 spice, seven spice, four spice,
    1000 island, 10 x sugar, 10 x powdered sugar, 3 musketeer, 3 in 1, 2 in 1,
    a 1 sauce, a 1 steak sauce, half and half, half & half, half n half,
    half fat, half cream, quarter pounder, demi glace, pak choi, pak choy,
    pack choi, tin foil, can opener, bottle opener, bottle gourd, pot roast,
    pot sticker, pot noodle, pot barley, rib eye, rib roast, rib steak,
    rib chop, rib lamb, rib pork, rib of beef, strip steak, strip loin,
    cube steak, sheet pan, leaf lettuce, leaf spinach, pot pie, shot glass,
    ear bud, ear plug, bag clip, t bone, t shirt`,
  /** What a name may count: "3 bean salad". */
  countedInNames: `
    bean, cheese, grain, seed, spice, herb, berry, fruit, nut, meat, layer,
    ingredient, minute, hour`,
  /** A number after one of these is part of the name: "nappies size 4". */
  numberLabels: `
    size, type, no, number, #, omega, spf, factor, stage, grade, step, layer,
    part, day, option, page, vitamin, formula, heinz, serves, makes`,
  /** What is taken from a product: "juice of 1 lemon". */
  parts: `
    juice, zest, rind, peel, seeds, leaves, kernels, flesh, pulp, yolk, yolks,
    white, whites, needles, florets, segments`,
  partsAlsoGoods: `yolk, yolks`,
  /** Whether a second measure is of one piece or of all. */
  each: `each, ea, apiece, per piece, per can`,
  total: `total, in total, in all, total weight, altogether, combined`,
  /** They may stand around a second measure. */
  sizeLeads: `
    weighing, or, /, ~, =, from, i.e., equals, equal to, net, size, or so`,
  /** Between packs and their size: "2 tins of 400 g". */
  sizeLinks: `of, x, @`,
  /** With one of these a second measure is of something else: "3 cups cooked". */
  changesWeight: `
    cooked, uncooked, drained, soaked, dried, dry, raw, fresh, ground, frozen,
    canned`,
  /** After an amount, it goes for every product: "1 tsp each salt and pepper". */
  eachOf: `each, each of, each :`,
  per: `per`,
  perPerson: `
    per person, per serving, per serve, per portion, per head, per guest,
    a person, for each person, / person, pp, p.p.`,
  extra: `extra, additional, more`,
}
