// What a recipe page puts around its ingredients. Lists are split at commas,
// and match whatever the case, accents, hyphens and full stops.

export const INGREDIENT_HEADINGS = `
  ingredients, ingredient, ingredient list, what you need, what you'll need,
  you will need, you'll need, wat heb je nodig, dit heb je nodig, Zutaten, ingredientes, ingredienti, ingrediënten,
  ingredienser, składniki, hozzávalók, suroviny, ainekset, 材料`

/** What follows one of these, or a method's heading, is not an ingredient. */
export const CLOSING_HEADINGS = `
  how to make it, notes, recipe notes, cook's notes, tips, key equipment,
  nutrition, nutrition facts,
  nutritional information, nutrition information, nutrition per serving,
  each serving contains, equipment, special equipment, tools, utensils,
  Utensilien, Nährwerte, Nährwerte pro Portion, étapes, ustensiles, utensilios,
  keukenspullen, voedingswaarden, gör så här, fremgangsmåde, fremgangsmåte`

/** Beside a number, they say how many the recipe feeds. */
export const SERVING_WORDS = `
  serves, servings, serving, portions, portion, people, persons, person, feeds,
  Portionen, Personen, personnes, personne, pers, personas, raciones, porciones,
  comensales, persone, porzioni, porties, persoon, portioner, porsjoner,
  personer`

/** A line of nothing but these words and numbers is a control or a figure. */
export const CONTROL_WORDS = `
  x, us, uk, customary, metric, imperial, original, standard, units, unit, usm,
  m, cups, grams, ounces, weight, volume, scale, convert, conversion, converter,
  measurements, measures, switch, toggle, adjust, change, increase, decrease,
  reset, amount, quantity, qty, item, items, name, yield, yields, makes, size,
  number, of, for, the, to, in, on, off, and, or, my, your, this, all, a, per,
  print, pin, save, saved, share, email, rate, review, reviews, rating, ratings,
  votes, stars, comments, jump, recipe, recipes, video, copy, copied, clipboard,
  add, added, list, cart, basket, shop, shopping, grocery, groceries, buy, get,
  order, online, now, select, deselect, check, uncheck, clear, show, hide, view,
  see, read, more, less, edit, cook, cooking, mode, keep, screen, awake, prep,
  total, active, rest, resting, time, ready, min, mins, minute, minutes, hr, hrs,
  h, hour, hours, calories, calorie, Kalorien, calorías, porzione, kcal, kj, cal, easy, difficulty, advertisement, ad, ads,
  sponsored, skip, continue, close, substitutions, swaps, info, instacart,
  walmart, amazon, page, tap, day, part, option, enjoy,
  für, Menge, Zutat, Einkaufsliste, auf, die, Anzeige, Werbung,
  drucken, Minuten, pour, ajouter, liste, courses, publicité, para, publicidad,
  dosi, voor, aantal, advertentie`

/** A line that opens so is the page talking. */
export const CHATTER = `
  cook mode, prevent your screen, keep your screen, keep the screen, keep screen,
  original recipe, this recipe, oops, something went wrong, ingredient amounts,
  ingredient substitution, add to, add all, add ingredients, get ingredients,
  get recipe, get the, shop the, shop ingredients, buy now, order the,
  order ingredients, save recipe, save this, print recipe, jump to, click,
  tap to, sign up, subscribe, log in, powered by, we may earn, as an amazon,
  affiliate, local offers, on sale, photo, image, recipe by, adapted from,
  author, sent from, comment, advertisement, before you, skill level, diet :,
  course :, cuisine, category, keyword, prep time, cook time,
  total time, preparation time, cooking time, ready in, yield, yields, makes,
  serves, servings, note, notes, tip :, nb, email, want to save, enter your,
  can you, did you, have you, if you, in a, once, when, while, meanwhile,
  how to, follow, published, updated, posted, allergens, allergy, difficulty,
  dificultad, difficoltà, difficulté, Schwierigkeit, tiempo, tempo, temps,
  Arbeitszeit, Gesamtzeit, bereidingstijd, cómo,
  check off, continue reading, step, special equipment, equipment :, www, auf die,
  in den, ajouter à, aggiungi, añadir a, añade a, lägg till, tilføj, legg til, voeg toe, zet op`

