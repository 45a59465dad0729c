import type { Words } from "./english"

/** Languages of which only the headings and commonest units are known. */
export const OTHERS: Partial<Words> = {
  measures: {
    "г, гр, грамм, γρ, 克, グラム": [1, "g"],
    "кг, 公斤": [1, "kg"],
    "мл, 毫升": [1, "ml"],
    л: [1, "l"],
    "łyżka, łyżki, łyżek, rkl, lžíce, ek, ст. л., 큰술, 大匙": [1, "tbsp"],
    "łyżeczka, łyżeczki, lžička, lžičky, ч. л., 작은술, 小匙": [1, "tsp"],
    "szt, kpl, ks, db, adet, шт, 个, 개": [1, "piece"],
  },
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
