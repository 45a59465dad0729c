import { useEffect } from "react"
import { useStore } from "zustand"
import { createStore, type StoreApi } from "zustand/vanilla"
import { keepScreenAwake } from "@/api/device/screen-awake"
import { AppText } from "@/components/AppText"
import { ProgressBar } from "@/components/ProgressBar"
import { Stack } from "@/components/Stack"

/** Held outside React, so that each step redraws only the bar. */
export const newProgress = () => createStore(() => 0)

/** A long job's progress. The phone stays awake while it shows. */
export function Working(props: { label: string; progress: StoreApi<number> }) {
  useEffect(() => keepScreenAwake("exchange"), [])
  return (
    <Stack padded>
      <AppText tone="muted">{props.label}…</AppText>
      <ProgressBar label={props.label} share={useStore(props.progress)} />
    </Stack>
  )
}