/** A sentence that opens so is a step of the method. */
export const COOKING_VERBS = `
  preheat, heat, mix, stir, whisk, beat, combine, add, pour, bake, cook, simmer,
  bring, place, put, remove, transfer, let, leave, melt, chop, slice, drain,
  season, fold, knead, cover, serve, make, line, grease, repeat`

/** They open like a step, but name goods. */
export const NOT_STEPS = `
  serve with, season with, season salt, stir fry, line caught`

/** They open a note on a line of its own: "leaves picked, stalks chopped". */
export const TRIMMINGS = `
  leaves, stalks, stems, skin, skins, seeds, ends, tops, roots, crusts, fat,
  bones, flesh, core, stones, zest, juice, rind, shells, half`

/** In lower case, they go on from the line above: "in thin strips". */
export const NOTE_LINE_OPENERS = `in, with, mit, ohne, zzgl, avec, con, met`

/** Followed by a number, they open a nutrition figure. */
export const NUTRIENTS = `
  fat, total fat, saturated fat, saturates, protein, carbs, carbohydrate,
  carbohydrates, sugars, fibre, fiber, sodium, cholesterol, energy, calories,
  Energie, Kalorien, Kohlenhydrate`

/** A line that opens so heads a group. */
export const HEADING_OPENERS = `
  for, to serve, to garnish, to finish, to decorate, to assemble, to make,
  to top, you will also need, you'll also need, für, zum, außerdem, pour, para,
  per, voor, verder, til, till`

/** Alone, or as a line's last word, they name a part of the dish. */
export const DISH_PARTS = `
  topping, filling, garnish, marinade, glaze, frosting, icing, batter, dough,
  crust, base, streusel, crumble, coating, breading, assembly, decoration, extra,
  add-in, mix-in, layer, mixture, sauce, dressing, vinaigrette, salad, slaw,
  cake, cupcake, muffin, brownie, cheesecake, pie, tart, soup, stew, curry, bowl,
  buttercream, ganache, meringue, sponge, swirl, drizzle, brine, rub, slurry,
  egg wash, meatball, patties, dry, wet, other, optional, main, side, serving,
  serve with, accompaniment, aromatics, seasonings, spices, vegetables, veggies,
  protein, products, goods, pantry, produce, options, suggestions, Teig, Füllung, Belag, Soße,
  Guss, garniture, relleno, impasto, ripieno, deeg, vulling, saus, garnering,
  fyllning, tilbehør, servering`

/** German and Dutch write these as a word's end: "Hefeteig". No accents here. */
export const DISH_PART_ENDINGS = `
  teig, fullung, belag, guss, masse, boden, marinade, dressing, deeg, vulling, bodem`

/** What a title on top ends in, besides those. */
export const DISHES = `
  pancake, waffle, cookie, scone, lasagne, lasagna, risotto, bolognese,
  carbonara, casserole, omelette, frittata, smoothie, bake, gratin, taco, recipe`

/** Bought ready-made, though a part of the dish follows: "soy sauce". */
export const READY_MADE = `
  soy, soya, hot, fish, worcestershire, tabasco, oyster, hoisin, chili, chilli,
  chile, sriracha, bbq, barbecue, tomato, marinara, pasta, pizza, teriyaki,
  tartar, tartare, cranberry, apple, mint, brown, pepper, ranch, italian, salad,
  green, mixed, whipped, enchilada, taco, caramel, steak, cocktail`

/** Nobody asks for two of these, so a lone "2" is not theirs. */
export const UNCOUNTED = `salt, oil, water, butter, sugar, flour, milk, ice`

/** With those, often listed with no amount. A line that ends in one is no heading. */
export const STAPLES = `pepper, spray`
