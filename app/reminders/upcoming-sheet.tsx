import { cancelReminder } from "@/api/reminder-service"
import { AppText } from "@/components/AppText"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { SheetBody } from "@/components/sheets/SheetBody"
import { useCatalog } from "@/hooks/useCatalog"
import { openSheet } from "@/hooks/useSheets"
import { shieldTaps } from "@/hooks/useTapShield"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { formatDue } from "@/utils/reminders/format-due"
import { describeWanted, withStatus } from "@/utils/reminders/match"

// Another reminder's bin takes this one's place, right under the finger.
const cancel = (id: string) => report(cancelReminder(id)).then(shieldTaps)

function UpcomingList() {
  const catalog = useCatalog()
  const upcoming = useTrip((trip) => withStatus(trip.reminders, "scheduled"))
  return (
    <SheetBody padded={upcoming.length === 0}>
      {upcoming.length === 0 && (
        <AppText tone="muted">
          No upcoming reminders. To set one, mark a line of the list as
          Unavailable.
        </AppText>
      )}
      {upcoming.map((reminder) => {
        const title = describeWanted(reminder, catalog)
        return (
          <Row
            key={reminder.id}
            title={title}
            subtitle={formatDue(reminder.dueAt)}
            actions={
              <IconButton
                icon="delete-outline"
                label={`Cancel reminder for ${title}`}
                onPress={() => cancel(reminder.id)}
              />
            }
          />
        )
      })}
    </SheetBody>
  )
}

export const openUpcomingReminders = () =>
  openSheet("Upcoming reminders", () => <UpcomingList />)
