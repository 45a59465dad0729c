import type { Recipe } from "@/types/recipe"
import type { Reader } from "./connection"

export const imagesOf = (
  recipe: Pick<Recipe, "instructionImages" | "sourcePhoto">
) =>
  recipe.sourcePhoto
    ? [...recipe.instructionImages, recipe.sourcePhoto]
    : recipe.instructionImages

/** The file names that saved recipes refer to. */
export async function findImagesInUse(db: Reader) {
  const rows = await db.all<{ images: string; sourcePhoto: string | null }>(
    `SELECT instructionImages AS images, sourcePhoto FROM recipes
     WHERE instructionImages <> '[]' OR sourcePhoto IS NOT NULL`
  )
  return new Set(
    rows.flatMap(({ images, sourcePhoto }) =>
      imagesOf({ instructionImages: JSON.parse(images), sourcePhoto })
    )
  )
}
