import { getCatalog } from "@/api/catalog/catalog-state"
import {
  cancelReminder,
  remindAgain,
  remindOfLine,
} from "@/api/trip/reminder-service"
import { getTrip } from "@/api/trip/trip-state"
import { AppText } from "@/components/AppText"
import { openSheet } from "@/hooks/useSheets"
import type { ListLine } from "@/types/plan"
import type { Reminder } from "@/types/reminder"
import { productName } from "@/utils/catalog/lookup"
import { leftOn } from "@/utils/list/line"
import { suggestDue } from "@/utils/reminders/due-time"
import { formatDue } from "@/utils/reminders/format-due"
import { describeWanted, findReminder } from "@/utils/reminders/match"
import { ReminderForm } from "./ReminderForm"

const NEEDED_SOONER = "This item is needed sooner — set an earlier reminder?"

/** Sets or changes a line's reminder. Closing the sheet changes nothing. */
export async function openReminderSheet(line: ListLine) {
  const catalog = getCatalog()
  const old = findReminder(getTrip().reminders, line.id)
  await openSheet("Reminder", (close) => (
    <ReminderForm
      initial={old?.status === "scheduled" ? old.dueAt : suggestDue(Date.now())}
      submitLabel="Set reminder"
      save={(dueAt) => remindOfLine(line.id, dueAt)}
      choices={[
        old
          ? { label: "Remove reminder", run: () => cancelReminder(old.id) }
          : { label: "No reminder" },
      ]}
      onDone={close}
    >
      <AppText>
        Remind me to buy{" "}
        <AppText bold>{describeWanted(leftOn(line), catalog)}</AppText>
      </AppText>
    </ReminderForm>
  ))
}

/** Asks what should become of a reminder that a new list has cancelled. */
export async function askAboutOvertaken(old: Reminder) {
  const catalog = getCatalog()
  const keep = {
    label: "Keep the old time",
    run: () => remindAgain(old.id, old.dueAt),
  }
  await openSheet(productName(catalog, old.productId), (close) => (
    <ReminderForm
      initial={suggestDue(Date.now(), old.dueAt)}
      before={old.dueAt}
      submitLabel="Set earlier reminder"
      save={(dueAt) => remindAgain(old.id, dueAt)}
      choices={[
        ...(old.dueAt > Date.now() ? [keep] : []),
        { label: "No reminder", run: () => cancelReminder(old.id) },
      ]}
      onDone={close}
    >
      <AppText bold>{NEEDED_SOONER}</AppText>
      <AppText>
        It is on your new list, so the reminder to buy{" "}
        {describeWanted(old, catalog)} on {formatDue(old.dueAt)} was cancelled.
      </AppText>
    </ReminderForm>
  ))
}
