import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Stack } from "@/components/Stack"
import { Tappable } from "@/components/Tappable"
import { openSheet } from "@/hooks/useSheets"
import type { RecognisedRecipe } from "@/types/browser"
import { countSteps } from "@/utils/parser/page/steps"
import { countOf } from "@/utils/text/names"

type Props = {
  name: string
  recipe: RecognisedRecipe
  onReview: () => void
  onDecline: () => void
}

/** What was read from a supported site, in brief, and in full on a tap. */
export function RecipePreview({ name, recipe, onReview, onDecline }: Props) {
  const { ingredients, instructions, servings } = recipe
  const title = name || "Recipe"
  const summary = [
    countOf(ingredients.length, "ingredient"),
    countOf(countSteps(instructions), "step"),
    servings && countOf(servings, "serving"),
  ]
    .filter(Boolean)
    .join(" · ")

  async function showAll() {
    const isDeclined = await openSheet<boolean>(title, (close) => (
      <SheetBody padded>
        <Button
          kind="outline"
          label="Copy from the page instead"
          onPress={() => close(true)}
        />
        <AppText bold>Ingredients</AppText>
        <AppText>{ingredients.join("\n")}</AppText>
        <AppText bold>Instructions</AppText>
        <AppText>
          {instructions.join("\n\n") || "The page's data holds none."}
        </AppText>
      </SheetBody>
    ))
    if (isDeclined) onDecline()
  }

  return (
    <View style={styles.bar}>
      <Tappable aria-label={`Preview ${title}, ${summary}`} onPress={showAll}>
        <Stack row style={styles.summary}>
          <View style={styles.texts}>
            <AppText bold numberOfLines={1}>
              {title}
            </AppText>
            <AppText size="caption" tone="muted">
              {summary}
            </AppText>
          </View>
          <Icon name="expand-less" />
        </Stack>
      </Tappable>
      <Button label="Review import" onPress={onReview} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  summary: { alignItems: "center" },
  texts: { flex: 1 },
})
