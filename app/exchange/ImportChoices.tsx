import type { ReactElement } from "react"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { MenuRow } from "@/components/sheets/menu"
import { Stack } from "@/components/Stack"
import type {
  Answers,
  ChangedRecipe,
  ProductQuestion,
  FileReview,
  UnitMatch,
} from "@/types/file-review"
import { choiceFor, openQuestions } from "@/utils/exchange/answers"
import {
  describeChoice,
  describeContents,
  describeUnitChange,
  KEEP_MINE,
  TAKE_THEIRS,
  unitChanges,
} from "@/utils/exchange/describe-import"
import {
  askAboutCookbook,
  askAboutProduct,
  askAboutRecipe,
} from "./import-pickers"

type Props = {
  review: FileReview
  answers: Answers
  onChange: (answers: Answers) => void
}

/** Drawn only when it scrolls into view: a file can bring thousands. */
type Line = { id: string; draw: () => ReactElement }

const section = (title: string, lines: Line[]): Line[] =>
  lines.length > 0
    ? [{ id: title, draw: () => <Band title={title} /> }, ...lines]
    : []

const pickerRow = (title: string, choice: string, onPress: () => unknown) => (
  <Row
    title={title}
    subtitle={choice}
    subtitleTone="accent"
    trailing={<Icon name="arrow-drop-down" />}
    onPress={onPress}
  />
)

/** Everything that the import would decide, each with its picker. */
export function ImportChoices({ review, answers, onChange }: Props) {
  const { destination, matches } = review
  const questions = openQuestions(review, answers)
  const ofKind = (kind: ProductQuestion["kind"]) =>
    questions.filter((question) => question.kind === kind)
  const unchecked = [...ofKind("spelling"), ...ofKind("unknown")].filter(
    ({ theirs }) => !answers.products.has(theirs.id)
  )

  /** Stops when a sheet is dismissed, keeping the answers so far. */
  async function askInTurn(queue: ProductQuestion[]) {
    let latest = answers
    for (const [at, question] of queue.entries()) {
      const choice = await askAboutProduct(
        { question, review, answers: latest },
        queue.length > 1 ? ` (${at + 1} of ${queue.length})` : ""
      )
      if (!choice) return
      const products = new Map(latest.products).set(question.theirs.id, choice)
      onChange((latest = { ...latest, products }))
    }
  }

  const productLine = (question: ProductQuestion): Line => ({
    id: `product:${question.theirs.id}`,
    draw() {
      const choice = choiceFor(question, answers)
      const { action, shelf } = describeChoice(
        choice,
        question,
        matches.catalog
      )
      return pickerRow(question.theirs.name, `${action} · ${shelf}`, () =>
        askInTurn([question])
      )
    },
  })

  function recipeLine(pair: ChangedRecipe): Line {
    const { originId } = pair.theirs
    const isReplaced = answers.replaced.has(originId)
    async function ask() {
      const takesTheirs = await askAboutRecipe(pair, isReplaced)
      if (takesTheirs === undefined) return
      const replaced = new Set(answers.replaced)
      if (takesTheirs) replaced.add(originId)
      else replaced.delete(originId)
      onChange({ ...answers, replaced })
    }
    return {
      id: `recipe:${originId}`,
      draw: () =>
        pickerRow(pair.mine.name, isReplaced ? TAKE_THEIRS : KEEP_MINE, ask),
    }
  }

  function cookbookLines(): Line[] {
    if (!destination?.namesakeId) return []
    const choice = answers.cookbook ?? destination.suggested
    const text =
      choice.kind === "new" ? `Add as “${choice.name}”` : "Add to my cookbook"
    const ask = async () => {
      const cookbook = await askAboutCookbook(destination, choice)
      if (cookbook) onChange({ ...answers, cookbook })
    }
    return [
      { id: "cookbook", draw: () => pickerRow(destination.name, text, ask) },
    ]
  }

  const unitLine = (match: UnitMatch): Line => ({
    id: `unit:${match.from.id}`,
    draw: () => (
      <Row title={match.from.name} subtitle={describeUnitChange(match)} />
    ),
  })

  const finishLine: Line = {
    id: "finish",
    draw: () => (
      <ChoiceRow
        role="checkbox"
        title="Finish the old trip first"
        subtitle="Starts a fresh list. What you added yourself and haven't bought is carried over."
        isChecked={!answers.keepsTrip}
        onPress={() => onChange({ ...answers, keepsTrip: !answers.keepsTrip })}
      />
    ),
  }

  const checkLine: Line = {
    id: "check",
    draw: () => (
      <MenuRow
        label="Check one by one"
        icon="checklist"
        run={() => askInTurn(unchecked)}
      />
    ),
  }

  const lines = [
    ...section("Cookbook name already taken", cookbookLines()),
    ...section(
      "The sender has begun a new trip",
      review.news?.isNewTrip ? [finishLine] : []
    ),
    ...section("Changed recipes", review.changed.map(recipeLine)),
    ...section(
      "Same name, another category",
      ofKind("category").map(productLine)
    ),
    ...section(
      "Synonym in another category",
      ofKind("synonym").map(productLine)
    ),
    ...section(
      "Units that differ here",
      unitChanges(review, answers).map(unitLine)
    ),
    ...section("Unknown products", [
      ...(unchecked.length > 0 ? [checkLine] : []),
      ...[...ofKind("spelling"), ...ofKind("unknown")].map(productLine),
    ]),
  ]
  const hasChoices =
    questions.length + review.changed.length > 0 || !!destination?.namesakeId
  const { title, text } = describeContents(review)
  return (
    <RowList
      // With no picker among its rows, a keyboard could not scroll it otherwise.
      tabIndex={0}
      data={lines}
      renderItem={({ item }) => item.draw()}
      ListHeaderComponent={
        <Stack padded>
          <AppText size="title" bold>
            {title}
          </AppText>
          <AppText tone="muted">
            {text}.
            {hasChoices &&
              " Tap a row to change its choice, or accept them all below."}
          </AppText>
        </Stack>
      }
    />
  )
}
