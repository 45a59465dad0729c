import type { Words } from "./english"

/** Swedish, Danish and Norwegian. */
export const NORDIC: Partial<Words> = {
  trailingUnits: { clove: "vitlök, hvidløg, hvitløk" },
  counting: `en, två, tre, fyra, fem, sex, sju`,
  numbers: { ett: 1, "halvanden, halvannen": 1.5, seks: 6, tio: 10 },
  factors: { "halv, halvt": 1 / 2, "dussin, dusin": 12 },
  measures: {
    krm: [1, "ml"],
    "dåse, dåser, burkar": [1, "can"],
    förp: [1, "package"],
    fed: [1, "clove"],
    "boks, bokser": [1, "can"],
    "paket, pakker": [1, "package"],
  },
  ranges: `til, till`,
  countWords: `st, styck, stycken`,
  of: `af, av`,
  perPerson: `pr person`,
  noteOpeners: `eller, efter, etter, til, till`,
  or: `eller`,
  and: `og, och`,
  ingredientHeadings: `
    ingredienser, du behöver, det här behöver du, dette trenger du,
    det skal du bruge`,
  methodHeadings: `
    gör så här, så här gör du, så gör du, instruktioner, tillagning,
    fremgangsmåde, fremgangsmåte, slik gjør du, sådan gør du, tilberedning`,
  closingHeadings: `
    näringsvärde, näringsvärden, næringsinnhold, næringsindhold, kommentarer`,
  endings: `
    fler recept, liknande, flere opskrifter, flere oppskrifter, vad tyckte`,
  talk: `
    receptet, opskrift, opskrifter, oppskrift, oppskrifter, kommentarer, betyg`,
  bylines: `av, af`,
  stepWords: `steg, trin, trinn`,
  servings: `portioner, porsjoner, personer`,
  times: `minuter, minutter`,
  chatter: `lägg till, tilføj, legg til`,
  nutrients: `kolhydrater, kulhydrat, karbohydrater`,
  headingOpeners: `til, till`,
  dishParts: `fyllning, tilbehør, servering`,
  seasonings: `peppar, peber`,
  between: `mellan`,
  measureWords: `rågad, rågade, struken, strukna, toppet`,
  preparations: `
    hackad, hackade, finhackad, finhackade, skivad, smält, hakket, finhakket,
    smeltet`,
  sizes: `stor, stort, stora, liten, litet, lille, små, medelstor, medelstora`,
  requests: `kan du, köp, køb, kjøp, vi behöver`,
  fetching: `köpa, handla, købe, kjøpe, tack`,
  replies: `svara, svar`,
  ago: `sedan, siden`,
  leadIns: `et`,
}
