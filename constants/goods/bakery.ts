import { group } from "./group"

const bakery = { shelf: "bakery", when: { frozen: "frozen" } } as const

// prettier-ignore
export const LOAVES = group({ ...bakery, sold: "loaf", idle: "bread, loaf", varieties: "crusty, rustic, country, sandwich", grams: { loaf: 600, piece: 600, slice: 32, cup: 40 } }, [
  { names: "bread, sliced bread", varieties: "white",
    abroad: { de: "Brot, Weißbrot, Toastbrot", fr: "pain, pain de mie", es: "pan de molde", it: "pane", nl: "brood", sv: "bröd" } },
  { names: "wholemeal bread, whole wheat bread, whole grain bread, brown bread, wheat bread",
    abroad: { de: "Vollkornbrot", fr: "pain complet", es: "pan integral", it: "pane integrale", nl: "volkorenbrood", sv: "fullkornsbröd" } },
  { names: "sourdough", grams: { slice: 45 } },
  { names: "rye bread", varieties: "dark, light" },
  { names: "baguette, french bread, french stick", varieties: "french", sold: "piece", grams: { loaf: 280, piece: 280, slice: 18 } },
  { names: "italian bread", grams: { loaf: 450, piece: 450 } },
  { names: "ciabatta", grams: { loaf: 270, piece: 270 } },
  { names: "focaccia", grams: { loaf: 350, piece: 350 } },
  { names: "brioche", grams: { loaf: 400, piece: 400 } },
  { names: "challah", grams: { loaf: 450, piece: 450 } },
])

// prettier-ignore
export const SMALL_BREADS = group({ ...bakery, sold: "piece" }, [
  { names: "bread roll, dinner roll, roll, bap", varieties: "crusty, white", grams: { piece: 50 },
    abroad: { de: "Brötchen, Semmel, Semmeln", fr: "petit pain", es: "panecillo", nl: "broodje", sv: "fralla, frallor" } },
  { names: "burger bun, hamburger bun, hamburger roll, burger roll, brioche bun", varieties: "sesame, sesame seed, brioche", grams: { piece: 52 } },
  { names: "hot dog bun, hot dog roll", grams: { piece: 45 } },
  { names: "hoagie roll, sub roll, hoagie", grams: { piece: 85 } },
  { names: "bagel", grams: { piece: 100 } },
  { names: "english muffin", grams: { piece: 57 } },
  { names: "crumpet", grams: { piece: 55 } },
  { names: "croissant", varieties: "butter", grams: { piece: 57 } },
  { names: "pita, pita bread, pita pocket", varieties: "white, wholemeal, whole wheat", grams: { piece: 60 } },
  { names: "naan", idle: "bread", grams: { piece: 90 } },
  { names: "flatbread", grams: { piece: 70 } },
  { names: "tortilla, flour tortilla, tortilla wrap, wheat tortilla, wrap", varieties: "white, burrito size", grams: { piece: 48, package: 380 } },
  { names: "corn tortilla", varieties: "white, yellow", grams: { piece: 25, package: 300 } },
  { names: "pizza dough", sold: "weight", grams: { piece: 450, ball: 450 } },
  { names: "pizza base, pizza crust", grams: { piece: 250 } },
])
