import {
  editGood,
  removeFromPlan,
  restoreToPlan,
  setServings,
} from "@/api/trip/plan-service"
import { askText } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { reportWithUndo } from "@/hooks/useToast"
import type { PlanEntry } from "@/types/plan"
import { servingsField } from "@/utils/validation/fields"
import { navigationRef } from "../navigation/navigation-ref"
import { askGoodAmount } from "./good-amount-sheet"

export const removeEntry = (entry: PlanEntry, name: string) =>
  reportWithUndo(removeFromPlan(entry.id), `Removed ${name}`, () =>
    restoreToPlan(entry)
  )

export const openEntrySheet = (entry: PlanEntry, name: string) =>
  showMenu(name, [
    entry.kind === "good" && {
      label: "Change amount",
      icon: "edit",
      run: () =>
        askGoodAmount(name, {
          initial: entry,
          save: (good) => editGood(entry.id, good),
        }),
    },
    entry.kind === "recipe" && {
      label: "Change servings",
      icon: "edit",
      run: () =>
        askText({
          title: name,
          input: { label: "Servings", keyboardType: "number-pad" },
          initial: String(entry.servings),
          rule: servingsField,
          save: (servings) => setServings(entry.id, servings),
        }),
    },
    entry.kind === "recipe" && {
      label: "Open recipe",
      icon: "menu-book",
      run: () => navigationRef.navigate("Recipe", { recipeId: entry.recipeId }),
    },
    {
      label: "Remove from plan",
      icon: "delete-outline",
      isDanger: true,
      run: () => removeEntry(entry, name),
    },
  ])
