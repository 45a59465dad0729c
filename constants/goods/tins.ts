import { group, PULSE } from "./group"

const can = { shelf: "tins", sold: "can" } as const

// A cup is of drained beans, and weighs what it takes from the can.
// prettier-ignore
export const BEANS = group({ ...can, when: PULSE, idle: "bean", implied: { soaked: "dried" }, grams: { can: 425, cup: 245 } }, [
  { names: "chickpea, garbanzo",
    abroad: { de: "Kichererbsen", fr: "pois chiche", it: "ceci", nl: "kikkererwten", sv: "kikärtor" } },
  { names: "black bean, turtle bean",
    abroad: { de: "schwarze Bohnen", fr: "haricot noir", es: "frijoles negros", it: "fagioli neri", nl: "zwarte bonen", sv: "svarta bönor" } },
  { names: "kidney bean", varieties: "red, dark red, light red",
    abroad: { de: "Kidneybohnen", fr: "haricot rouge", es: "alubia roja", it: "fagioli rossi", nl: "kidneybonen", sv: "kidneybönor" } },
  { names: "white bean, cannellini, white kidney bean, navy bean, haricot bean, great northern bean", varieties: "white",
    abroad: { de: "weiße Bohnen", fr: "haricot blanc", es: "alubia blanca", it: "fagioli cannellini", nl: "witte bonen", sv: "vita bönor" } },
  { names: "butter bean, lima bean" },
  { names: "pinto" },
  { names: "borlotti, cranberry bean" },
  { names: "black eyed pea, black eyed bean" },
  { names: "chili bean" },
  { names: "baked bean" },
  { names: "refried bean" },
  { names: "sweetcorn, corn", idle: "kernel, whole kernel", varieties: "yellow, white", implied: { piece: "fresh", ear: "fresh" }, grams: { can: 285, cup: 165, handful: 50 },
    abroad: { de: "Mais", es: "maíz", sv: "majs" } },
])

// prettier-ignore
export const CANS = group({ ...can, grams: { can: 400, cup: 245 } }, [
  { names: "canned tomato, chopped tomato, diced tomato, fire roasted tomato", varieties: "petite, fire roasted, italian, in juice, with juice", implied: { drained: "canned", piece: "fresh", cup: "fresh", tbsp: "fresh" },
    abroad: { de: "Dosentomaten, gehackte Tomaten, stückige Tomaten", fr: "tomates concassées", es: "tomate troceado", it: "polpa di pomodoro", nl: "tomatenblokjes" } },
  { names: "crushed tomato", varieties: "fire roasted, italian, san marzano", abroad: { es: "tomate triturado", sv: "krossade tomater" } },
  { names: "peeled tomato, peeled plum tomato, canned plum tomato, whole tomato, san marzano tomato, pelati", varieties: "italian, san marzano", implied: { piece: "fresh" },
    abroad: { de: "geschälte Tomaten", fr: "tomates pelées", es: "tomate pelado", it: "pomodori pelati", nl: "gepelde tomaten" } },
  { names: "tomato sauce", grams: { can: 425 } },
  { names: "passata, tomato passata, strained tomato, sieved tomato", sold: "jar", grams: { jar: 680, bottle: 680, carton: 500 },
    abroad: { de: "passierte Tomaten", fr: "coulis de tomate", it: "passata di pomodoro", nl: "gezeefde tomaten", sv: "passerade tomater" } },
  { names: "tomato paste, tomato concentrate, concentrated tomato puree", varieties: "double concentrated", grams: { can: 170, tube: 130, cup: 260 },
    abroad: { de: "Tomatenmark", fr: "concentré de tomate", es: "concentrado de tomate", it: "concentrato di pomodoro", nl: "tomatenpuree", sv: "tomatpuré" } },
  // A paste in Britain and a sauce in America, so only a spoonful is surely paste.
  { names: "tomato puree", implied: { tsp: "concentrated", tbsp: "concentrated" }, sold: "weight", grams: { tube: 200, cup: 250 } },
  { names: "coconut milk", varieties: "light, lite, unsweetened", grams: { cup: 235 },
    abroad: { de: "Kokosmilch", fr: "lait de coco", es: "leche de coco", it: "latte di cocco", nl: "kokosmelk", sv: "kokosmjölk" } },
  { names: "coconut cream", varieties: "unsweetened" },
  { names: "condensed milk, sweetened condensed milk", grams: { can: 397, cup: 306 } },
  { names: "evaporated milk", grams: { can: 375, cup: 252 } },
  { names: "dulce de leche", grams: { cup: 304 } },
  { names: "pumpkin puree, canned pumpkin, pureed pumpkin", varieties: "solid pack", grams: { can: 425 } },
  { names: "creamed corn, cream style corn", grams: { can: 418 } },
  { names: "hominy", varieties: "white", grams: { cup: 165 } },
  { names: "cream of mushroom soup, cream of mushroom", varieties: "condensed", grams: { can: 298 } },
  { names: "cream of chicken soup, cream of chicken", varieties: "condensed", grams: { can: 298 } },
  { names: "tomato soup, cream of tomato soup", varieties: "condensed" },
  { names: "canned green chili", idle: "pepper", varieties: "mild, hot", grams: { can: 113 } },
  { names: "chipotle in adobo, chipotle, chipotle pepper in adobo, chipotle chili in adobo, chipotle chile in adobo, adobo sauce", idle: "sauce, pepper, chili, chile", grams: { can: 200, piece: 15 } },
  { names: "artichoke heart, canned artichoke", varieties: "marinated", grams: { piece: 40, jar: 340 } },
  { names: "water chestnut", grams: { can: 225, cup: 140, piece: 9 } },
  { names: "bamboo shoot", grams: { can: 225, cup: 131 } },
  { names: "crushed pineapple", grams: { can: 565 } },
  { names: "canned pineapple", varieties: "ring, tidbit, in juice", grams: { can: 565, slice: 55 } },
  { names: "corned beef", grams: { can: 340 } },
])

