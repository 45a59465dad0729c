import { addSampleCookbook } from "@/api/recipes/sample-cookbook"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Row } from "@/components/Row"
import { report } from "@/hooks/useToast"

const TITLE = "Nothing planned yet"

type Props = { hasRecipes: boolean; hasMeals: boolean }

export function EmptyPlan({ hasRecipes, hasMeals }: Props) {
  // A single row leaves the meals in sight.
  if (hasMeals)
    return (
      <Row
        title={TITLE}
        tone="muted"
        subtitle="Add recipes and goods for your next trip."
      />
    )
  return (
    <EmptyState
      icon="event-note"
      title={TITLE}
      text="Add this week's recipes and everyday goods, then build your list."
    >
      {!hasRecipes && (
        <Button
          label="Try the sample cookbook"
          shields
          onPress={() => report(addSampleCookbook())}
        />
      )}
    </EmptyState>
  )
}
