import { useNavigation } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { importFile } from "@/api/exchange/import-service"
import { reviewFile } from "@/api/exchange/review-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { askToConfirm } from "@/components/sheets/confirm"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { report, showToast } from "@/hooks/useToast"
import type { OnProgress } from "@/types/exchange"
import type { Answers, FileReview } from "@/types/file-review"
import type { ScreenProps } from "@/types/navigation"
import type { Result } from "@/types/result"
import { hasWork, needsAnswers, NO_ANSWERS } from "@/utils/exchange/answers"
import { describeOutcome } from "@/utils/exchange/describe-import"
import { goToTab } from "../navigation/navigation-ref"
import { ImportChoices } from "./ImportChoices"
import { openExchangeFile } from "./share-actions"
import { newProgress, Working } from "./Working"

async function importAndTell(
  review: FileReview,
  answers: Answers,
  onProgress: OnProgress
) {
  const imported = await importFile(review, answers, onProgress)
  if (imported.ok) {
    const list = imported.value
    showToast(
      describeOutcome(review, answers, list?.value),
      list && { label: "Undo", run: () => report(list.undo()) }
    )
  }
  return report(imported)
}

function Reviewing({ review }: { review: FileReview }) {
  const navigation = useNavigation()
  const [answers, setAnswers] = useState(NO_ANSWERS)
  const [progress, setProgress] = useState<ReturnType<typeof newProgress>>()
  const isList = review.file.kind === "list"
  const title = isList ? "List Import" : "Cookbook Import"
  const canImport = hasWork(review, answers)
  const [isSaved, setIsSaved] = useState(false)
  useLeaveGuard(answers !== NO_ANSWERS && canImport && !progress, () =>
    askToConfirm({
      title: "Leave without importing?",
      text: "The choices that you made here will be lost.",
      yes: "Leave",
      no: "Stay",
    })
  )

  // As an effect it waits for the guard to lift, and does nothing if the user has left.
  useEffect(() => {
    if (isSaved) goToTab(isList ? "List" : "Cookbooks")
  }, [isSaved, isList])

  async function save() {
    const shown = newProgress()
    setProgress(shown)
    if (await importAndTell(review, answers, shown.setState)) setIsSaved(true)
    else setProgress(undefined)
  }

  if (progress)
    return (
      <Screen title={title}>
        <Working label="Importing" progress={progress} />
      </Screen>
    )
  return (
    <Screen
      title={title}
      footer={
        canImport ? (
          <Button label={isList ? "Add to list" : "Import"} onPress={save} />
        ) : (
          <Button kind="outline" label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <ImportChoices review={review} answers={answers} onChange={setAnswers} />
    </Screen>
  )
}

function FileImport({ uri }: { uri: string }) {
  const [progress] = useState(newProgress)
  const [result, setResult] = useState<Result<FileReview>>()
  useEffect(() => {
    let isShown = true
    void reviewFile(uri, progress.setState).then(async (read) => {
      const isPlain = isShown && read.ok && !needsAnswers(read.value)
      if (
        isPlain &&
        (await importAndTell(read.value, NO_ANSWERS, progress.setState))
      )
        goToTab("List")
      else setResult(read)
    })
    return () => void (isShown = false)
  }, [uri, progress])

  if (result?.ok) return <Reviewing review={result.value} />
  return (
    <Screen title="Open a file">
      {result ? (
        <EmptyState
          icon="error-outline"
          title={result.problem.message}
          text={`${result.problem.cause ?? ""} Nothing was changed.`.trim()}
        >
          <Button label="Choose another file" onPress={openExchangeFile} />
        </EmptyState>
      ) : (
        <Working label="Reading the file" progress={progress} />
      )}
    </Screen>
  )
}

export function CookbookImportScreen({ route }: ScreenProps<"CookbookImport">) {
  return <FileImport key={route.params.uri} uri={route.params.uri} />
}
