import type { FileIngredient } from "@/types/exchange"
import type {
  Matches,
  ReceivedProduct,
  ReceivedRecipe,
} from "@/types/file-review"
import type { Recipe } from "@/types/recipe"
import { productName } from "@/utils/catalog/lookup"
import { renameImages } from "@/utils/instructions/images"
import { matchProduct } from "@/utils/parser/match/match-product"
import { nameKey } from "@/utils/text/names"
import { isSameAmount } from "./match-catalog"
import { noteWith, shelvedName } from "./match-products"

type OwnRecipe = Recipe & { ingredients: FileIngredient[] }

const SAME_FIELDS = [
  "name",
  "servings",
  "sourceType",
  "sourceText",
  "sourceUrl",
] as const

/** Whether the two name one good, though some phone's import may have added its shelf. */
function isNamedAlike(
  { theirs, shelfThere }: ReceivedProduct,
  mine: FileIngredient,
  { catalog }: Matches
) {
  const { text } = matchProduct(
    productName(catalog, mine.productId),
    catalog,
    mine
  )
  const keysOf = (name: string) =>
    [name, shelvedName(name, shelfThere)].map(nameKey)
  return keysOf(text).some((key) => keysOf(theirs.name).includes(key))
}

function isSameGood(
  theirs: FileIngredient,
  mine: FileIngredient,
  matches: Matches
) {
  const row = matches.rowOf(theirs)
  const { product } = row
  const isKnown = [product.mine?.id, product.earlier?.id].includes(
    mine.productId
  )
  return (
    (isKnown && mine.note === noteWith(mine.productId, theirs, row)) ||
    (mine.note === theirs.note && isNamedAlike(product, mine, matches))
  )
}

const isSameItem = (
  theirs: FileIngredient,
  mine: FileIngredient | undefined,
  isSameEdit: boolean,
  matches: Matches
) =>
  theirs.section === mine?.section &&
  isSameGood(theirs, mine, matches) &&
  // An import may have renamed a unit: no difference, unless someone has edited since.
  (isSameAmount(theirs, mine, matches) ?? isSameEdit)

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
