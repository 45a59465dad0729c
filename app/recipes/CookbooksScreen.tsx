import { useNavigation } from "@react-navigation/native"
import { createCookbook, loadCookbooks } from "@/api/recipes/cookbook-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Fab } from "@/components/Fab"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { askName } from "@/components/sheets/ask-text"
import { Stack } from "@/components/Stack"
import { useQuery } from "@/hooks/useQuery"
import { countOf } from "@/utils/text/names"
import { openExchangeFile } from "../exchange/share-actions"
import { CookbookMenu } from "./CookbookMenu"

export function CookbooksScreen() {
  const navigation = useNavigation()
  const query = useQuery(loadCookbooks, ["cookbooks", "recipes"])
  const open = (cookbookId: string) =>
    navigation.navigate("Cookbook", { cookbookId })

  async function create() {
    const cookbook = await askName("New cookbook", createCookbook)
    if (cookbook) open(cookbook.id)
  }

  const openFile = (
    <Button
      kind="plain"
      icon="file-open"
      label="Open a file"
      onPress={openExchangeFile}
    />
  )
  return (
    <Screen title="Cookbooks">
      <Loaded query={query}>
        {(cookbooks) => (
          <RowList
            underFab
            data={cookbooks}
            ListEmptyComponent={
              <EmptyState
                icon="menu-book"
                title="No cookbooks yet"
                text="Tap + to start one, or take a recipe from the web in the Browser tab."
              >
                {openFile}
              </EmptyState>
            }
            ListFooterComponent={
              cookbooks.length > 0 ? <Stack padded>{openFile}</Stack> : null
            }
            renderItem={({ item }) => (
              <Row
                title={item.name}
                subtitle={countOf(item.recipeCount, "recipe")}
                onPress={() => open(item.id)}
                actions={
                  <CookbookMenu
                    cookbook={item}
                    recipeCount={item.recipeCount}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
      <Fab label="New cookbook" onPress={create} />
    </Screen>
  )
}
