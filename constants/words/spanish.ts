import type { Words } from "./english"

export const SPANISH: Partial<Words> = {
  measures: {
    "cucharada de postre, cucharadas de postre": [2, "tsp"],
    "bote, tarro, frasco": [1, "jar"],
    "cdita, cucharadita de postre, cucharilla": [1, "tsp"],
    ud: [1, "piece"],
    libra: [1, "lb"],
  },
  factors: { docena: 12, cuarto: 1 / 4 },
  counting: `uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez`,
  numbers: { una: 1, "medio, media": 0.5 },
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
  preparations: `
    picado, picados, picadas, troceado, picada, troceada, troceados,
    troceadas, rallado, rallada, pelado, pelada, pelados, peladas, cortado,
    cortada, cortados, cortadas, batido, batidos, derretida`,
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
  nutrients: `
    proteínas, carbohidratos, grasas, proteína, de proteína, de proteínas,
    de carbohidratos`,
  headingOpeners: `para`,
  dishParts: `relleno`,
  seasonings: `sal, pimienta`,
  greetings: `hola`,
  requests: `
    compra, puedes, podrías, trae, necesitamos, necesito, hay que, por favor`,
  fetching: `comprar, traer, gracias`,
  replies: `responder`,
  fillers: `de`,
  wanting: `comprar`,
  nutrientsAlsoGoods: `de grasa, de grasas`,
  mincings: `picado, picada`,
}
