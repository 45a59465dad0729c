import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { loadCookbooks, usualCookbook } from "@/api/recipes/cookbook-service"
import { loadRecipe, type LoadedRecipe } from "@/api/recipes/recipe-service"
import { Band } from "@/components/Band"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import type { ScreenProps } from "@/types/navigation"
import type { Cookbook, Recipe, RecipeSource } from "@/types/recipe"
import type { Problem } from "@/types/result"
import { fail, succeed } from "@/utils/result"
import { reviewOfSaved } from "@/utils/review/read-rows"
import { validate } from "@/utils/validation/fields"
import { NO_SOURCE, sourceSchema } from "@/utils/validation/source"
import { Deleted } from "./Deleted"
import { useIngredientEditor } from "./ingredients/useIngredientEditor"
import { InstructionsEditor } from "./instructions/InstructionsEditor"
import { RecipeForm } from "./RecipeForm"
import { SourceFields } from "./source/SourceFields"

type Props = {
  title: string
  recipe: LoadedRecipe | undefined
  cookbookId: string | undefined
  cookbooks: Cookbook[]
}

const sourceOf = (from: RecipeSource): RecipeSource => ({
  sourceType: from.sourceType,
  sourceText: from.sourceText,
  sourceUrl: from.sourceUrl,
  sourcePhoto: from.sourcePhoto,
})

function EditForm({ title, recipe, cookbookId, cookbooks }: Props) {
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
    const checked = validate(sourceSchema, source)
    setProblem(checked.ok ? undefined : checked.problem)
    return checked.ok
      ? succeed({ id: recipe?.id, instructionsHtml: html, source })
      : fail("Check the source, at the end of the form.")
  }

  const placeId = recipe?.cookbookId ?? cookbookId
  return (
    <RecipeForm
      title={title}
      initial={{
        name: recipe?.name ?? "",
        servings: recipe?.servings ?? null,
        cookbook: placeId
          ? { kind: "known", cookbookId: placeId }
          : usualCookbook(cookbooks),
      }}
      cookbooks={cookbooks}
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

async function loadForm(recipeId: string | undefined) {
  const cookbooks = await loadCookbooks()
  if (!cookbooks.ok) return cookbooks
  const recipe = recipeId ? await loadRecipe(recipeId) : succeed(undefined)
  return recipe.ok
    ? succeed({ cookbooks: cookbooks.value, recipe: recipe.value })
    : recipe
}

export function RecipeEditScreen({ route }: ScreenProps<"RecipeEdit">) {
  const { recipeId, cookbookId } = route.params
  const title = recipeId ? "Edit recipe" : "New recipe"
  // Read once: the form holds its own copy from then on.
  const query = useQuery(
    useCallback(() => loadForm(recipeId), [recipeId]),
    []
  )
  const loaded = query.result?.ok ? query.result.value : undefined
  if (loaded && loaded.recipe !== null) {
    const { recipe, cookbooks } = loaded
    return (
      <EditForm
        key={recipe?.id}
        {...{ title, recipe, cookbookId, cookbooks }}
      />
    )
  }
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => <Deleted what="recipe" />}</Loaded>
    </Screen>
  )
}
