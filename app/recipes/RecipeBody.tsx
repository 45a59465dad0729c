import { StyleSheet } from "react-native"
import type { LoadedRecipe } from "@/api/recipes/recipe-service"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { SIZES } from "@/constants/theme"
import { useCatalog } from "@/hooks/useCatalog"
import { capitalised } from "@/utils/catalog/wording"
import { describeIngredient } from "@/utils/goods/describe-item"
import { countOf } from "@/utils/text/names"
import { InstructionsView } from "./instructions/InstructionsView"
import { ServingsStepper } from "./ServingsStepper"
import { SourceView } from "./source/SourceView"

type Props = {
  recipe: LoadedRecipe
  /** What the amounts are shown for. */
  servings: number
  onServings: (servings: number) => void
}

/** A recipe as it is read: name, ingredients, instructions and source. */
export function RecipeBody({ recipe, servings, onServings }: Props) {
  const catalog = useCatalog()
  const { name, cookbookName, ingredients, instructionsHtml } = recipe
  const written = countOf(recipe.servings, "serving")
  const scale = servings / recipe.servings
  return (
    <RowList
      tabIndex={0}
      data={ingredients}
      initialNumToRender={20}
      ListHeaderComponent={
        <>
          <Stack padded>
            <AppText role="heading" aria-level={2} size="title" bold>
              {capitalised(name)}
            </AppText>
            <AppText tone="muted">{`${written} · ${cookbookName}`}</AppText>
          </Stack>
          <Band title="Ingredients" />
          {ingredients.length > 0 && (
            <Row
              title={`For ${countOf(servings, "serving")}`}
              tone="muted"
              actions={
                <ServingsStepper
                  name={name}
                  servings={servings}
                  onStep={(step) => onServings(servings + step)}
                />
              }
            />
          )}
        </>
      }
      ListEmptyComponent={
        <Row title="None yet. Add them with Edit." tone="muted" />
      }
      renderItem={({ item, index }) => (
        <>
          {item.section !== (ingredients[index - 1]?.section ?? "") && (
            <AppText
              role="heading"
              aria-level={3}
              tone="muted"
              bold
              style={styles.section}
            >
              {capitalised(item.section || "Also")}
            </AppText>
          )}
          <Row {...describeIngredient(item, scale, catalog)} />
        </>
      )}
      ListFooterComponent={
        <>
          {!!instructionsHtml && (
            <>
              <Band title="Instructions" />
              <Stack padded>
                {scale !== 1 && (
                  <AppText
                    size="caption"
                    tone="attention"
                  >{`Any amounts below are for ${written}.`}</AppText>
                )}
                <InstructionsView html={instructionsHtml} />
              </Stack>
            </>
          )}
          {recipe.sourceType !== "none" && (
            <>
              <Band title="Source" />
              <Stack padded>
                <SourceView source={recipe} />
              </Stack>
            </>
          )}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SIZES.gutter, paddingTop: SIZES.gutter },
})