// prettier-ignore
export const TINNED_FISH = group({ ...can, when: { fresh: "meat", frozen: "frozen" }, idle: "fillet, filet", varieties: "in oil, in olive oil, in water, in brine, in spring water, oil packed, water packed" }, [
  { names: "tuna, tuna fish", varieties: "albacore, light, white, solid", grams: { can: 145, cup: 154 },
    abroad: { de: "Thunfisch", fr: "thon", es: "atún", it: "tonno", nl: "tonijn", sv: "tonfisk" } },
  { names: "anchovy", grams: { can: 50, jar: 90, piece: 4, cup: 190 },
    abroad: { de: "Sardellen, Sardellenfilet", fr: "anchois", es: "anchoa", it: "acciughe", nl: "ansjovis" } },
  { names: "sardine", grams: { can: 105, piece: 15 } },
])

// prettier-ignore
export const STOCKS = group({ shelf: "tins", sold: "volume", varieties: "hot, boiling, fresh, light, rich", grams: { cup: 240, can: 410, carton: 950, box: 950 } }, [
  { names: "stock, broth, liquid bouillon", abroad: { de: "Brühe", es: "caldo", it: "brodo", sv: "buljong" } },
  { names: "chicken stock, chicken broth, chicken bone broth, liquid chicken bouillon",
    abroad: { de: "Hühnerbrühe, Geflügelfond", fr: "bouillon de volaille, bouillon de poulet", es: "caldo de pollo", it: "brodo di pollo", nl: "kippenbouillon", sv: "kycklingbuljong" } },
  { names: "vegetable stock, vegetable broth, veggie stock, veggie broth, veg stock, liquid vegetable bouillon",
    abroad: { de: "Gemüsebrühe, Gemüsefond", fr: "bouillon de légumes", es: "caldo de verduras", it: "brodo vegetale", nl: "groentebouillon", sv: "grönsaksbuljong" } },
  { names: "beef stock, beef broth, beef bone broth, liquid beef bouillon",
    abroad: { de: "Rinderbrühe, Rinderfond", fr: "bouillon de bœuf", es: "caldo de carne", it: "brodo di carne", nl: "runderbouillon", sv: "köttbuljong" } },
  { names: "fish stock, fish broth, seafood stock" },
  { names: "clam juice", grams: { bottle: 240 } },
  { names: "dashi", idle: "stock, broth" },
])

const MADE_UP = {
  ml: "liquid",
  cl: "liquid",
  dl: "liquid",
  l: "liquid",
  cup: "liquid",
}

// prettier-ignore
export const STOCK_CUBES = group({ shelf: "tins", sold: "package", idle: "cube", varieties: "powder, granule, paste, hot", implied: MADE_UP, kept: 40, grams: { piece: 8, cube: 8, package: 64, cup: 190 } }, [
  { names: "stock cube, bouillon" },
  { names: "chicken stock cube, chicken bouillon, chicken base, chicken stock pot, chicken stock powder, chicken powder" },
  { names: "vegetable stock cube, vegetable bouillon, vegetable stock pot, vegetable stock powder" },
  { names: "beef stock cube, beef bouillon, beef base, beef stock pot, beef stock powder" },
])

