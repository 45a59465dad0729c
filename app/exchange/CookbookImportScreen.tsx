import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { importFile } from "@/api/exchange/import-service"
import { reviewFile } from "@/api/exchange/review-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { report, showToast } from "@/hooks/useToast"
import type { Review } from "@/types/import"
import type { ScreenProps } from "@/types/navigation"
import type { Result } from "@/types/result"
import { hasWork, NO_ANSWERS } from "@/utils/exchange/answers"
import { describeOutcome } from "@/utils/exchange/describe-import"
import { goToTab } from "../navigation/navigation-ref"
import { ImportChoices } from "./ImportChoices"
import { openExchangeFile } from "./share-actions"
import { newProgress, Working } from "./Working"

const TITLE = "Cookbook Import"

function Reviewing({ review }: { review: Review }) {
  const navigation = useNavigation()
  const [answers, setAnswers] = useState(NO_ANSWERS)
  const [progress, setProgress] = useState<ReturnType<typeof newProgress>>()
  const isList = review.file.kind === "list"
  // The user may leave, or open another file, while the import runs.
  const isOpen = useRef(false)
  useEffect(() => {
    isOpen.current = true
    return () => void (isOpen.current = false)
  }, [])

  async function save() {
    const shown = newProgress()
    setProgress(shown)
    if (!(await report(importFile(review, answers, shown.setState))))
      return setProgress(undefined)
    showToast(describeOutcome(review, answers))
    if (isOpen.current) goToTab(isList ? "Plan" : "Cookbooks")
  }

  if (progress)
    return (
      <Screen title={TITLE}>
        <Working label="Importing" progress={progress} />
      </Screen>
    )
  return (
    <Screen
      title={isList ? "List Import" : TITLE}
      footer={
        hasWork(review, answers) ? (
          <Button label={isList ? "Add to plan" : "Import"} onPress={save} />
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
  const [result, setResult] = useState<Result<Review>>()
  useEffect(() => {
    void reviewFile(uri, progress.setState).then(setResult)
  }, [uri, progress])

  if (result?.ok) return <Reviewing review={result.value} />
  return (
    <Screen title={TITLE}>
      {result ? (
        <EmptyState
          icon="error-outline"
          title={result.problem.message}
          text="Nothing was changed."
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
