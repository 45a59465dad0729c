// What follows from a review and the user's answers to it.
import type { Answers, ProductQuestion, FileReview } from "@/types/file-review"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { nameKey } from "@/utils/text/names"

export const NO_ANSWERS: Answers = { products: new Map(), replaced: new Set() }

export const choiceFor = (question: ProductQuestion, answers: Answers) =>
  answers.products.get(question.theirs.id) ?? question.suggested

export const replacements = ({ changed }: FileReview, { replaced }: Answers) =>
  changed.filter(({ theirs }) => replaced.has(theirs.originId))

export const recipesToSave = (review: FileReview, answers: Answers) => [
  ...review.fresh,
  ...replacements(review, answers).map(({ theirs }) => theirs),
]

export const itemsToSave = (review: FileReview, answers: Answers) =>
  review.news?.shares ??
  recipesToSave(review, answers).flatMap((recipe) => recipe.ingredients)

/** A product that only a skipped recipe uses is neither asked about nor added. */
export const productsToSave = (review: FileReview, answers: Answers) => [
  ...new Set(
    itemsToSave(review, answers).map(
      (item) => review.matches.rowOf(item).product
    )
  ),
]

export function openQuestions(review: FileReview, answers: Answers) {
  const used = new Set(
    productsToSave(review, answers).map(({ theirs }) => theirs.id)
  )
  return review.questions.filter(({ theirs }) => used.has(theirs.id))
}

export const hasWork = (review: FileReview, answers: Answers) =>
  !!review.news ||
  recipesToSave(review, answers).length > 0 ||
  !!review.destination

/** A list opens unasked, unless a product may be another good or a trip may be over. */
export const needsAnswers = (review: FileReview) =>
  !review.news ||
  review.news.isNewTrip ||
  openQuestions(review, NO_ANSWERS).some(
    ({ kind, match, earlier }) =>
      !earlier &&
      (kind === "category" || kind === "synonym" || match.kind === "near")
  )

/** Why this question's product cannot be added under `name`, or null. */
export function clashInImport(
  name: string,
  asked: ProductQuestion,
  review: FileReview,
  answers: Answers
) {
  const key = nameKey(name)
  const isChosen = review.questions.some((other) => {
    const choice = choiceFor(other, answers)
    const taken = choice.kind === "new" ? choice.name : choice.synonym
    return other !== asked && nameKey(taken ?? "") === key
  })
  return isChosen
    ? `This import already adds “${name}”.`
    : clashInCatalog(review.matches.catalog, "products", name)
}
