import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback, useMemo, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { loadCookbooks, usualCookbook } from "@/api/recipes/cookbook-service"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { EmptyState } from "@/components/EmptyState"
import { Field } from "@/components/forms/Field"
import { Loaded } from "@/components/Loaded"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import type { CapturedRecipe } from "@/types/capture"
import type { ScreenProps } from "@/types/navigation"
import type { Cookbook, Recipe } from "@/types/recipe"
import type { Review } from "@/types/review"
import { textToHtml } from "@/utils/instructions/text"
import { succeed } from "@/utils/result"
import { sourceOfPage } from "@/utils/review/page-source"
import { readCapture } from "@/utils/review/read-rows"
import { useIngredientEditor } from "../recipes/ingredients/useIngredientEditor"
import { RecipeForm } from "../recipes/RecipeForm"
import { clearCapture } from "./useCapture"

const TITLE = "Import review"

type Props = {
  capture: CapturedRecipe
  review: Review
  servings: number | null
  cookbooks: Cookbook[]
}

function ImportForm({ capture, review, servings, cookbooks }: Props) {
  const { name, instructionsText } = capture
  const source = sourceOfPage(capture.sourceUrl)
  const navigation = useNavigation()
  const editor = useIngredientEditor(() => review)
  const [instructions, setInstructions] = useState(instructionsText)

  // The recipe's own screen is what offers "Add to plan".
  const onSaved = useCallback(
    ({ id }: Recipe) => {
      clearCapture()
      navigation.dispatch(StackActions.replace("Recipe", { recipeId: id }))
    },
    [navigation]
  )

  const readRest = () =>
    succeed({
      instructionsHtml: textToHtml(instructions),
      source,
    })

  return (
    <RecipeForm
      title={TITLE}
      initial={{ name, servings, cookbook: usualCookbook(cookbooks) }}
      cookbooks={cookbooks}
      editor={editor}
      isRestChanged={instructions !== instructionsText}
      readRest={readRest}
      onSaved={onSaved}
    >
      <Band title="Instructions" />
      <Stack padded>
        <Field
          label="Instructions"
          hideLabel
          placeholder="None were captured. You can type or paste them here."
          multiline
          numberOfLines={10}
          value={instructions}
          onChangeText={setInstructions}
        />
        {!!source.sourceUrl && (
          <AppText size="caption" tone="muted" numberOfLines={2}>
            {`Source: ${source.sourceUrl}`}
          </AppText>
        )}
      </Stack>
    </RecipeForm>
  )
}

export function ImportReviewScreen({ route }: ScreenProps<"ImportReview">) {
  const { capture } = route.params
  const query = useQuery(loadCookbooks, [])
  const read = useMemo(
    () => readCapture({ text: capture.ingredientsText }, getCatalog()),
    [capture]
  )
  if (read.ok && query.result?.ok) {
    return (
      <ImportForm
        key={capture.ingredientsText}
        capture={capture}
        cookbooks={query.result.value}
        review={read.value.review}
        servings={capture.servings ?? read.value.servings}
      />
    )
  }
  return (
    <Screen title={TITLE}>
      <Loaded query={query}>
        {() =>
          !read.ok && (
            <EmptyState
              icon="error-outline"
              title="Couldn't read the ingredients"
              text={read.problem.message}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
