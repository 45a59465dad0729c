// The word lists of all languages, ready to match against tokens.
import { STARTER_UNIT_SYNONYMS } from "@/constants/starter-unit-synonyms"
import { STARTER_UNITS } from "@/constants/starter-units"
import { listOf, type ListName } from "@/constants/words"
import { ENGLISH } from "@/constants/words/english"
import { withPlurals, wordList, type WordList } from "./phrases"

const anyOf = (...names: ListName[]) => wordList(() => listOf(...names))
const inAnyNumber = (...names: ListName[]) =>
  wordList(() => withPlurals(listOf(...names)))

const asListed = Object.fromEntries(
  (Object.keys(ENGLISH) as ListName[]).map((name) => [name, anyOf(name)])
) as Record<ListName, WordList>

export const WORDS = {
  ...asListed,
  namesLikeAmounts: inAnyNumber("namesLikeAmounts"),
  keptNames: inAnyNumber("keptNames"),
  flavouredGoods: inAnyNumber("flavouredGoods"),
  unitLike: inAnyNumber("unitLike"),
  dishParts: inAnyNumber("dishParts"),
  groups: inAnyNumber("dishParts", "aisles", "and"),
  dishes: inAnyNumber("dishParts", "dishes"),
  descriptors: anyOf("qualities", "varieties"),
  noteOpeners: anyOf("noteOpeners", "perPerson"),
  leadIns: anyOf("leadIns", "between", "countLabels", "perPerson"),
  hedges: anyOf("hedges", "perPerson"),
  beforeUnit: anyOf(
    "measureWords",
    "hedges",
    "sizes",
    "manners",
    "preparations"
  ),
  aroundSize: anyOf("sizeLeads", "sizeLinks", "about", "each", "total"),
  staples: anyOf("seasonings", "uncounted"),
  chatter: anyOf("chatter", "credits"),
  anyNutrients: anyOf("nutrients", "nutrientsAlsoGoods"),
  unfinished: anyOf("manners", "of", "or", "sharedNotes", "articles"),
  inSteps: anyOf("linking", "joiners", "times"),
  notTitles: anyOf("credits", "endings", "bylines", "requests"),
  surelyInSteps: anyOf("articles", "times"),
  /** Whether or not the catalog still has them. */
  starterUnits: wordList(() =>
    withPlurals(
      STARTER_UNITS.flatMap(({ name }) => [
        name,
        ...(STARTER_UNIT_SYNONYMS[name] ?? []),
      ]).join(", ")
    )
  ),
  askings: anyOf("greetings", "requests"),
  inRequests: anyOf("requests", "fetching"),
  yields: anyOf("servings", "makes"),
  controls: anyOf(
    "controls",
    "times",
    "servings",
    "makes",
    "ingredientHeadings",
    "methodHeadings",
    "closingHeadings"
  ),
}
