import { repeatLastPlan } from "@/api/plan-service"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { shieldTaps } from "@/hooks/useTapShield"
import { report } from "@/hooks/useToast"
import type { Result } from "@/types/result"
import { loadDeferred } from "../deferred/load"

const addSample = async () => (await loadDeferred()).addSampleCookbook()

const fillWith = (action: () => Promise<Result<unknown>>) => async () => {
  await report(action())
  shieldTaps()
}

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
          onPress={fillWith(repeatLastPlan)}
        />
      )}
      {!hasRecipes && (
        <Button
          kind={canRepeat ? "plain" : "primary"}
          label="Try the sample cookbook"
          onPress={fillWith(addSample)}
        />
      )}
    </EmptyState>
  )
}
