// Everything that launch can do without. Each part runs when it is first used.
// On the web they share one file, since the bundler would otherwise move what
// any two of them have in common into the files that launch waits for.
export { exportCookbook } from "@/api/exchange/export-service"
export { addSampleCookbook } from "@/api/sample-cookbook"
export {
  chooseFile,
  printRemaining,
  shareFile,
  shareListFile,
  shareListText,
  shareRecipeFile,
  shareRecipeText,
} from "@/api/share-service"
export { SwipeToRemove } from "@/components/SwipeToRemove"
export { BrowserScreen } from "../browser/BrowserScreen"
export { SitesScreen } from "../browser/SitesScreen"
export { CategoriesScreen } from "../catalog/CategoriesScreen"
export { ProductsScreen } from "../catalog/ProductsScreen"
export { SynonymsScreen } from "../catalog/SynonymsScreen"
export { UnitsScreen } from "../catalog/UnitsScreen"
export { CookbookImportScreen } from "../exchange/CookbookImportScreen"
export { HelpScreen } from "../help/HelpScreen"
export { ImportReviewScreen } from "../import/ImportReviewScreen"
export { MoreScreen } from "../more/MoreScreen"
export { ProductPickerScreen } from "../plan/ProductPickerScreen"
export { CookbookScreen } from "../recipes/CookbookScreen"
export { CookbooksScreen } from "../recipes/CookbooksScreen"
export { RecipeEditScreen } from "../recipes/RecipeEditScreen"
export { RecipeScreen } from "../recipes/RecipeScreen"
export { RecipeSearchScreen } from "../recipes/RecipeSearchScreen"
export { ReminderForm } from "../reminders/ReminderForm"
export { TextSettingsScreen } from "../settings/TextSettingsScreen"
export { ShelvesScreen } from "../stores/ShelvesScreen"
export { StoresScreen } from "../stores/StoresScreen"
