// Words around the name of a good. Lists are split at commas, and match
// whatever the case, accents, number and hyphens.
import type { StarterCategoryId } from "@/constants/starter-categories"
import type { Good, Part, SoldAs } from "@/types/goods"

export type Language = keyof NonNullable<Good["abroad"]>

/** The first word of each is the one that the app adds to a name. */
// prettier-ignore
export const STATE_WORDS: Record<"en" | Language, Record<SoldAs, string>> = {
  en: { fresh: "fresh", dried: "dried, dry, dehydrated", ground: "ground, powder, powdered", tinned: "canned, tinned, jarred", frozen: "frozen" },
  de: { fresh: "frisch, frischer", dried: "getrocknet, getrocknete, getrockneter", ground: "gemahlen, gemahlene, gemahlener", tinned: "Konserve, Dose, Dosen", frozen: "TK, tiefgekühlt, tiefgekühlte" },
  fr: { fresh: "frais", dried: "séché, séchée", ground: "moulu, moulue", tinned: "boîte, bocal", frozen: "surgelé, surgelée" },
  es: { fresh: "fresco, fresca", dried: "seco, seca", ground: "molido, molida", tinned: "conserva, lata, bote", frozen: "congelado, congelada" },
  it: { fresh: "fresco, freschi", dried: "secco, secchi", ground: "macinato, macinata", tinned: "scatola, scatole, lattina, barattolo", frozen: "surgelati, surgelato" },
  nl: { fresh: "vers, verse", dried: "gedroogd, gedroogde", ground: "gemalen", tinned: "blik, blikje, blikken", frozen: "diepvries" },
  sv: { fresh: "färsk, färska", dried: "torkad, torkade", ground: "malen", tinned: "burk, burkar", frozen: "fryst, frysta" },
}

/** They tie a state to a name: "Tomaten aus der Dose". */
export const STATE_LINKS = `aus der, en, in, uit, på`

/** The states that go without saying on a shelf. */
export const USUAL_STATES: Partial<Record<StarterCategoryId, SoldAs[]>> = {
  produce: ["fresh"],
  bakery: ["fresh"],
  dairy: ["fresh"],
  meat: ["fresh"],
  frozen: ["frozen"],
  grains: ["dried"],
  tins: ["tinned"],
  sauces: ["tinned", "fresh"],
  spices: ["dried", "ground", "fresh"],
  baking: ["dried", "fresh"],
  drinks: ["fresh", "tinned"],
}

export const STATE_BY_UNIT: Partial<Record<string, string>> = {
  can: "canned",
  jar: "jarred",
  bunch: "fresh",
  sprig: "fresh",
}

/** Words of a note that stand for a unit, or that a good's `implied` may name. */
export const CUES = {
  can: `can, tin`,
  jar: `jar`,
  cut: `chopped, minced, grated, snipped, torn, sliced, diced, shredded, peeled,
    crushed, julienned, picked, leaf, handful, gehackt, gehackte, gerieben`,
  drained: `drained, undrained`,
  soaked: `soaked`,
}

/** With preparations, steps that after a name do not make another good of it. */
export const COOKING_STEPS = `roasted, baked, whipped, creamed, pureed, flaked, riced`

/** A remark with one of these is a choice, advice or a step, and states nothing. */
export const NO_STATEMENT = `
  or, and, then, if, not, never, for, you, I, we, such, like, pat, patted, spun,
  squeezed, well, oder, und, ou, et, o, oppure, eller`

/** After one of these, "dried" is a step. */
export const WASHING = `washed, rinsed, cleaned, scrubbed, drained, gewaschen`

/** Juice with one of these is bought as its fruit. */
export const SQUEEZED = `fresh, freshly, squeezed, frisch, gepresst, gepresster`

/** Praise that tells the shopper nothing. */
export const PRAISE = `
  good quality, best quality, top quality, high quality, quality, your favorite,
  your favourite, favorite, favourite, of choice, ordinary, standard`

/** What a good comes in. Where one of these is idle, it leaves the name. */
export const PIECES = `
  leaf, sprig, clove, bulb, stalk, rib, stick, stem, floret, crown, frond,
  needle, cap, link, rasher, meat, herb`

/** Less than a whole good, so that a count of them is not a count of it. */
export const BITS = `
  leaf, sprig, clove, stalk, stem, floret, frond, seed, piece, chunk, slice,
  wedge, strip, cube, ring, wheel, twist, shaving`

/** These make no other good of anything, and go to the note. */
export const QUALITIES = `
  ripe, organic, bio, free range, cage free, pasture raised, grass fed, unwaxed,
  unsalted, salted, lightly salted, no salt added, no added salt, low salt,
  reduced salt, salt reduced, low sodium, reduced sodium, sodium reduced,
  lower sodium,
  less sodium, extra virgin, unbleached, boneless, skinless, bone in, skin on,
  seedless, pitted, lean, extra lean, full fat, low fat, reduced fat, nonfat,
  fat free, homemade, store bought, shop bought, ready made`

/** The same, but only beside a good of the guide: "soft butter", not "soft drink". */
export const LOOSE_QUALITIES = `
  whole, plain, natural, pure, real, regular, raw, firm, soft, hard, juicy,
  roasted, unroasted, blanched, boned, skinned, unpeeled, stale, day old, cold,
  warm, prepared, extra, good, nice, thick cut, thin cut, young, mini, tiny,
  smooth, creamy, softly, deeply`

