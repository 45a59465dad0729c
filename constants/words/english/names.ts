import type { Table } from "../table"

/** Words around a product's name. */
export const NAME_WORDS = {
  /** What the cook does, which is no concern of the shop. */
  preparations: `
    chopped, minced, diced, sliced, grated, shredded, crushed, crumbled,
    cubed, julienned, mashed, smashed, pressed, torn, snipped, shaved, halved,
    quartered, peeled, seeded, deseeded, de-seeded, cored, stemmed, destemmed,
    hulled, trimmed, shelled, shucked, husked, deveined, cleaned, washed,
    rinsed, drained, undrained, scrubbed, picked, stripped, sifted, sieved,
    strained, beaten, whisked, melted, softened, thawed, defrosted, warmed,
    heated, cooled, chilled, cooked, uncooked, boiled, steamed, toasted,
    soaked, packed, zested, juiced, squeezed, separated, divided, bruised,
    pounded, scalded, sautéed, spiralized, segmented, slivered, unwrapped,
    hard-boiled, hard-cooked, soft-boiled, leftover, refrigerated,
    room temperature, room temp, lukewarm, tepid, ice-cold, freshly ground,
    fresh ground, finely ground, coarsely ground, freshly cracked,
    fresh cracked, coarsely cracked, fresh squeezed, fresh grated,
    freshly milled, freshly brewed, freshly made`,
  /** After the name of a meat, these make another good of it. */
  mincings: `minced`,
  /** How it is done. They go with the preparation or size that follows. */
  manners: `
    finely, thinly, thickly, roughly, coarsely, freshly, lightly, loosely,
    firmly, tightly, very, well, slightly, fully, just, gently, evenly,
    diagonally, partially, completely, fine, thin, thick, rough, coarse`,
  degrees: `very, really, fairly`,
  sizes: `
    large, medium, small, big, jumbo, extra large, x-large, xl, lg, lge, lrg,
    md, med, sm, medium size, medium sized, small size, small sized, large size,
    large sized, medium large, medium small, small to medium, medium to large,
    good size, good sized, thumb size, thumb sized, bite size, bite sized,
    largish, smallish, plump, heaped, heaping, level, scant, generous, rounded`,
  /** Advice that makes no other product. */
  advice: `
    good quality, best quality, top quality, high quality, quality, good,
    your favorite, your favourite, any, any kind, any type, any brand,
    any kind of, any type of,
    your choice of, additional, more, optional, cold, warm, purchased,
    reserved, remaining, buy`,
  /** Shapes that follow a size or a preparation: "1-inch pieces green beans". */
  cuts: `pieces, cubes, chunks, slices, strips, lengths, dice`,
  /** Names in which one of the words above does make another product. */
  keptNames: `
    minced beef, minced lamb, minced pork, minced chicken, minced turkey,
    minced meat, minced veal, minced steak, ground beef, ground lamb,
    ground pork, ground chicken, ground turkey, ground veal, ground chuck,
    ground meat, ground coffee, crushed red pepper, crushed red chile,
    crushed red chili, crushed chilli, crushed chile, crushed chili,
    crushed tomato, crushed pineapple, crushed ice, peeled tomato,
    peeled plum tomato, toasted sesame oil, shredded coconut, shredded wheat,
    shredded suet, sliced almond, slivered almond, sliced bread, cooked ham,
    pressed tofu, cold cut, cold brew, cold pressed, cold smoked, medium grain,
    medium curry, medium dry, medium sherry, medium cheddar, medium salsa,
    medium firm, large curd, small curd, jumbo oat, jumbo shell, jumbo pasta,
    jumbo lump, seeded bread, seeded loaf, seeded roll, seeded bun, boiled sweet`,
  /** After these a cut is the maker's: "frozen chopped spinach". */
  preserved: `canned, tinned, frozen, jarred, dried, dehydrated`,
  makersCuts: `
    chopped, minced, diced, crushed, sliced, peeled, shelled, cooked`,
  /** In brackets, these may change the product: "bell pepper (red)". */
  varieties: `
    red, green, yellow, white, black, brown, purple, pink, golden, dark, light,
    sweet, hot, mild, spicy, smoked, unsmoked, dried, ground, frozen, canned,
    tinned, pickled, salted, unsalted, sweetened, unsweetened, semisweet,
    semi-sweet, bittersweet, plain, self-raising, self-rising, wholemeal,
    whole wheat, wholewheat, whole grain, wholegrain, gluten-free, dairy-free,
    lactose-free, sugar-free, vegan, skim, skimmed, semi-skimmed, decaf,
    instant, double, single, whipped`,
  /** With the varieties, words that describe a product but never are one. */
  qualities: `
    fresh, dry, raw, ripe, juicy, firm, soft, hard, whole, lean, boneless,
    skinless, bone-in, skin-on, boned, skinned, seedless, pitted, unpeeled,
    roasted, blanched, organic, free-range, natural, pure, unbleached,
    all-purpose, regular, full-fat, low-fat, reduced-fat, nonfat, non-fat,
    fat-free, low-sodium, reduced-sodium, low-salt, extra-virgin, virgin,
    neutral, heavy, creamy, crunchy, smooth, chunky, coarse, fine, flaky,
    kosher, thick, thin, long, young, wild, stale, day-old, crusty, jarred,
    bottled, homemade, store-bought, shop-bought, prepared, granulated, cracked,
    strong, extra-firm, flat-leaf, curly, unbaked, prebaked, pre-baked,
    ready-to-eat, ready-to-roll, ready-to-cook, ready-to-bake, ready-to-use,
    ready-to-serve, ready-to-spread`,
  /** A choice between these leaves the product open: "fresh or frozen peas". */
  states: `
    fresh, frozen, dried, canned, tinned, jarred, bottled, homemade,
    store-bought, shop-bought, prepared`,
  /** They end a name and open its note. */
  noteOpeners: `
    for, to, plus, +, or, and/or, such as, like, e.g., eg, i.e., preferably,
    ideally, optional, optionally, if, as, at, about, approx, approximately,
    around, roughly, from, see, but, that, which, you, your, I, I'm, I've, we,
    use, using, used, try, note, recipe follows, recipe below, recipe above,
    any, either, each, per, total, only, not, no need, without, then,
    depending, according, more, enough, of choice, of your, cut into, cut in,
    cut to, cut up, cut on, cut from, cut lengthwise, cut crosswise, cut as,
    broken into, split in, split lengthwise, mixed with, mixed in, combined,
    dissolved, diluted, blended with, made with, made from, brought, left,
    kept, reserved, removed, discarded, patted, weighing, measured, into,
    in half, in pieces, in chunks, in cubes, in all, in total, with the,
    with their, with its, with juice, with juices, with liquid, with skin,
    with stems, with tops, with a, on the side, skin on, skin off,
    skin removed, bone in, stems removed, seeds removed, ends trimmed,
    ends removed, tops removed, crusts removed, casings removed, leaves only,
    leaves picked, white part, white parts, green part, green parts,
    juice only, zest only, zest and juice, juice and zest, contains,
    substitute, sub, aka, also, can be, can use, can sub, adjust, omit,
    please, do not, pls, thanks, thank you, on your way, on the way, thx`,
  /** They open a note that goes for every good of a line: "mint and dill, to serve". */
  sharedNotes: `to, for, as`,
  /** More goods may follow this note: "salt to taste and pepper". */
  toTaste: `to taste`,
  /** They end a name only where no product follows: "tuna in oil" goes on. */
  weakOpeners: `in, with, and, cut, split, broken, torn, cold, warm`,
  /** With the openers, words that no plain name holds. */
  linking: `
    and, in, on, with, the, a, an, is, are, it, will, until, over, off, out,
    lengthwise, lengthways, crosswise, overnight, no`,
  /** Between two preparations or descriptions. */
  joiners: `and, &, or, /, to, then, but`,
  or: `or, and/or`,
  and: `and, &, +, plus`,
  /** "Chicken or beef stock" is chicken stock; "butter or olive oil" is butter. */
  sharedNouns: {
    "stock, broth, bouillon, stock cube":
      "chicken, beef, vegetable, veggie, veg, veal, fish, lamb, turkey, mushroom, seafood",
    oil: "olive, vegetable, canola, sunflower, rapeseed, peanut, groundnut, corn, coconut, avocado, grapeseed, safflower, sesame, walnut, cooking",
    vinegar: "wine, cider, sherry, rice, balsamic, champagne, malt, apple",
    "juice, zest, peel, wedge, slice":
      "lemon, lime, orange, apple, grapefruit, pineapple",
    "flour, meal":
      "bread, cake, almond, rice, spelt, rye, oat, coconut, pastry",
    milk: "almond, oat, soy, soya, coconut, cashew, rice",
    sugar: "caster, cane, coconut, palm, demerara, turbinado, icing, powdered",
    "syrup, nectar": "maple, agave, corn",
    "extract, essence": "vanilla, almond, peppermint",
    tortilla: "corn, flour",
    tomato: "cherry, grape, plum, roma",
    mushroom: "button, cremini, chestnut, shiitake, oyster, bella",
    potato: "russet, gold, new, waxy, baking",
    bean: "kidney, pinto, cannellini, navy",
    seed: "pumpkin, sunflower, sesame, chia, flax, cumin, fennel",
    rice: "basmati, jasmine, arborio",
    salt: "sea, table",
    mustard: "dijon, english",
    "mince, sausage": "beef, pork, lamb, turkey, chicken",
  } as Table<string>,
  /** One product, despite the "and". */
  joinedNames: `
    mac and cheese, macaroni and cheese, half and half, pork and beans,
    franks and beans, peas and carrots, fish and chips, gin and tonic,
    cookies and cream, fruit and nut, rice and peas, mac & cheese,
    macaroni & cheese, half & half, pork & beans, fish & chips, gin & tonic,
    cookies & cream, fruit & nut`,
  /** After one of these and a comma comes its kind: "cheese, cheddar". */
  kindsOfGoods: `
    cheese, nuts, fish, herbs, fresh herbs, berries, oil, pasta, meat, mince,
    fruit, vegetables, beans, wine, vinegar, stock, broth, greens, seeds, spices`,
  /** What "and" flavours rather than joins: "cheese and onion crisps". */
  flavouredGoods: `
    crisps, chips, sauce, soup, pie, seasoning, dressing, pickle, bar, sausage,
    stuffing, mix, blend, dip, tea, yogurt, yoghurt, ravioli, tortellini,
    quiche, pizza, cracker, chutney, jam, cereal, salad, flavour, flavor,
    spread, marinade, rub, paste, loaf, cake, cheese, powder`,
  /** What a note tells of: "leaves picked, stalks chopped". */
  trimmings: `
    leaves, stalks, stems, skin, skins, seeds, ends, tops, roots, crusts, fat,
    bones, flesh, core, stones, zest, juice, rind, shells, half, meat, legs,
    claws, tails, heads, fronds`,
}
