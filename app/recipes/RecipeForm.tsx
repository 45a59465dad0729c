import { useEffect, useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"
import { object } from "yup"
import { useStore } from "zustand"
import { loadCookbooks, usualCookbook } from "@/api/recipes/cookbook-service"
import { saveRecipe } from "@/api/recipes/recipe-service"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ErrorText } from "@/components/forms/ErrorText"
import { FormField } from "@/components/forms/FormField"
import { PickerField } from "@/components/forms/PickerField"
import { Screen } from "@/components/Screen"
import { askToDiscard } from "@/components/sheets/confirm"
import { Stack } from "@/components/Stack"
import { LIMITS } from "@/constants/limits"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { useQuery } from "@/hooks/useQuery"
import type { Recipe } from "@/types/recipe"
import type { CookbookChoice, RecipeDraft } from "@/types/recipe-draft"
import type { Result } from "@/types/result"
import { succeed } from "@/utils/result"
import { nameField, servingsField } from "@/utils/validation/fields"
import { CookbookField } from "./CookbookField"
import { IngredientRows } from "./ingredients/IngredientRows"
import type { IngredientEditor } from "./ingredients/useIngredientEditor"

const schema = object({ name: nameField, servings: servingsField })

export const BAD_SOURCE = "Check the source, at the end of the form."

type Props = {
  title: string
  /** Without a cookbook, it goes in the one used last. */
  initial: { name: string; servings: number | null; cookbookId?: string }
  areServingsGuessed?: boolean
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

type PlaceProps = {
  choice: CookbookChoice | undefined
  onChange: (choice: CookbookChoice) => void
}

/** It reads the cookbooks itself, so that the form does not wait for them. */
function PlaceField({ choice, onChange }: PlaceProps) {
  const { result, reload } = useQuery(loadCookbooks, [])
  return result?.ok ? (
    <CookbookField
      cookbooks={result.value}
      choice={choice ?? usualCookbook(result.value)}
      onChange={onChange}
      frameStyle={styles.cookbook}
    />
  ) : (
    <PickerField
      label="Cookbook"
      value={undefined}
      placeholder={result ? "Try again" : "…"}
      error={result?.problem.message}
      onPress={reload}
      frameStyle={styles.cookbook}
    />
  )
}

async function loadUsualCookbook() {
  const cookbooks = await loadCookbooks()
  return cookbooks.ok ? succeed(usualCookbook(cookbooks.value)) : cookbooks
}

/** The one form behind Recipe Edit and Import Review. Nothing is written until Save. */
export function RecipeForm(props: Props) {
  const { title, initial, editor, readRest, onSaved } = props
  const form = useCheckedForm(schema, {
    name: initial.name,
    servings: String(initial.servings ?? ""),
  })
  const [chosen, setChosen] = useState<CookbookChoice>()
  const { cookbookId } = initial
  const cookbook: CookbookChoice | undefined =
    chosen ?? (cookbookId ? { kind: "known", cookbookId } : undefined)
  const [saved, setSaved] = useState<Recipe>()
  const areRowsChanged = useStore(
    editor.state,
    ({ review, typed }) => review !== editor.initial || typed.trim() !== ""
  )
  const isChanged =
    form.formState.isDirty || !!chosen || areRowsChanged || props.isRestChanged

  useLeaveGuard(isChanged && !saved, askToDiscard)
  // After the render that lifts the guard.
  useEffect(() => {
    if (saved) onSaved(saved)
  }, [saved, onSaved])

  async function save() {
    const result = await form.submit(async (fields) => {
      const rows = editor.finish(fields.servings)
      if (!rows.ok) return rows
      const rest = readRest()
      if (!rest.ok) return rest
      const place = cookbook ? succeed(cookbook) : await loadUsualCookbook()
      if (!place.ok) return place
      return saveRecipe({
        ...fields,
        cookbook: place.value,
        ...rows.value,
        ...rest.value,
      })
    })
    if (result?.ok) setSaved(result.value)
  }

  const servings = Number(form.watch("servings")) || 1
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
        <PlaceField choice={cookbook} onChange={setChosen} />
      </Stack>
      {props.areServingsGuessed && servings === initial.servings && (
        <AppText size="caption" tone="attention">
          {`No servings were found, so ${servings} is a guess.`}
        </AppText>
      )}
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
      <IngredientRows
        editor={editor}
        servings={servings}
        above={above}
        below={props.children}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  servings: { flex: 1 },
  cookbook: { flex: 2 },
})
