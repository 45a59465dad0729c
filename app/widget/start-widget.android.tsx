import { isRunningInExpoGo } from "expo"
import {
  drawWidgets,
  handleWidgetEvents,
  wasOpenedByListLink,
  watchListLink,
} from "@/api/device/widget"
import {
  readSnapshot,
  rewriteSnapshot,
  tickFromWidget,
  watchList,
} from "@/api/trip/widget-service"
import { THEMES } from "@/constants/theme"
import type { Result } from "@/types/result"
import { logError } from "@/utils/log-error"
import type { Snapshot } from "@/utils/widget/snapshot"
import { goToTab, navigationRef } from "../navigation/navigation-ref"
import { ListWidgetView } from "./ListWidgetView"

const DOUBLE_TAP_MS = 700

let lastDrawn = ""

function draw(result: Result<Snapshot>, problem?: string) {
  lastDrawn = JSON.stringify(result) + (problem ?? "")
  const snapshot = result.ok
    ? result.value
    : { progress: result.problem.message, lines: [] }
  return drawWidgets(({ height }) => {
    const props = { snapshot, problem, height }
    return {
      light: <ListWidgetView {...props} theme={THEMES.light} />,
      dark: <ListWidgetView {...props} theme={THEMES.dark} />,
    }
  }).catch(logError)
}

/** Each drawing costs the phone two pictures, and most changes don't show. */
async function drawIfChanged() {
  const result = await rewriteSnapshot()
  if (JSON.stringify(result) !== lastDrawn) await draw(result)
}

let lastTap = { row: undefined as unknown, at: 0 }

async function onTap({ id, row }: Record<string, unknown>) {
  // The next line moves up into a ticked one's row, and would take a second tap.
  if (row === lastTap.row && Math.abs(Date.now() - lastTap.at) < DOUBLE_TAP_MS)
    return
  const ticked = await tickFromWidget(String(id))
  lastTap = { row, at: Date.now() }
  await draw(
    await rewriteSnapshot(),
    ticked.ok ? undefined : "Couldn't save the tick"
  )
}

function openList() {
  if (navigationRef.isReady()) goToTab("List")
}

/** Call once from the entry file: Android may run the widget without any screen. */
export function startWidget() {
  if (isRunningInExpoGo()) return
  handleWidgetEvents({ onShow: () => readSnapshot().then(draw), onTap })
  watchList(drawIfChanged)
  watchListLink(openList)
  navigationRef.addListener("ready", async () => {
    if (await wasOpenedByListLink()) openList()
  })
}
