import type { NavigatorScreenParams } from "@react-navigation/native"
import type { CapturedRecipe } from "./review"

export type TabParams = {
  Plan: undefined
  List: undefined
  Cookbooks: undefined
  Browser: undefined
  More: undefined
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  RecipeSearch: undefined
  ProductPicker: undefined
  StockCheck: undefined
  Cookbook: { cookbookId: string }
  /** With `servings`, its amounts are shown for that many. */
  Recipe: { recipeId: string; servings?: number }
  RecipeEdit: { cookbookId?: string; recipeId?: string }
  ImportReview: { capture: CapturedRecipe }
  CookbookImport: { uri: string }
  Stores: undefined
  Shelves: { storeId: string }
  Products: undefined
  Categories: undefined
  Units: undefined
  Synonyms: undefined
  Sites: undefined
  TextSettings: undefined
  Help: { topic?: ScreenName; control?: string } | undefined
}

export type ScreenName = keyof TabParams | Exclude<keyof StackParams, "Tabs">

export type ScreenProps<Name extends keyof StackParams> = {
  route: { params: StackParams[Name] }
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
