import { buildList } from "@/api/trip/list-service"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { report } from "@/hooks/useToast"
import { useListIsStale } from "./useListIsStale"

export function StaleNotice() {
  const { isStale, check } = useListIsStale()
  async function update() {
    await report(buildList())
    await check()
  }
  if (!isStale) return null
  return (
    <Notice text="This list is not up to date with the plan.">
      <Button kind="plain" label="Update list" shields onPress={update} />
    </Notice>
  )
}