// prettier-ignore
export const JARS = group({ shelf: "tins", sold: "jar", grams: { jar: 340 } }, [
  { names: "honey", varieties: "runny, clear, liquid, local, wildflower, clover, mild", kept: 250, grams: { cup: 339 },
    abroad: { de: "Honig", fr: "miel", it: "miele", nl: "honing", sv: "honung" } },
  { names: "maple syrup", varieties: "dark, grade a", sold: "bottle", grams: { bottle: 330, cup: 315 },
    abroad: { de: "Ahornsirup", fr: "sirop d'érable", es: "sirope de arce", it: "sciroppo d'acero", nl: "ahornsiroop", sv: "lönnsirap" } },
  { names: "agave", idle: "syrup, nectar", varieties: "light", sold: "bottle", grams: { bottle: 330, cup: 330 } },
  { names: "peanut butter", varieties: "creamy, smooth, crunchy, chunky, unsweetened", grams: { cup: 258, jar: 450 },
    abroad: { de: "Erdnussbutter, Erdnussmus", fr: "beurre de cacahuète", es: "mantequilla de cacahuete", it: "burro di arachidi", nl: "pindakaas", sv: "jordnötssmör" } },
  { names: "almond butter", varieties: "creamy, smooth, crunchy", grams: { cup: 250 } },
  { names: "tahini, tahina, sesame paste", idle: "paste", grams: { cup: 240, jar: 300 } },
  { names: "chocolate spread, nutella, hazelnut spread, chocolate hazelnut spread", grams: { cup: 296 } },
  { names: "jam, preserve", grams: { cup: 320 },
    abroad: { de: "Konfitüre, Marmelade", fr: "confiture", es: "mermelada", it: "marmellata", sv: "sylt" } },
  { names: "strawberry jam, strawberry preserve", grams: { cup: 320 } },
  { names: "raspberry jam, raspberry preserve", grams: { cup: 320 } },
  { names: "apricot jam, apricot preserve", grams: { cup: 320 } },
  { names: "marmalade, orange marmalade", grams: { cup: 320 } },
  { names: "lemon curd", grams: { cup: 300 } },
  { names: "apple sauce", varieties: "unsweetened", grams: { cup: 245, jar: 500 }, abroad: { de: "Apfelmus", nl: "appelmoes" } },
  { names: "cranberry sauce", varieties: "whole berry, jellied", grams: { cup: 277, can: 397 } },
  { names: "mango chutney", grams: { cup: 300 } },
  { names: "olive", grams: { cup: 135, piece: 4, handful: 40, jar: 170, can: 170 },
    abroad: { de: "Oliven", es: "aceituna", nl: "olijven", sv: "oliver" } },
  { names: "black olive", grams: { cup: 135, piece: 4, handful: 40, jar: 170, can: 170 } },
  { names: "kalamata", idle: "olive", varieties: "black", grams: { cup: 135, piece: 4, handful: 40, jar: 170 } },
  { names: "green olive, castelvetrano", idle: "olive", varieties: "pimento stuffed, stuffed, spanish", grams: { cup: 135, piece: 3.5, handful: 40, jar: 170 } },
  { names: "caper", varieties: "baby, nonpareil, brined, in brine", grams: { cup: 138, jar: 100 },
    abroad: { de: "Kapern", fr: "câpre", es: "alcaparra", it: "capperi", nl: "kappertje", sv: "kapris" } },
  { names: "gherkin, pickle, dill pickle, pickled cucumber", varieties: "spear, chip, juice, brine", grams: { cup: 150, piece: 40, slice: 7, spear: 35 },
    abroad: { de: "Gewürzgurke, Gewürzgurken", es: "pepinillo", it: "cetriolini", nl: "augurk, augurken" } },
  { names: "cornichon", grams: { cup: 150, piece: 6, jar: 200 } },
  { names: "pickled jalapeno, canned jalapeno", idle: "pepper", grams: { cup: 120, jar: 200, slice: 2 } },
  { names: "pickled onion", varieties: "red", grams: { cup: 160, piece: 15 } },
  { names: "pepperoncini", idle: "pepper", varieties: "ring", grams: { cup: 120, piece: 10 } },
  { names: "roasted red pepper, roasted pepper, roasted red bell pepper, canned red bell pepper", grams: { cup: 180, piece: 80 } },
  { names: "sun dried tomato, dried tomato, semi dried tomato, sunblush tomato", varieties: "in oil, in olive oil, oil packed", grams: { cup: 110, piece: 4, jar: 200 },
    abroad: { de: "getrocknete Tomaten", fr: "tomates séchées", es: "tomate seco", it: "pomodori secchi", nl: "zongedroogde tomaten", sv: "soltorkade tomater" } },
  { names: "sauerkraut", grams: { cup: 142, jar: 450, can: 400 }, abroad: { fr: "choucroute", nl: "zuurkool", sv: "surkål" } },
  { names: "kimchi", varieties: "cabbage, juice", grams: { cup: 150 } },
  { names: "maraschino cherry, cocktail cherry", grams: { piece: 5, cup: 160, jar: 200 } },
])
