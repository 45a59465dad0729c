import { group, PULSE } from "./group"

// prettier-ignore
export const FROZEN = group({ shelf: "frozen", sold: "package" }, [
  { names: "pea, garden pea, green pea, petit pois, sweet pea", varieties: "baby, petite", when: PULSE, sold: "weight", grams: { cup: 140, handful: 50, bag: 450, package: 285 },
    abroad: { de: "Erbsen", es: "guisante", it: "piselli", nl: "doperwten, erwten", sv: "ärtor, gröna ärtor" } },
  { names: "edamame", idle: "bean", when: PULSE, sold: "weight", grams: { cup: 155 } },
  { names: "frozen corn", idle: "kernel", varieties: "sweet, yellow", sold: "weight", grams: { cup: 145, bag: 450, package: 285 } },
  { names: "frozen spinach", idle: "leaf", sold: "weight", grams: { cup: 156, package: 285, box: 285 } },
  { names: "mixed vegetable, mixed veg, mixed veggie, frozen vegetable, frozen veg", when: PULSE, sold: "weight", grams: { cup: 140, bag: 450, package: 285 } },
  { names: "oven chip, french fry, fry", sold: "bag", grams: { bag: 750 },
    abroad: { de: "Pommes frites", fr: "frites", nl: "friet" } },
  { names: "hash brown, hash brown potato", sold: "bag", grams: { bag: 750, cup: 130 } },
  { names: "puff pastry", idle: "sheet, dough", varieties: "all butter, butter, ready rolled", grams: { package: 400, box: 400, block: 500, sheet: 245, piece: 245, roll: 275 },
    abroad: { de: "Blätterteig", fr: "pâte feuilletée", es: "hojaldre", it: "pasta sfoglia", nl: "bladerdeeg", sv: "smördeg" } },
  { names: "shortcrust pastry, shortcrust, pie crust, pie dough, pie shell, pie pastry", varieties: "ready rolled, unbaked, deep dish", sold: "piece", grams: { package: 400, sheet: 220, piece: 220, block: 500 },
    abroad: { de: "Mürbeteig", fr: "pâte brisée", es: "masa quebrada", it: "pasta brisée", sv: "pajdeg" } },
  { names: "filo, phyllo", idle: "pastry, dough, sheet", grams: { package: 270, sheet: 20, piece: 20 } },
  { names: "wonton wrapper, wonton skin", grams: { package: 340, piece: 8 } },
  { names: "dumpling wrapper, gyoza wrapper", grams: { package: 280, piece: 8 } },
  { names: "ice cream", sold: "tub", grams: { tub: 500, cup: 135, scoop: 66 },
    abroad: { de: "Eiscreme", es: "helado", nl: "roomijs" } },
  { names: "vanilla ice cream, vanilla bean ice cream", sold: "tub", grams: { tub: 500, cup: 135, scoop: 66 } },
  { names: "whipped topping, cool whip", sold: "tub", grams: { tub: 227, container: 227, cup: 75 } },
  { names: "fish finger, fish stick", grams: { package: 280, piece: 28 }, abroad: { de: "Fischstäbchen", sv: "fiskpinnar" } },
  { names: "pizza", sold: "piece", grams: { piece: 400 } },
  { names: "ice, ice cube, crushed ice", sold: "bag", kept: Infinity, grams: { bag: 2000, cup: 140, piece: 25, cube: 25, handful: 80 },
    abroad: { de: "Eiswürfel", fr: "glaçon", es: "hielo", it: "ghiaccio", nl: "ijsblokje", sv: "isbitar" } },
])
