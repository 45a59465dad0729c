import type { Item } from "@/types/exchange"
import type { Matches, ReceivedRecipe } from "@/types/file-review"
import type { Recipe } from "@/types/recipe"
import { renameImages } from "@/utils/instructions/images"
import { isSameAmount } from "./match-catalog"

type OwnRecipe = Recipe & { ingredients: Item[] }

const SAME_FIELDS = [
  "name",
  "servings",
  "sourceType",
  "sourceText",
  "sourceUrl",
] as const

/**
 * An import may have renamed or merged a product, or renamed a unit. That is no
 * difference as long as neither side has edited the recipe since.
 */
function isSameItem(
  theirs: Item,
  mine: Item | undefined,
  isSameEdit: boolean,
  matches: Matches
) {
  if (theirs.note !== mine?.note) return false
  const known = matches.products.get(theirs.productId)
  const wasAsked = isSameEdit && (!known || known.isConflict)
  if (known?.mine.id !== mine.productId && !wasAsked) return false
  return isSameAmount(theirs, mine, matches) ?? isSameEdit
}

/** The file's image names, each with the one in the same place here. */
export function pairImages(theirs: ReceivedRecipe, mine: Recipe) {
  const pairs = new Map(
    theirs.instructionImages.map((name, at) => [
      name,
      mine.instructionImages[at] ?? "",
    ])
  )
  if (theirs.sourcePhoto) pairs.set(theirs.sourcePhoto, mine.sourcePhoto ?? "")
  return pairs
}

/** Compares everything but the images' own bytes. */
export function readsTheSame(
  theirs: ReceivedRecipe,
  mine: OwnRecipe,
  matches: Matches
) {
  const isSameEdit = theirs.updatedAt === mine.updatedAt
  return (
    SAME_FIELDS.every((field) => theirs[field] === mine[field]) &&
    !theirs.sourcePhoto === !mine.sourcePhoto &&
    theirs.ingredients.length === mine.ingredients.length &&
    theirs.ingredients.every((item, at) =>
      isSameItem(item, mine.ingredients[at], isSameEdit, matches)
    ) &&
    htmlWith(theirs, pairImages(theirs, mine)) === mine.instructionsHtml
  )
}

/** Its instructions with these names for its images. */
export const htmlWith = (
  { instructionsHtml, instructionImages }: ReceivedRecipe,
  names: ReadonlyMap<string, string>
) =>
  instructionImages.length > 0
    ? renameImages(instructionsHtml, names)
    : instructionsHtml
