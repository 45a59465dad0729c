import { group } from "./group"

// prettier-ignore
export const SNACKS = group({ shelf: "snacks", sold: "package" }, [
  { names: "crisp, potato chip, potato crisp", sold: "bag", grams: { bag: 150, cup: 30 } },
  { names: "tortilla chip, corn chip, nacho chip", varieties: "corn", sold: "bag", grams: { bag: 280, cup: 30, handful: 25 } },
  { names: "pretzel", varieties: "mini", sold: "bag", grams: { bag: 250, cup: 45 } },
  { names: "popcorn", sold: "bag", grams: { bag: 100, cup: 9 } },
  { names: "cracker", grams: { package: 200, piece: 4, cup: 70 } },
  { names: "saltine", idle: "cracker", grams: { package: 450, piece: 3, cup: 70 } },
  { names: "graham cracker", varieties: "crumb, honey, sheet", grams: { package: 400, piece: 15, sheet: 15, cup: 100 } },
  { names: "digestive", idle: "biscuit", grams: { package: 360, piece: 15, cup: 100 } },
  { names: "oreo", idle: "cookie, biscuit", varieties: "crumb", grams: { package: 380, piece: 11.5, cup: 110 } },
  { names: "gingersnap, ginger nut", idle: "cookie, biscuit", grams: { package: 250, piece: 8, cup: 110 } },
  { names: "cookie", grams: { package: 250, piece: 15 }, abroad: { de: "Kekse", es: "galleta", nl: "koekje", sv: "kakor" } },
  { names: "rice cake", grams: { package: 130, piece: 9 } },
])

// prettier-ignore
export const SOFT_DRINKS = group({ shelf: "drinks", sold: "volume", grams: { cup: 245 } }, [
  { names: "water, tap water", varieties: "hot, boiling, cool, ice, iced, icy, filtered, simmering, pasta, cooking, pasta cooking, soaking, reserved, starchy, luke warm, kettle", kept: Infinity, grams: { cup: 240 }, implied: { bottle: "bottled" },
    abroad: { de: "Wasser, warmes Wasser, lauwarmes Wasser, heißes Wasser, kochendes Wasser", fr: "eau, eau froide, eau tiède, eau chaude, eau bouillante", es: "agua, agua fría, agua tibia, agua caliente", it: "acqua, acqua fredda, acqua tiepida, acqua calda", nl: "koud water, lauw water, heet water, kokend water", sv: "vatten, kallt vatten, ljummet vatten, kokande vatten" } },
  { names: "bottled water, mineral water, still water, spring water", abroad: { de: "Mineralwasser", fr: "eau minérale", es: "agua mineral", it: "acqua minerale", nl: "mineraalwater", sv: "mineralvatten" } },
  { names: "sparkling water, soda water, club soda, seltzer, seltzer water, carbonated water, fizzy water", grams: { can: 355 }, abroad: { de: "Sprudel", fr: "eau gazeuse", es: "agua con gas", it: "acqua frizzante", nl: "bruiswater" } },
  { names: "tonic, tonic water" },
  { names: "coconut water" },
  { names: "orange juice, oj", grams: { carton: 1000 },
    abroad: { de: "Orangensaft", fr: "jus d'orange", es: "zumo de naranja, jugo de naranja", it: "succo d'arancia", nl: "sinaasappelsap", sv: "apelsinjuice" } },
  { names: "apple juice", varieties: "unsweetened, cloudy", grams: { carton: 1000 },
    abroad: { de: "Apfelsaft", fr: "jus de pomme", es: "zumo de manzana", it: "succo di mela", nl: "appelsap", sv: "äppeljuice" } },
  { names: "pineapple juice", varieties: "unsweetened" },
  { names: "cranberry juice", varieties: "unsweetened" },
  { names: "grapefruit juice", varieties: "pink" },
  { names: "pomegranate juice" },
  { names: "tomato juice" },
  { names: "cola, coke, coca cola", grams: { can: 355 } },
  { names: "lemonade" },
  { names: "ginger ale", grams: { can: 355 } },
  { names: "ginger beer", grams: { can: 355 } },
  { names: "simple syrup, sugar syrup", grams: { cup: 300 } },
])

