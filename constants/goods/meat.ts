import { group, PERISHABLE } from "./group"

const counter = { shelf: "meat", when: PERISHABLE, sold: "weight" } as const
const parts = { cooked: { cup: 190, g: 1.35 } }

// prettier-ignore
export const POULTRY = group({ ...counter, idle: "meat", varieties: "fillet, filet, split", parts, grams: { cup: 190 } }, [
  { names: "chicken", implied: { piece: "whole" },
    abroad: { de: "Hähnchen, Huhn, Hühnerfleisch", fr: "poulet", es: "pollo", nl: "kip", sv: "kyckling" } },
  { names: "whole chicken, roasting chicken, fryer chicken, broiler chicken", sold: "piece", grams: { piece: 1700 } },
  { names: "rotisserie chicken, roast chicken", sold: "piece", parts: {}, grams: { piece: 560, cup: 140 } },
  { names: "chicken breast, chicken fillet", varieties: "cutlet", grams: { piece: 200 },
    abroad: { de: "Hähnchenbrust, Hähnchenbrustfilet, Hühnerbrust", fr: "blanc de poulet, filet de poulet", es: "pechuga de pollo", it: "petto di pollo", nl: "kipfilet", sv: "kycklingfilé, kycklingfiléer" } },
  { names: "chicken cutlet", grams: { piece: 110 } },
  { names: "chicken thigh", grams: { piece: 140 },
    abroad: { de: "Hähnchenschenkel", fr: "haut de cuisse de poulet", es: "muslo de pollo", it: "sovracosce di pollo", nl: "kipdijfilet, kippendijen", sv: "kycklinglår, kycklinglårfilé" } },
  { names: "chicken drumstick, drumstick", grams: { piece: 110 } },
  { names: "chicken leg", grams: { piece: 280 } },
  { names: "chicken wing", grams: { piece: 90 } },
  { names: "chicken tender, chicken tenderloin, chicken mini fillet", grams: { piece: 55 } },
  { names: "chicken liver", grams: { piece: 44 } },
  { names: "turkey", grams: { piece: 5500, slice: 25 },
    abroad: { de: "Pute", fr: "dinde", es: "pavo", it: "tacchino", nl: "kalkoen", sv: "kalkon" } },
  { names: "turkey breast", grams: { piece: 1200, slice: 25 } },
  { names: "duck", sold: "piece", grams: { piece: 2200 } },
  { names: "duck breast", grams: { piece: 220 } },
  { names: "duck leg", grams: { piece: 230 } },
])

// prettier-ignore
export const MINCES = group({ ...counter, idle: "meat", parts, grams: { cup: 225, package: 450 } }, [
  { names: "ground beef, minced beef, beef mince, mince, hamburger meat, ground chuck, ground sirloin, ground round, minced steak, steak mince", varieties: "chuck",
    abroad: { de: "Rinderhack, Rinderhackfleisch", fr: "bœuf haché", es: "carne picada de ternera", it: "macinato di manzo", nl: "rundergehakt", sv: "nötfärs" } },
  { names: "ground meat, minced meat",
    abroad: { de: "Hackfleisch, gemischtes Hackfleisch", fr: "viande hachée", es: "carne picada, carne molida", it: "carne macinata", nl: "gehakt", sv: "köttfärs, blandfärs" } },
  { names: "ground pork, minced pork, pork mince" },
  { names: "ground lamb, minced lamb, lamb mince" },
  { names: "ground turkey, minced turkey, turkey mince", varieties: "breast" },
  { names: "ground chicken, minced chicken, chicken mince", varieties: "breast" },
  { names: "ground veal, minced veal, veal mince" },
  { names: "sausage meat, ground sausage, bulk sausage, ground pork sausage, bulk pork sausage", varieties: "pork" },
])

