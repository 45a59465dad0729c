import { setMealsDismissed } from "@/api/trip/history-service"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { reportWithUndo } from "@/hooks/useToast"
import type { PlannedRecipe } from "@/types/recipe"
import { countOf } from "@/utils/text/names"
import { ActionBand } from "./ActionBand"
import { openPlannedRecipe } from "./entry-actions"
import { useEntryRow } from "./useEntryRow"

function dismiss(meals: PlannedRecipe[], name: string) {
  const ids = meals.map(({ id }) => id)
  return reportWithUndo(setMealsDismissed(ids, true), `Dismissed ${name}`, () =>
    setMealsDismissed(ids, false)
  )
}

function MealRow({ meal }: { meal: PlannedRecipe }) {
  const row = useEntryRow(meal)
  return (
    <Row
      {...row}
      onPress={() => openPlannedRecipe(meal)}
      actions={
        <IconButton
          icon="close"
          label={`Dismiss ${row.title}`}
          shields
          onPress={() => dismiss([meal], row.title)}
        />
      }
    />
  )
}

/** The meals that the last trip shopped for. They are no part of the next list. */
export function MealsToCook({ meals }: { meals: PlannedRecipe[] }) {
  if (meals.length === 0) return null
  return (
    <>
      <ActionBand
        title="Still to cook"
        action={
          meals.length > 1 && {
            label: "Dismiss all",
            onPress: () => dismiss(meals, countOf(meals.length, "meal")),
          }
        }
      />
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
    </>
  )
}