// prettier-ignore
export const HOT_DRINKS = group({ shelf: "drinks", sold: "package" }, [
  // A cup of these is brewed and a spoonful is not, so volume has no weight.
  { names: "coffee", idle: "ground", varieties: "strong, black, hot, brewed, filter", grams: { package: 250, bag: 250 },
    abroad: { de: "Kaffee", fr: "café", nl: "koffie", sv: "kaffe" } },
  { names: "espresso", idle: "coffee", varieties: "strong, hot, brewed", grams: { package: 250 } },
  { names: "tea, tea bag, black tea", idle: "bag", varieties: "strong, hot, brewed", grams: { package: 100, box: 100 }, abroad: { de: "Tee", nl: "thee" } },
  { names: "green tea", idle: "bag", grams: { package: 40, box: 40 } },
  { names: "coffee bean", grams: { package: 250, bag: 250, cup: 85 } },
  { names: "instant coffee, coffee granule, coffee powder", idle: "granule, powder", sold: "jar", grams: { jar: 100, cup: 55 } },
  { names: "espresso powder, instant espresso", varieties: "instant", sold: "jar", grams: { jar: 55, cup: 70 } },
  { names: "matcha", idle: "green tea, powder", grams: { package: 30, cup: 96 } },
])

// prettier-ignore
export const ALCOHOL = group({ shelf: "drinks", sold: "bottle", grams: { cup: 236, bottle: 740, shot: 42 } }, [
  { names: "white wine", varieties: "dry, crisp",
    abroad: { de: "Weißwein, trockener Weißwein", fr: "vin blanc, vin blanc sec", es: "vino blanco", it: "vino bianco", nl: "witte wijn, droge witte wijn", sv: "vitt vin" } },
  { names: "red wine", varieties: "dry, full bodied",
    abroad: { de: "Rotwein, trockener Rotwein", fr: "vin rouge", es: "vino tinto", it: "vino rosso", nl: "rode wijn", sv: "rött vin, rödvin" } },
  { names: "wine", abroad: { de: "Wein", fr: "vin", es: "vino", nl: "wijn" } },
  { names: "prosecco" },
  { names: "champagne" },
  { names: "sherry", idle: "wine", varieties: "dry, fino, cooking" },
  { names: "marsala", idle: "wine", varieties: "dry, sweet" },
  { names: "port", idle: "wine", varieties: "ruby, tawny" },
  { names: "vermouth", varieties: "dry, white" },
  { names: "sweet vermouth, red vermouth" },
  { names: "sake", varieties: "cooking" },
  { names: "beer", varieties: "light", grams: { bottle: 350, can: 350, piece: 350 }, abroad: { de: "Bier", fr: "bière", es: "cerveza", it: "birra" } },
  { names: "stout, guinness", idle: "beer", grams: { bottle: 440, can: 440, piece: 440 } },
  { names: "apple cider", sold: "volume" },
  { names: "cider, hard cider", varieties: "dry", sold: "volume", grams: { bottle: 500 } },
  { names: "vodka" },
  { names: "gin" },
  { names: "rum", varieties: "dark, golden, gold, aged" },
  { names: "white rum, light rum" },
  { names: "brandy" },
  { names: "cognac" },
  { names: "whisky, whiskey" },
  { names: "bourbon", idle: "whiskey" },
  { names: "tequila", varieties: "blanco, silver, reposado" },
  { names: "orange liqueur, triple sec, cointreau, grand marnier" },
  { names: "coffee liqueur, kahlua" },
  { names: "amaretto", idle: "liqueur" },
  { names: "aromatic bitters, angostura, angostura bitters", grams: { bottle: 118 } },
])
