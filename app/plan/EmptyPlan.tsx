import { addSampleCookbook } from "@/api/recipes/sample-cookbook"
import { repeatLastPlan } from "@/api/trip/plan-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { report } from "@/hooks/useToast"

export function EmptyPlan({
  canRepeat,
  hasRecipes,
}: {
  canRepeat: boolean
  hasRecipes: boolean
}) {
  return (
    <EmptyState
      icon="event-note"
      title="Nothing planned yet"
      text="Add this week's recipes and everyday goods, then build your list."
    >
      {canRepeat && (
        <Button
          label="Repeat last plan"
          icon="replay"
          shields
          onPress={() => report(repeatLastPlan())}
        />
      )}
      {!hasRecipes && (
        <Button
          kind={canRepeat ? "plain" : "primary"}
          label="Try the sample cookbook"
          shields
          onPress={() => report(addSampleCookbook())}
        />
      )}
    </EmptyState>
  )
}
