import { StackActions, useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { Band } from "@/components/Band"
import { Field } from "@/components/forms/Field"
import { Stack } from "@/components/Stack"
import type { ScreenProps } from "@/types/navigation"
import type { Recipe } from "@/types/recipe"
import { textToHtml } from "@/utils/instructions/text"
import { fail, succeed } from "@/utils/result"
import { readSource, storableAddress } from "@/utils/review/page-source"
import { reviewOfCapture, USUAL_SERVINGS } from "@/utils/review/read-rows"
import { useIngredientEditor } from "../recipes/ingredients/useIngredientEditor"
import { BAD_SOURCE, RecipeForm } from "../recipes/RecipeForm"
import { ADDRESS_KEYPAD } from "./address-keypad"
import { clearCapture } from "./useCapture"

export function ImportReviewScreen({ route }: ScreenProps<"ImportReview">) {
  const { capture } = route.params
  const navigation = useNavigation()
  const editor = useIngredientEditor(() =>
    reviewOfCapture(capture, getCatalog())
  )
  const [initial] = useState(() => ({
    instructions: capture.steps.join("\n\n"),
    address: storableAddress(capture.sourceUrl ?? ""),
  }))
  const [instructions, setInstructions] = useState(initial.instructions)
  const [address, setAddress] = useState(initial.address)
  const [addressError, setAddressError] = useState<string>()

  // The recipe's own screen is what offers "Add to plan".
  const onSaved = useCallback(
    ({ id }: Recipe) => {
      clearCapture()
      navigation.dispatch(StackActions.replace("Recipe", { recipeId: id }))
    },
    [navigation]
  )

  function readRest() {
    const source = readSource(address)
    if (!source.ok) {
      setAddressError(source.problem.message)
      return fail(BAD_SOURCE)
    }
    const instructionsHtml = textToHtml(instructions)
    return succeed({ instructionsHtml, source: source.value })
  }

  return (
    <RecipeForm
      title="Import review"
      initial={{
        name: capture.name,
        servings: capture.servings ?? USUAL_SERVINGS,
      }}
      areServingsGuessed={capture.servings === null}
      editor={editor}
      isRestChanged={
        instructions !== initial.instructions || address !== initial.address
      }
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
        <Field
          label="Source address"
          {...ADDRESS_KEYPAD}
          value={address}
          error={addressError}
          onChangeText={(text) => {
            setAddress(text)
            setAddressError(undefined)
          }}
        />
      </Stack>
    </RecipeForm>
  )
}
