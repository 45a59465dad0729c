/** What a page or a message puts around its ingredients and steps. */
export const PAGE_WORDS = {
  ingredientHeadings: `
    ingredients, ingredient, ingredient list, what you need, what you'll need,
    you will need, you'll need, the ingredients, list of ingredients,
    ingredients list, recipe ingredients, what you will need`,
  methodHeadings: `
    method, instructions, directions, preparation, steps, the method,
    instruction, direction, procedure, cooking instructions, cooking directions,
    cooking method, cooking steps, recipe instructions, recipe directions,
    recipe steps, preparation steps, preparation method, step by step,
    step by step instructions, what to do, what you do, make it, to prepare,
    let's cook`,
  /** With the name of the dish, they head the method. */
  methodOpeners: `
    how to make, how to cook, how to prepare, steps to make, instructions for,
    directions for, method for`,
  /** What follows one of these is neither an ingredient nor a step. */
  closingHeadings: `
    notes, recipe notes, cook's notes, tips, key equipment, nutrition,
    nutrition facts, nutritional information, nutrition information,
    nutrition per serving, each serving contains, equipment,
    special equipment, tools, utensils, note, tip, recipe tips, top tips,
    cook's note, cook's tip, chef's note, chef's notes, editor's note,
    variations, storage, macros, nutrition info, nutritional info,
    nutritional facts, nutritional analysis, nutritional value,
    nutritional values, nutrition values, equipment needed,
    recommended equipment, cookware, comments, reviews, FAQ, FAQs, timestamps,
    chapters`,
  /** A line that opens so comes after the recipe. */
  endings: `
    did you, have you, tried this, made this, made it, I made, love this,
    loved this, like this, liked this, if you like this, if you liked,
    if you enjoyed, if you try, if you tried, if you make this, rate,
    how would you, what did you, leave a comment, leave a review, leave a reply,
    leave a rating, reader, share, tags, tagged, categories, filed under,
    posted, keyword, keywords, related, similar, you may also, you may like,
    you might also, you might like, you'll also love, you'll also like,
    more recipes, more from, more like, recommended, about the, about me, meet,
    previous, next post, next recipe, subscribe, sign up, follow us, follow me,
    copyright, originally, recipe from, recipe by, recipe courtesy,
    adapted from, reprinted, excerpted, source, author, a note, tips and,
    tips for, notes and, test kitchen, frequently asked, nutrition, nutritional,
    per serving, calories, course, cuisine`,
  /** Words of the site, which a step seldom has. */
  talk: `
    recipe, recipes, comment, comments, review, reviews, rating, ratings, vote,
    votes, reply, email, inbox, newsletter, subscribe, instagram, facebook,
    pinterest, twitter, affiliate, privacy, javascript, browser, website, blog,
    post, cookbook, copyright`,
  /** Alone on a line, they are a button under a reader's comment. */
  replies: `reply, leave a reply, cancel reply, log in to reply`,
  /** They end the age of a comment. */
  ago: `ago`,
  /** They open a line just under the title. */
  bylines: `
    by, author, recipe by, submitted, written, created, tested, published,
    updated, modified, posted, jump to`,
  /** They open a line between the steps that is none. */
  credits: `
    photo, photos, photograph, photography, photographer, image, credit,
    advertisement, continue reading, cook mode, prevent your screen,
    keep your screen, keep the screen, keep screen, watch, video, scroll, click`,
  /** Before a number, they open a step. */
  stepWords: `step`,
  /** Beside a number, they say how many the recipe feeds. */
  servings: `
    serves, servings, serving, portions, portion, people, persons, person, feeds`,
  /** Before a number, they say how many pieces it gives. */
  makes: `makes, yield, yields`,
  /** After the number, they show that it is no count of servings. */
  notServings: `x, g, kg, ml, l, oz, lb, lbs, cup, cups, pints, quarts, litres,
    liters, tbsp, tablespoons, kcal, inch, min, mins, minutes`,
  times: `min, mins, minute, minutes, hr, hrs, h, hour, hours, time`,
  /** A line of nothing but these words and numbers is a control or a figure. */
  controls: `
    x, us, uk, customary, metric, imperial, original, standard, units, unit,
    usm, m, cups, grams, ounces, weight, volume, scale, convert, conversion,
    converter, measurements, measures, switch, toggle, adjust, change,
    increase, decrease, reset, amount, quantity, qty, item, items, name, size,
    number, of, for, the, to, in, on, off, and, or, my, your, this, all, a,
    per, print, pin, save, saved, share, email, rate, review, reviews, rating,
    ratings, votes, stars, comments, jump, recipe, recipes, video, copy,
    copied, clipboard, add, added, list, cart, basket, shop, shopping,
    grocery, groceries, buy, get, order, online, now, select, deselect, check,
    uncheck, clear, show, hide, view, see, read, more, less, edit, cook,
    cooking, mode, keep, screen, awake, prep, total, active, rest, resting,
    time, ready, calories, calorie, kcal, kj, cal, easy, difficulty,
    advertisement, ad, ads, sponsored, skip, continue, close, substitutions,
    swap, swaps, info, instacart, walmart, amazon, page, tap, day, part,
    option, enjoy, vote, star, photos, shares, checklist, ml, waiting, chill,
    additional, no, nr, likes, views, followers, subscribers,
    k likes, k views, m views, k followers, k subscribers, days, weeks,
    ago`,
  /** A line that opens so is the page talking. */
  chatter: `
    original recipe, this recipe, oops, something went wrong,
    ingredient amounts, ingredient substitution, add to, add all,
    add ingredients, get ingredients, get recipe, get the, shop the,
    shop ingredients, buy now, order the, order ingredients, save recipe,
    save this, print recipe, jump to, tap to, sign up, subscribe, log in,
    powered by, we may earn, as an amazon, affiliate, local offers, on sale,
    recipe by, adapted from, author, sent from, comment, before you,
    skill level, diet :, course :, cuisine, category, keyword, prep time,
    cook time, total time, preparation time, cooking time, ready in, yield,
    yields, makes, serves, servings, note, notes, tip :, nb, email,
    want to save, enter your, did you, have you, if you, in a, once,
    when, while, meanwhile, how to, follow, published, updated, posted,
    allergens, allergy, difficulty, check off, step, special equipment,
    equipment :, www`,
  /** They open a message, maybe with a name after them. */
  greetings: `hi, hey, hello`,
  /** They open a message that asks for goods. */
  requests: `
    please, pls, can you, could you, would you, will you, can u, could u,
    would you mind, pick up, bring me, bring home, get me, get us, buy me,
    we need, I need, we're out of, we are out of, don't forget, dont forget,
    remember, also`,
  /** They belong to a request, before its goods or after them, only with one of those. */
  fetching: `
    bring, grab, get, buy, fetch, add, getting, buying, picking up, to, me,
    us, just, maybe, x, xx`,
  /** Before an amount, they end talk that names no good: "if you pass by, get". */
  wanting: `
    get, buy, grab, bring, fetch, need, needs, want, I'd like, would like,
    pick up, me up, us up, get me, get us, oh and`,
  /** A sentence that opens so is a step of the method. */
  cookingVerbs: `
    preheat, heat, mix, stir, whisk, beat, combine, add, pour, bake, cook,
    simmer, bring, place, put, remove, transfer, let, leave, melt, chop, slice,
    drain, season, fold, knead, cover, serve, make, line, grease, repeat, boil,
    fry, sauté, roast, grill, blend, sprinkle, spread, toss, rinse, cut, peel,
    set, turn, arrange, divide, allow, sift`,
  /** These may open a name as well: "roast peppers in oil". */
  verbsAlsoGoods: `
    roast, slice, cut, peel, spread, grill, blend, season, sprinkle, set`,
  /** They open like a step, but name goods. */
  notSteps: `
    serve with, season with, season salt, stir fry, line caught, boil in`,
  /** In lower case, they go on from the line above: "in thin strips". */
  noteLineOpeners: `in, with`,
  /** Alone on a line, they may end the name above. */
  nameEndings: `
    powder, extract, essence, sauce, paste, purée, syrup, vinegar, stock,
    broth, soda, flakes, seeds, juice, zest, leaves, breasts, thighs, fillets`,
  /** Beside a number, they make a nutrition figure. */
  nutrients: `
    total fat, saturated fat, saturates, protein, carbs, carbohydrate,
    carbohydrates, sugars, fibre, fiber, sodium, cholesterol, energy,
    calories, net carbs, total carbohydrate, dietary fiber, total sugars,
    trans fat, potassium, calcium, kcal, cal, cals, kj, P`,
  /** These do so only below another. */
  nutrientsAlsoGoods: `fat, fats, sugar, salt, iron, C, F`,
  /** A line that opens so heads a group. */
  headingOpeners: `
    for, to serve, to garnish, to finish, to decorate, to assemble, to make,
    to top, you will also need, you'll also need`,
  /** Alone, or as a line's last word, they name a part of the dish. */
  dishParts: `
    topping, filling, garnish, marinade, glaze, frosting, icing, batter, dough,
    crust, base, streusel, crumble, coating, breading, assembly, decoration,
    extra, add-in, mix-in, layer, mixture, sauce, dressing, vinaigrette, salad,
    slaw, cake, cupcake, muffin, brownie, cheesecake, pie, tart, soup, stew,
    curry, bowl, buttercream, ganache, meringue, sponge, swirl, drizzle, brine,
    rub, slurry, egg wash, meatball, patties, dry, wet, other, optional, main,
    side, serving, serve with, accompaniment, aromatics, seasonings, spices,
    vegetables, veggies, protein, products, goods, pantry, produce, options,
    suggestions`,
  /** They head a group only when they stand alone. */
  aisles: `
    dairy, meat, seafood, bakery, deli, fruit, veg, frozen, chilled, fridge,
    freezer, cupboard, drinks, beverages, household, toiletries`,
  /** Goods that a recipe may also make, so that they can head a group. */
  homeMade: `
    ice cream, whipped cream, custard, caramel, compote, curd, jam, syrup,
    pastry, pesto, hummus, salsa, guacamole, mayonnaise, mayo, aioli, gravy,
    tzatziki, raita, chutney, dip, stuffing, croutons, granola, mash,
    flatbread`,
  /** A part of the dish as the end of a compound: "Hefeteig". */
  dishPartEndings: "",
  /** What a title on top ends in, besides those. */
  dishes: `
    pancake, waffle, cookie, scone, lasagne, lasagna, risotto, bolognese,
    carbonara, casserole, omelette, frittata, smoothie, bake, gratin, taco,
    recipe, con carne, stir fry, mac and cheese`,
  /** Bought ready-made, though a part of the dish follows: "soy sauce". */
  readyMade: `
    soy, soya, hot, fish, worcestershire, tabasco, oyster, hoisin, chili,
    chilli, chile, sriracha, bbq, barbecue, tomato, marinara, pasta, pizza,
    teriyaki, tartar, tartare, cranberry, apple, mint, brown, pepper, ranch,
    italian, salad, green, mixed, whipped, enchilada, taco, caramel, steak,
    cocktail`,
  /** Nobody asks for two of these, so a lone "2" is not theirs. */
  uncounted: `salt, oil, water, butter, sugar, flour, milk, ice, spray`,
  /** With those, often listed with no amount. A line that ends in one is no heading. */
  seasonings: `salt, pepper`,
}
