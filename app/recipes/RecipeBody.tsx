import type { LoadedRecipe } from "@/api/recipes/recipe-service"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import { useCatalog } from "@/hooks/useCatalog"
import { formatAmount } from "@/utils/amounts/format"
import { productName } from "@/utils/catalog/lookup"
import { countOf } from "@/utils/text/names"
import { InstructionsView } from "./instructions/InstructionsView"
import { SourceView } from "./source/SourceView"

/** A recipe as it is read: name, ingredients, instructions and source. */
export function RecipeBody({ recipe }: { recipe: LoadedRecipe }) {
  const catalog = useCatalog()
  const { name, servings, cookbookName, ingredients, instructionsHtml } = recipe
  return (
    <RowList
      tabIndex={0}
      data={ingredients}
      extraData={catalog}
      initialNumToRender={20}
      ListHeaderComponent={
        <>
          <Stack padded>
            <AppText role="heading" aria-level={2} size="title" bold>
              {name}
            </AppText>
            <AppText tone="muted">
              {`${countOf(servings, "serving")} · ${cookbookName}`}
            </AppText>
          </Stack>
          <Band title="Ingredients" />
        </>
      }
      ListEmptyComponent={
        <Row title="None yet. Add them with Edit." tone="muted" />
      }
      renderItem={({ item }) => (
        <Row
          title={productName(catalog, item.productId)}
          subtitle={item.note}
          value={formatAmount(item, catalog.units)}
        />
      )}
      ListFooterComponent={
        <>
          {!!instructionsHtml && (
            <>
              <Band title="Instructions" />
              <Stack padded>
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
