import type { Words } from "./english"

/** Languages of which only the headings are known. */
export const OTHERS: Partial<Words> = {
  ingredientHeadings: `
    składniki, hozzávalók, suroviny, ingredience, ingrediente, sastojci,
    sestavine, ainekset, malzemeler, υλικά, συστατικά, ингредиенты, інгредієнти,
    材料, 食材, 재료`,
  methodHeadings: `
    przygotowanie, sposób przygotowania, elkészítés, postup, mod de preparare,
    priprema, valmistus, ohje, yapılışı, hazırlanışı, εκτέλεση, приготовление,
    приготування, 作り方, 做法`,
  stepWords: `krok, шаг, βήμα`,
  servings: `
    porcje, porcji, adag, porce, annosta, kişilik, μερίδες, порции, порций, 人分,
    人前`,
}
