// The pickers behind the rows of Cookbook Import.
import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Intro } from "@/components/Intro"
import { askName } from "@/components/sheets/ask-text"
import { MenuRow } from "@/components/sheets/menu"
import { pickOne, pickProduct } from "@/components/sheets/pick"
import { SheetBody } from "@/components/sheets/SheetBody"
import { openSheet } from "@/hooks/useSheets"
import type { ProductChoice } from "@/types/catalog"
import type {
  Answers,
  ChangedRecipe,
  Destination,
  ProductQuestion,
  FileReview,
} from "@/types/file-review"
import type { CookbookChoice } from "@/types/recipe-draft"
import { clashInCatalog } from "@/utils/catalog/name-rules"
import { choiceFor, clashInImport } from "@/utils/exchange/answers"
import {
  describeChoice,
  describeEdits,
  describeQuestion,
  KEEP_MINE,
  TAKE_THEIRS,
} from "@/utils/exchange/describe-import"
import { nameToAdd } from "@/utils/exchange/questions"
import { fail, succeed } from "@/utils/result"
import { nameKey } from "@/utils/text/names"

type Asking = {
  question: ProductQuestion
  review: FileReview
  answers: Answers
}

const askFreeName = (
  title: string,
  initial: string,
  clashOf: (name: string) => string | null
) =>
  askName(
    title,
    async (name) => {
      const clash = clashOf(name)
      return clash ? fail(clash) : succeed(name)
    },
    initial
  )

function ProductChoices({
  question,
  review,
  answers,
  onChoose,
}: Asking & { onChoose: (choice: ProductChoice) => void }) {
  const { theirs, category } = question
  const { catalog } = review.matches
  const current = choiceFor(question, answers)
  const currentId = current.kind === "known" ? current.productId : undefined
  const [remembers, setRemembers] = useState(
    current.kind === "known" && !!current.synonym
  )
  const isConflict = question.match.kind === "exact"
  const newName =
    current.kind === "new" ? current.name : nameToAdd(theirs, category, catalog)
  const asNew = (name: string) =>
    ({ kind: "new", name, categoryId: category.id }) as const
  const asKnown = (productId: string) =>
    ({
      kind: "known",
      productId,
      synonym: remembers ? theirs.name : undefined,
    }) as const

  const knownIds = new Set(question.candidates.map(({ id }) => id))
  if (currentId) knownIds.add(currentId)
  const options: ProductChoice[] = [...knownIds].map(asKnown)
  if (!isConflict || current.kind === "new") options.unshift(asNew(newName))

  async function renameAndAdd() {
    const name = await askFreeName("Rename and add", newName, (typed) =>
      clashInImport(typed, question, review, answers)
    )
    if (name) onChoose(asNew(name))
  }
  async function chooseKnown() {
    const id = await pickProduct(getCatalog(), `“${theirs.name}” is…`)
    if (id) onChoose(asKnown(id))
  }
  return (
    <SheetBody>
      <Intro>{describeQuestion(question, catalog)}</Intro>
      {!clashInCatalog(catalog, "productSynonyms", theirs.name) && (
        <ChoiceRow
          role="switch"
          title="Remember as a synonym"
          subtitle="Of the known product that you choose"
          isChecked={remembers}
          onPress={() => setRemembers(!remembers)}
        />
      )}
      {options.map((option) => {
        const id = option.kind === "known" ? option.productId : undefined
        const { action, shelf } = describeChoice(option, question, catalog)
        return (
          <ChoiceRow
            key={id ?? "new"}
            role="radio"
            title={action}
            subtitle={shelf}
            isChecked={id === currentId}
            onPress={() => onChoose(option)}
          />
        )
      })}
      <MenuRow label="Rename and add" icon="edit" run={renameAndAdd} />
      <MenuRow label="Choose a known product" icon="search" run={chooseKnown} />
    </SheetBody>
  )
}

export const askAboutProduct = (asking: Asking, position = "") =>
  openSheet<ProductChoice>(asking.question.theirs.name + position, (close) => (
    <ProductChoices {...asking} onChoose={close} />
  ))

/** Whether to take the file's version, unless the sheet was dismissed. */
export async function askAboutRecipe(pair: ChangedRecipe, isReplaced: boolean) {
  const edits = describeEdits(pair)
  const id = await pickOne(pair.mine.name, {
    options: [
      { id: "mine", name: KEEP_MINE, subtitle: edits.mine },
      { id: "theirs", name: TAKE_THEIRS, subtitle: edits.theirs },
    ],
    selectedId: isReplaced ? "theirs" : "mine",
  })
  return id === undefined ? undefined : id === "theirs"
}

export async function askAboutCookbook(
  { name, suggested, namesakeId, takenNames }: Destination,
  current = suggested
): Promise<CookbookChoice | undefined> {
  const id = await pickOne(name, {
    options: [
      { id: "new", name: "Rename and add" },
      { id: "known", name: `Add the recipes to my “${name}”` },
    ],
    selectedId: current.kind,
  })
  if (id === "known" && namesakeId)
    return { kind: "known", cookbookId: namesakeId }
  const [named] = [current, suggested].filter((one) => one.kind === "new")
  const typed =
    id &&
    (await askFreeName("Rename and add", named?.name ?? name, (text) =>
      takenNames.has(nameKey(text)) ? `“${text}” already exists.` : null
    ))
  return typed ? { kind: "new", name: typed } : undefined
}
