import { cancelReminder } from "@/api/trip/reminder-service"
import { AppText } from "@/components/AppText"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { SheetBody } from "@/components/sheets/SheetBody"
import { useCatalog } from "@/hooks/useCatalog"
import { openSheet } from "@/hooks/useSheets"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { formatDue } from "@/utils/reminders/format-due"
import { describeWanted, withStatus } from "@/utils/reminders/match"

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
                shields
                onPress={() => report(cancelReminder(reminder.id))}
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
