// Words around the name of a good. Lists are split at commas, and match
// whatever the case, accents, number and hyphens.
import type { StarterCategoryId } from "@/constants/starter-categories"
import type { Part, SoldAs } from "@/types/goods"

/** The first word of each is the one that the guide's names use. */
export const STATE_WORDS: Record<SoldAs, string> = {
  fresh: `fresh, frisch, frische, frischer, frisches, frais, fresco, fresca,
    freschi, vers, verse, färsk, färska`,
  dried: `dried, dry, dehydrated, getrocknet, getrocknete, getrockneter, séché,
    séchée, seco, seca, secco, gedroogde, torkad, torkade`,
  ground: `ground, powder, powdered, gemahlen, gemahlene, gemahlener, moulu,
    moulue, molido, molida, macinato, gemalen, malen`,
  tinned: `canned, tinned, jarred`,
  frozen: `frozen, TK, tiefgekühlt, tiefgekühlte, surgelé, congelado, surgelati,
    diepvries, fryst, frysta`,
}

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

/** Praise that tells the shopper nothing. */
export const PRAISE = `
  good quality, best quality, top quality, high quality, quality, your favorite,
  your favourite, favorite, favourite, of choice, ordinary, standard, organics`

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

/** Names that differ by one of these are plainly two goods, so nobody is asked. */
export const TELLING_WORDS = `
  red, green, yellow, white, black, brown, purple, pink, blue, golden, dark,
  light, sweet, sour, hot, spicy, wild, baby, mini, instant, whipped, candied,
  preserved, fried, crispy, cooked, stuffed, flavored, flavoured, diet, free`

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

export const PART_WORDS: Record<Part, string> = {
  juice: `juice, juiced, Saft, jus, zumo, succo`,
  zest: `zest, zested, rind, peel, Abrieb, zeste, ralladura, scorza`,
  yolk: `yolk`,
  white: `white`,
  cooked: `cooked, precooked, steamed, leftover, day old, gekocht, gekochter`,
}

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
