import { useEffect, useRef } from "react"
import { AppState } from "react-native"
import { watchTables } from "@/api/common/watch"
import { watchNotificationTaps } from "@/api/device/notifications"
import { markFired, syncNotifications } from "@/api/trip/reminder-service"
import { getTrip } from "@/api/trip/trip-state"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { withStatus } from "@/utils/reminders/match"
import { goToTab } from "../navigation/navigation-ref"
import { askAboutOvertaken } from "./reminder-sheet"

// Timers stand still while a phone sleeps, so one long timer would run late.
const LOOK_EVERY = 15_000

function useNotificationsInStep() {
  useEffect(() => {
    // Not reported: the next launch tries again, and the rows are right.
    const sync = () => void syncNotifications()
    void syncNotifications(true)
    return watchTables(["reminders", "products", "units"], sync)
  }, [])
}

function useFiring() {
  const nextDueAt = useTrip(
    ({ reminders }) => withStatus(reminders, "scheduled")[0]?.dueAt
  )
  useEffect(() => {
    if (nextDueAt === undefined) return
    const look = () => {
      if (nextDueAt <= Date.now()) void report(markFired())
    }
    look()
    const timer = setInterval(look, LOOK_EVERY)
    const resumes = AppState.addEventListener("change", look)
    return () => {
      clearInterval(timer)
      resumes.remove()
    }
  }, [nextDueAt])
}

/** One at a time. A prompt that is closed unanswered returns at the next launch. */
function usePrompts() {
  const waiting = useTrip(({ reminders }) => withStatus(reminders, "cancelled"))
  const asked = useRef(new Set<string>())
  const turn = useRef(Promise.resolve())
  useEffect(() => {
    for (const { id } of waiting) {
      if (asked.current.has(id)) continue
      asked.current.add(id)
      turn.current = turn.current.then(() => {
        const reminder = getTrip().reminders.get(id)
        return reminder && askAboutOvertaken(reminder)
      })
    }
  }, [waiting])
}

export function ReminderWatcher() {
  useNotificationsInStep()
  useFiring()
  usePrompts()
  useEffect(() => watchNotificationTaps(() => goToTab("List")), [])
  return null
}