/** Shapes that the cook or the shop cuts a good into. */
export const SHAPES = `
  half, piece, chunk, slice, wedge, strip, cube, shaving, piece of, chunk of,
  slice of, wedge of, strip of, shaving of`

export const BRANDS = `
  barilla, bertolli, best foods, bobs red mill, campbells, colmans, del monte,
  de cecco, diamond crystal, dole, domino, dr oetker, franks, frenchs,
  ghirardelli, gold medal, goya, heinz, hellmanns, hersheys, hunts, kelloggs,
  kerrygold, kikkoman, king arthur, knorr, kraft, land o lakes, lawrys,
  lea perrins, lee kum kee, libbys, lindt, lurpak, mccormick, morton, mutti,
  nestle, old el paso, pepperidge farm, pillsbury, quaker, swanson, trader joes`

/** These make another good of anything, even from the note: "pasta, gluten-free". */
export const SPECIAL_KINDS = `
  gluten free, dairy free, lactose free, sugar free, alcohol free, vegan, decaf,
  smoked, pickled`

/** These do so too, unless they are among its `varieties`: "rice, black". */
export const COLOURS = `
  red, green, yellow, white, black, brown, purple, pink, blue, sour, rot, grün,
  gelb, weiß, schwarz, braun, sauer, rouge, vert, verte, noir, roux, rojo, roja,
  verde, negro, moreno, rosso, rossa, nero, rood, groen, bruin, röd, grön`

/** What an adjective takes before its noun: "Zucker, braun" is brauner Zucker. */
export const ADJECTIVE_ENDINGS = ["", "e", "er"]

/** Another food in their note is what they are made from: "flour (chestnut)". */
export const MADE_FROM = `
  flour, oil, vinegar, milk, stock, broth, syrup, juice, jam, extract, tea`

/** With those, names that differ by one of these are plainly two goods, so nobody is asked. */
export const TELLING_WORDS = `
  golden, dark, light, sweet, hot, spicy, wild, baby, mini, instant, whipped,
  candied, preserved, fried, crispy, cooked, stuffed, flavored, flavoured, diet,
  free, ${COLOURS}, ${SPECIAL_KINDS}`

/** Endings of foreign plurals, and of their singulars: "Quitten", "carciofi". */
export const PLURALS_ABROAD: [plural: RegExp, singular: string][] = [
  [/(?<=...e[lr]?)n$|(?<=...[aeo][lnr])es$|(?<=eau)x$/, ""],
  [/(?<=....)i$/, "o"],
  [/(?<=....)or$/, "a"],
]

/** Words that name another good than their stem does, with a name for that good. */
export const LOOKALIKES = new Map([
  ["peppers", "bell pepper"],
  ["mints", "breath mint"],
  ["peppermints", "breath mint"],
  ["greens", "leafy green"],
  ["bitters", "aromatic bitters"],
  ["pâte", "dough"],
  ["pâtes", "pasta"],
])

export const READY_COOKED = `cooked, precooked, steamed, gekocht, gekochte, gekochter`

export const PART_WORDS: Record<Part, string> = {
  juice: `juice, juiced, Saft, jus, zumo, succo`,
  zest: `zest, zested, rind, peel, Abrieb, zeste, ralladura, scorza`,
  yolk: `yolk`,
  white: `white`,
  cooked: `${READY_COOKED}, leftover, day old`,
}

/** A recipe that asks for these cooked sends the shopper for them so. */
export const BOUGHT_COOKED = `
  chicken, turkey, prawn, shrimp, lobster, mussel, beetroot, beet`

/** A remark that reads well as part of the name: "lemon zest and juice". */
export const BARE_PART =
  /^(?:cooked|(?:juice|zest|rind|peel|yolks?|whites?| and )+)$/

/** With preparations, sizes and loose qualities, what may stand beside a part. */
export const BESIDE_A_PART = `and, only, of, the, fresh`

/** Where a line is asked for both of two, it says so first. */
export const OPPOSITES = [
  ["salted", "unsalted"],
  ["smoked", "unsmoked"],
  ["sweetened", "unsweetened"],
  ["bone-in", "boneless"],
  ["skin-on", "skinless"],
]

export const OPTIONAL = `optional, facultatif, opcional, optioneel, facoltativo`

/** A remark that starts so offers the shopper a choice. */
export const AISLE_OPENERS = `
  or, preferably, ideally, such as, like, eg, not, sub, substitute, oder, ou`

/** With the kinds above, words that matter in the shop. */
export const AISLE_WORDS = `
  very ripe, firm, raw, whole, plain, natural, pure, heavy, double, thick cut,
  thin cut, coarse, frozen, fresh or frozen, any color, any colour`

/** With preparations, words that matter only at home. */
export const KITCHEN_WORDS = `
  to, for, as, more, less, so, taste, needed, cut, cold, warm, hot, boiling, cool,
  ice, iced, filtered, reserved, fresh, cracked, ground, fried, poached, juice,
  leaf, stem, stalk, leaves and stems, leaves and tender stems, top, seed,
  shaving, crumble, wheel, twist, brewed, well shaken, cooking, all purpose,
  cooked, whipped, crispy, heaped, heaping, level, scant, generous, rounded`

/** Counted, yet written the same for one and for many. */
export const WITHOUT_PLURAL = `
  fennel, corn, choy, choi, celeriac, kohlrabi, daikon, jicama, zucchini, naan, pastry`
