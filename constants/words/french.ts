import type { Words } from "./english"

export const FRENCH: Partial<Words> = {
  measures: {
    "c. à table, cuillère à table, cuil. soupe, c. soupe": [1, "tbsp"],
    "cuillère à thé, cuil. café": [1, "tsp"],
    livre: [500, "g"],
  },
  counting: `un, deux, trois, quatre, cinq, six, sept, huit, neuf, dix`,
  numbers: { une: 1, douze: 12 },
  factors: { "demi, demie": 1 / 2, douzaine: 12, dizaine: 10 },
  ranges: `à, ou`,
  leadIns: `environ, de`,
  about: `environ, env`,
  vagueAmounts: `un peu, quelques`,
  of: `de, d'`,
  articles: `le, la, les, l'`,
  measureWords: `bon, bonne, bonnes`,
  hedges: `rase, rases, bombée, bombées`,
  soldByLength: `gingembre`,
  unitLike: `verre`,
  namesLikeAmounts: `
    4 épices, 5 épices, quatre épices, cinq épices, dos de, très peu, demi sel,
    demi écrémé`,
  parts: `jus, zeste`,
  each: `chacun, chacune`,
  total: `au total, en tout`,
  sizeLinks: `de`,
  perPerson: `par personne, par pers, par convive`,
  preparations: `
    émincé, émincée, émincés, émincées, ciselé, ciselée, coupé, coupée,
    coupés, coupées, fondu, ramolli, haché, hachée, hachés, hachées, râpé,
    râpée, râpés, râpées, épluché, épluchée, épluchés, épluchées, écrasé,
    écrasée, écrasées, battu, battus, égoutté, égouttés`,
  manners: `finement`,
  sizes: `
    petit, petite, petits, petites, gros, grosses, moyen, moyenne, moyens,
    moyennes, de taille moyenne, grosse, beau, beaux, belle, belles`,
  keptNames: `
    petit pois, petits pois, petit beurre, petit suisse, gros sel`,
  varieties: `rouge, vert`,
  noteOpeners: `
    ou, pour, selon, facultatif, bien mûr, bien mûre, bien mûrs, bien mûres`,
  linking: `en, et`,
  or: `ou`,
  and: `et`,
  ingredientHeadings: `
    ingrédients, les ingrédients, liste des ingrédients, il vous faut`,
  methodHeadings: `
    préparation, la préparation, étapes, les étapes, étapes de préparation,
    étapes de la recette, préparation de la recette, réalisation, méthode`,
  closingHeadings: `
    ustensiles, matériel, conseils, astuce, astuces, valeurs nutritionnelles,
    commentaires`,
  endings: `
    vous aimerez, vous avez, donnez votre, notez, note de l', plus de recettes,
    à lire, à voir, découvrez, laisser un, qu'est`,
  talk: `recette, recettes, commentaire, commentaires, avis, partager`,
  bylines: `par, publié, mis à jour`,
  stepWords: `étape`,
  servings: `personnes, personne, pers, convives`,
  controls: `pour, ajouter, liste, courses, publicité, imprimer`,
  times: `heure, heures`,
  chatter: `difficulté, temps, ajouter à`,
  cookingVerbs: `
    préchauffez, préchauffer, mélangez, mélanger, ajoutez, versez, verser,
    faites, faire, coupez, couper, laissez, enfournez, servez`,
  noteLineOpeners: `avec`,
  nutrients: `protéines, glucides, lipides`,
  headingOpeners: `pour`,
  dishParts: `garniture`,
  seasonings: `sel, poivre`,
  between: `entre`,
  greetings: `salut, coucou, bonjour`,
  requests: `
    tu peux, peux-tu, pourrais-tu, achète, prends, il faut, il nous faut,
    pense à, n'oublie pas`,
  fetching: `acheter, prendre, ramener, d', stp, s'il te plaît, merci`,
  replies: `répondre`,
  aisles: `légumes, viande, crèmerie, épicerie, surgelés`,
  wanting: `acheter, prendre, faut`,
  mincings: `haché, hachée, hachés, hachées`,
}