// prettier-ignore
export const CUTS = group({ ...counter, idle: "meat", varieties: "roast, joint, center cut", parts, grams: { cup: 200 } }, [
  { names: "beef",
    abroad: { de: "Rindfleisch", fr: "bœuf", es: "ternera, carne de res", it: "manzo", nl: "rundvlees", sv: "nötkött" } },
  { names: "stewing beef, stewing steak, braising steak, beef stew meat, stew meat, stew beef, chuck, chuck steak, gravy beef", idle: "beef" },
  { names: "steak, beef steak", grams: { piece: 250 } },
  { names: "sirloin", idle: "beef, steak", varieties: "top", grams: { piece: 250 } },
  { names: "rib eye, scotch fillet, entrecote", idle: "beef, steak", grams: { piece: 320 } },
  { names: "rump steak", idle: "beef", grams: { piece: 250 } },
  { names: "flank steak, bavette", idle: "beef", grams: { piece: 700 } },
  { names: "skirt steak", idle: "beef", grams: { piece: 550 } },
  { names: "beef tenderloin, beef fillet, fillet of beef, eye fillet, fillet steak, filet mignon", idle: "steak" },
  { names: "brisket", idle: "beef", grams: { piece: 1800 } },
  { names: "short rib", idle: "beef", grams: { piece: 250 } },
  { names: "oxtail" },
  { names: "veal",
    abroad: { de: "Kalbfleisch", fr: "veau", it: "vitello", nl: "kalfsvlees", sv: "kalvkött" } },
  { names: "pork",
    abroad: { de: "Schweinefleisch", fr: "porc", es: "cerdo", it: "maiale", nl: "varkensvlees", sv: "fläskkött" } },
  { names: "pork chop, pork loin chop, pork cutlet, pork loin steak", sold: "piece", grams: { piece: 190 } },
  { names: "pork tenderloin, pork fillet", grams: { piece: 480 },
    abroad: { de: "Schweinefilet", fr: "filet de porc", es: "solomillo de cerdo", it: "filetto di maiale", nl: "varkenshaas", sv: "fläskfilé" } },
  { names: "pork loin, loin of pork", grams: { piece: 1400 } },
  { names: "pork shoulder, pork butt, boston butt, shoulder of pork", grams: { piece: 2000 } },
  { names: "pork belly, belly pork", grams: { slice: 90 } },
  { names: "pork rib, spare rib, baby back rib", idle: "pork" },
  { names: "lamb",
    abroad: { de: "Lammfleisch", fr: "agneau", es: "cordero", it: "agnello", nl: "lamsvlees", sv: "lammkött" } },
  { names: "lamb chop, lamb cutlet, lamb loin chop", sold: "piece", grams: { piece: 110 } },
  { names: "leg of lamb, lamb leg", grams: { piece: 2200 } },
  { names: "lamb shoulder, shoulder of lamb", grams: { piece: 1800 } },
  { names: "lamb shank", sold: "piece", grams: { piece: 400 } },
])

// prettier-ignore
export const CURED_MEATS = group({ ...counter, grams: { cup: 140 } }, [
  { names: "bacon", varieties: "streaky, back, smoked, unsmoked, center cut, applewood, hickory, rindless, dry cured", idle: "rasher", grams: { slice: 26, rasher: 26, strip: 26, piece: 26, package: 340, cup: 225 }, parts: { cooked: { cup: 340, g: 3 } },
    abroad: { de: "Frühstücksspeck", es: "beicon, tocino", nl: "spek, ontbijtspek" } },
  { names: "lardon, bacon lardon", varieties: "smoked", abroad: { de: "Speckwürfel", nl: "spekjes, spekblokjes" } },
  { names: "pancetta", varieties: "smoked", grams: { slice: 12, rasher: 12 } },
  { names: "guanciale" },
  { names: "ham, cooked ham", varieties: "deli, smoked, honey, black forest", grams: { slice: 25, package: 200 },
    abroad: { de: "Schinken, Kochschinken", fr: "jambon, jambon blanc", es: "jamón cocido, jamón york", it: "prosciutto cotto", sv: "skinka" } },
  { names: "prosciutto, parma ham, prosciutto di parma, prosciutto crudo", grams: { slice: 15, piece: 15, package: 85 } },
  { names: "ham hock", varieties: "smoked", sold: "piece", grams: { piece: 600 } },
  { names: "salami", varieties: "genoa, hard", grams: { slice: 10 } },
  { names: "pepperoni", grams: { slice: 2, piece: 2 } },
  { names: "chorizo", idle: "sausage", varieties: "spanish, mexican, cooking, cured", grams: { piece: 80, slice: 5 } },
  { names: "sausage, banger", varieties: "pork, breakfast", idle: "link", grams: { piece: 65, package: 400 },
    abroad: { de: "Würstchen", fr: "saucisse", es: "salchicha", it: "salsiccia, salsicce", nl: "worstje", sv: "korv, korvar" } },
  { names: "italian sausage, italian pork sausage", varieties: "sweet, hot, mild, spicy, bulk, ground", idle: "link", grams: { piece: 100, package: 450 } },
  { names: "smoked sausage, kielbasa, polish sausage", idle: "sausage", grams: { piece: 400 } },
  { names: "andouille", idle: "sausage", grams: { piece: 85 } },
  { names: "hot dog, frankfurter, wiener", varieties: "beef", sold: "piece", grams: { piece: 50, package: 400 } },
  { names: "meatball", grams: { piece: 28 } },
])

