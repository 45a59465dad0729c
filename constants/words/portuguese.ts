import type { Words } from "./english"

export const PORTUGUESE: Partial<Words> = {
  factors: { dúzia: 12 },
  counting: `um, dois, três, quatro, cinco, seis, sete, oito, nove, dez`,
  numbers: { uma: 1, duas: 2, "meio, meia": 0.5 },
  measures: {
    "colher de sopa, colheres de sopa, colher (sopa), colheres (sopa)": [
      1,
      "tbsp",
    ],
    "colher de chá, colheres de chá, colher (chá), colheres (chá)": [1, "tsp"],
    "xícara, xícara de chá, xícara (chá)": [1, "cup"],
    dente: [1, "clove"],
    pitada: [1, "pinch"],
  },
  perPerson: `por pessoa`,
  noteOpeners: `a gosto`,
  ingredientHeadings: `ingredientes`,
  methodHeadings: `
    modo de preparo, modo de fazer, modo de preparação, preparo, preparação`,
  closingHeadings: `dicas, informação nutricional`,
  endings: `veja também, mais receitas`,
  talk: `receita, receitas`,
  servings: `porções, pessoas`,
  makes: `rendimento, rende`,
  sizes: `médias, médios`,
}
