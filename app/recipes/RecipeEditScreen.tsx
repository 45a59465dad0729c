import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { loadRecipe, type LoadedRecipe } from "@/api/recipes/recipe-service"
import { Band } from "@/components/Band"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import type { ScreenProps } from "@/types/navigation"
import type { Recipe, RecipeSource } from "@/types/recipe"
import type { Problem } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { reviewOfSaved } from "@/utils/review/read-rows"
import { validate } from "@/utils/validation/fields"
import { enteredSourceSchema, NO_SOURCE } from "@/utils/validation/source"
import { Deleted } from "./Deleted"
import { useIngredientEditor } from "./ingredients/useIngredientEditor"
import { InstructionsEditor } from "./instructions/InstructionsEditor"
import { BAD_SOURCE, RecipeForm } from "./RecipeForm"
import { SourceFields } from "./source/SourceFields"

const EDIT_TITLE = "Edit recipe"

type Props = { recipe?: LoadedRecipe; cookbookId: string | undefined }

const sourceOf = (from: RecipeSource): RecipeSource => ({
  sourceType: from.sourceType,
  sourceText: from.sourceText,
  sourceUrl: from.sourceUrl,
  sourcePhoto: from.sourcePhoto,
})

function EditForm({ recipe, cookbookId }: Props) {
  const navigation = useNavigation()
  const editor = useIngredientEditor(() =>
    reviewOfSaved(recipe?.ingredients ?? [], getCatalog())
  )
  const savedHtml = recipe?.instructionsHtml ?? ""
  const savedSource = sourceOf(recipe ?? NO_SOURCE)
  const [html, setHtml] = useState(savedHtml)
  const [source, setSource] = useState(savedSource)
  const [problem, setProblem] = useState<Problem>()
  const isNew = !recipe

  const onSaved = useCallback(
    ({ id }: Recipe) =>
      isNew
        ? navigation.dispatch(StackActions.replace("Recipe", { recipeId: id }))
        : navigation.goBack(),
    [isNew, navigation]
  )

  function readRest() {
    const checked = validate(enteredSourceSchema, source)
    setProblem(checked.ok ? undefined : checked.problem)
    return checked.ok
      ? succeed({ id: recipe?.id, instructionsHtml: html, source })
      : fail(BAD_SOURCE)
  }

  return (
    <RecipeForm
      title={isNew ? "New recipe" : EDIT_TITLE}
      initial={{
        name: recipe?.name ?? "",
        servings: recipe?.servings ?? null,
        cookbookId,
      }}
      editor={editor}
      isRestChanged={
        html !== savedHtml ||
        JSON.stringify(sourceOf(source)) !== JSON.stringify(savedSource)
      }
      readRest={readRest}
      onSaved={onSaved}
    >
      <Band title="Instructions" />
      <Stack padded>
        <InstructionsEditor initialHtml={savedHtml} onChange={setHtml} />
      </Stack>
      <Band title="Source" />
      <Stack padded>
        <SourceFields
          value={source}
          errors={problem?.field ? { [problem.field]: problem.message } : {}}
          onChange={(next) => {
            setSource(next)
            setProblem(undefined)
          }}
        />
      </Stack>
    </RecipeForm>
  )
}

function SavedRecipeForm({ recipeId }: { recipeId: string }) {
  // Read once: the form holds its own copy from then on.
  const query = useQuery(
    useCallback(() => loadRecipe(recipeId), [recipeId]),
    []
  )
  const recipe = query.result?.ok && query.result.value
  if (recipe) return <EditForm recipe={recipe} cookbookId={recipe.cookbookId} />
  return (
    <Screen title={EDIT_TITLE}>
      <Loaded query={query}>{() => <Deleted what="recipe" />}</Loaded>
    </Screen>
  )
}

export function RecipeEditScreen({ route }: ScreenProps<"RecipeEdit">) {
  const { recipeId, cookbookId } = route.params
  return recipeId ? (
    <SavedRecipeForm key={recipeId} recipeId={recipeId} />
  ) : (
    <EditForm cookbookId={cookbookId} />
  )
}
