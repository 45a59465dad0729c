import type { Words } from "./english"

export const SPANISH: Partial<Words> = {
  numbers: {
    "un, una, uno": 1,
    "medio, media": 0.5,
    dos: 2,
    tres: 3,
    cuatro: 4,
    cinco: 5,
  },
  ranges: `o`,
  leadIns: `unos, unas`,
  vagueAmounts: `un poco`,
  articles: `el, los, las`,
  hedges: `sopera, soperas, rasa, rasas, colmada, colmadas`,
  unitLike: `vaso`,
  namesLikeAmounts: `tres leches, dos equis, el paso`,
  parts: `zumo, jugo, ralladura`,
  each: `cada uno, cada una`,
  perPerson: `por persona, por comensal, por ración`,
  preparations: `picado, picados, picadas, troceado`,
  manners: `finamente`,
  sizes: `
    grande, grandes, mediana, mediano, medianas, medianos, pequeña, pequeño,
    pequeñas, pequeños`,
  noteOpeners: `para, al gusto, opcional`,
  linking: `y`,
  and: `y`,
  ingredientHeadings: `ingredientes`,
  methodHeadings: `
    preparación, elaboración, instrucciones, pasos, paso a paso,
    modo de preparación, procedimiento`,
  methodOpeners: `
    cómo hacer, cómo preparar, cómo se hace, elaboración de, elaboración del,
    preparación de, preparación del`,
  closingHeadings: `
    utensilios, notas, consejos, información nutricional, comentarios`,
  endings: `
    te puede, también te, si te ha, más recetas, recetas relacionadas, deja un`,
  talk: `receta, recetas, comentario, comentarios, compartir`,
  bylines: `por, publicado, actualizado`,
  stepWords: `paso`,
  servings: `personas, raciones, porciones, comensales`,
  controls: `calorías, para, publicidad`,
  times: `minutos, hora, horas`,
  chatter: `dificultad, tiempo, cómo, añadir a, añade a`,
  cookingVerbs: `
    precalienta, precalentar, mezclar, añade, añadir, agrega, cortar, hornea,
    hornear`,
  noteLineOpeners: `con`,
  nutrients: `proteínas, carbohidratos, grasas`,
  headingOpeners: `para`,
  dishParts: `relleno`,
  seasonings: `sal, pimienta`,
}