// prettier-ignore
export const FISH = group({ ...counter, varieties: "fillet, filet, steak, loin, wild, wild caught, center cut", grams: { piece: 170, cup: 170 } }, [
  { names: "salmon", varieties: "atlantic, sockeye, king, side of",
    abroad: { de: "Lachs, Lachsfilet", fr: "saumon, pavé de saumon", it: "salmone", nl: "zalm, zalmfilet", sv: "lax, laxfilé" } },
  { names: "smoked salmon, lox", grams: { slice: 20, piece: 20, package: 100 },
    abroad: { de: "Räucherlachs", fr: "saumon fumé", es: "salmón ahumado", it: "salmone affumicato", nl: "gerookte zalm", sv: "rökt lax" } },
  { names: "cod", idle: "fish",
    abroad: { de: "Kabeljau", fr: "cabillaud", it: "merluzzo", nl: "kabeljauw", sv: "torsk, torskfilé" } },
  { names: "fish, white fish",
    abroad: { de: "Fisch, Fischfilet", fr: "poisson", es: "pescado", it: "pesce", nl: "vis, witvis", sv: "fisk" } },
  { names: "haddock" },
  { names: "smoked haddock" },
  { names: "halibut" },
  { names: "tilapia", grams: { piece: 116 } },
  { names: "sea bass, branzino" },
  { names: "snapper", varieties: "red" },
  { names: "trout", varieties: "rainbow" },
  { names: "mackerel", grams: { piece: 112 } },
  { names: "swordfish" },
  { names: "fresh tuna, tuna steak, tuna fillet, tuna loin, ahi, ahi tuna" },
])

// prettier-ignore
export const SEAFOOD = group({ ...counter, grams: { cup: 145 } }, [
  { names: "prawn, shrimp", varieties: "king, tiger, tail on, shell on, wild, colossal", grams: { piece: 15 },
    abroad: { de: "Garnele, Garnelen", fr: "crevette", es: "gamba, camarones", it: "gamberi, gamberetti", nl: "garnalen", sv: "räkor" } },
  { names: "scallop", varieties: "sea, bay, king", grams: { piece: 30 } },
  { names: "mussel", varieties: "live", grams: { piece: 20 },
    abroad: { de: "Miesmuscheln", fr: "moule", es: "mejillones", it: "cozze", nl: "mosselen", sv: "musslor" } },
  { names: "clam", varieties: "littleneck, manila, live", grams: { piece: 30 } },
  { names: "oyster", sold: "piece", grams: { piece: 80 } },
  { names: "squid, calamari", varieties: "tube, ring, baby", grams: { piece: 100 } },
  { names: "crab meat, crab", varieties: "lump, jumbo lump, white", grams: { cup: 135 } },
  { names: "lobster", varieties: "live", sold: "piece", grams: { piece: 650 } },
])
