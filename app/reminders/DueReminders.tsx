import { cancelReminder, planReminder } from "@/api/trip/reminder-service"
import type { Trip } from "@/api/trip/trip-state"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Notice } from "@/components/Notice"
import { Row } from "@/components/Row"
import { Stack } from "@/components/Stack"
import { useCatalog } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import type { Reminder } from "@/types/reminder"
import { describeWanted, withStatus } from "@/utils/reminders/match"
import { countOf } from "@/utils/text/names"
import { openUpcomingReminders } from "./upcoming-sheet"

/** How many are upcoming; 0 while each shows on an Unavailable line anyway. */
function countUpcoming({ reminders }: Trip) {
  const upcoming = withStatus(reminders, "scheduled")
  return upcoming.every(({ lineId }) => lineId) ? 0 : upcoming.length
}

function DueNotice({ reminder, more }: { reminder: Reminder; more: number }) {
  const text = `Time to buy ${describeWanted(reminder, useCatalog())}`
  const answer = (action: typeof cancelReminder) => () =>
    report(action(reminder.id))
  return (
    <Notice text={more > 0 ? `${text} (${more} more due)` : text}>
      <Stack row>
        <Button
          kind="plain"
          label="Add to plan"
          shields
          onPress={answer(planReminder)}
        />
        <Button
          kind="plain"
          label="Dismiss"
          shields
          onPress={answer(cancelReminder)}
        />
      </Stack>
    </Notice>
  )
}

/** The reminder that has been due longest, and the way to the upcoming ones. */
export function DueReminders() {
  const [due, ...more] = useTrip((trip) => withStatus(trip.reminders, "fired"))
  const upcoming = useTrip(countUpcoming)
  return (
    <>
      {due && <DueNotice reminder={due} more={more.length} />}
      {upcoming > 0 && (
        <Row
          title={countOf(upcoming, "upcoming reminder")}
          leading={<Icon name="notifications-none" />}
          trailing={<Icon name="chevron-right" />}
          onPress={openUpcomingReminders}
        />
      )}
    </>
  )
}
