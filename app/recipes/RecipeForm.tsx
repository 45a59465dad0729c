import { useEffect, useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { object } from "yup"
import { useStore } from "zustand"
import { saveRecipe } from "@/api/recipes/recipe-service"
import { Button } from "@/components/Button"
import { ErrorText } from "@/components/forms/ErrorText"
import { FormField } from "@/components/forms/FormField"
import { Screen } from "@/components/Screen"
import { askToDiscard } from "@/components/sheets/confirm"
import { Stack } from "@/components/Stack"
import { LIMITS } from "@/constants/limits"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import type { Cookbook, Recipe } from "@/types/recipe"
import type { CookbookChoice, RecipeDraft } from "@/types/recipe-draft"
import type { Result } from "@/types/result"
import { nameField, servingsField } from "@/utils/validation/fields"
import { CookbookField } from "./CookbookField"
import { IngredientRows } from "./ingredients/IngredientRows"
import type { IngredientEditor } from "./ingredients/useIngredientEditor"

const schema = object({ name: nameField, servings: servingsField })

type Props = {
  title: string
  initial: { name: string; servings: number | null; cookbook: CookbookChoice }
  cookbooks: Cookbook[]
  editor: IngredientEditor
  /** The fields under the ingredients, whether they changed, and what they hold. */
  children: ReactNode
  isRestChanged: boolean
  readRest: () => Result<
    Pick<RecipeDraft, "id" | "instructionsHtml" | "source">
  >
  /** Must keep its identity. */
  onSaved: (recipe: Recipe) => void
}

/** The one form behind Recipe Edit and Import Review. Nothing is written until Save. */
export function RecipeForm(props: Props) {
  const { title, initial, cookbooks, editor, readRest, onSaved } = props
  const form = useCheckedForm(schema, {
    name: initial.name,
    servings: String(initial.servings ?? ""),
  })
  const [cookbook, setCookbook] = useState<CookbookChoice>()
  const [saved, setSaved] = useState<Recipe>()
  const areRowsChanged = useStore(
    editor.state,
    ({ review, typed }) => review !== editor.initial || typed.trim() !== ""
  )
  const isChanged =
    form.formState.isDirty ||
    !!cookbook ||
    areRowsChanged ||
    props.isRestChanged

  useLeaveGuard(isChanged && !saved, askToDiscard)
  // After the render that lifts the guard.
  useEffect(() => {
    if (saved) onSaved(saved)
  }, [saved, onSaved])

  async function save() {
    const result = await form.submit(async ({ name, servings }) => {
      const rows = editor.finish()
      if (!rows.ok) return rows
      const rest = readRest()
      if (!rest.ok) return rest
      return saveRecipe({
        name,
        servings,
        cookbook: cookbook ?? initial.cookbook,
        ...rows.value,
        ...rest.value,
      })
    })
    if (result?.ok) setSaved(result.value)
  }

  const above = (
    <Stack padded>
      <FormField
        control={form.control}
        name="name"
        label="Recipe name"
        autoFocus={!initial.name}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("servings")}
      />
      <Stack row>
        <FormField
          control={form.control}
          name="servings"
          label="Servings"
          placeholder={`${LIMITS.minServings}–${LIMITS.maxServings}`}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          autoFocus={!!initial.name && initial.servings === null}
          frameStyle={styles.servings}
        />
        <CookbookField
          cookbooks={cookbooks}
          choice={cookbook ?? initial.cookbook}
          onChange={setCookbook}
          frameStyle={styles.cookbook}
        />
      </Stack>
    </Stack>
  )
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorText message={form.rootError} />
          <Button label="Save" disabled={!!saved} onPress={save} />
        </>
      }
    >
      <IngredientRows editor={editor} above={above} below={props.children} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  servings: { flex: 1 },
  cookbook: { flex: 2 },
})
