import { buildList } from "@/api/list-service"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { useListIsStale } from "@/hooks/useListIsStale"
import { shieldTaps } from "@/hooks/useTapShield"
import { report } from "@/hooks/useToast"

export function StaleNotice() {
  const { isStale, check } = useListIsStale()
  async function update() {
    await report(buildList())
    await check()
    shieldTaps()
  }
  if (!isStale) return null
  return (
    <Notice text="The plan has changed since this list was built.">
      <Button kind="plain" label="Update list" onPress={update} />
    </Notice>
  )
}
