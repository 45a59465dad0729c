import type { HelpTopic } from "@/types/help"

export const REMINDERS_HELP = {
  Reminders: {
    title: "Reminders",
    summary:
      "When the store doesn't have something, mark its line Unavailable and choose when to be reminded. The reminder follows what is left to buy. It ends when the line is ticked, at home or removed, and returns if you take that back. If a later plan needs the same good, building that list cancels the reminder and asks whether you want an earlier one. Tapping a notification opens the List.",
    controls: {
      "Date and time":
        "When to remind you. It has to be in the future. On Android, tap Date and Time one after the other.",
      "Set reminder":
        "Saves the reminder. The first time, the phone asks whether the app may send notifications.",
      "No reminder": "Leaves the good on your list without a reminder.",
      "Remove reminder":
        "Cancels the line's reminder. The line stays Unavailable.",
      "Open Settings":
        "Shown when notifications are turned off. Allow them there, come back and set the reminder again.",
      "Set earlier reminder":
        "Replaces a reminder that a new list cancelled. If you close the question without answering, it returns when the app next starts.",
      "Keep the old time": "Sets the cancelled reminder again as it was.",
      "Add to plan":
        "On a reminder that is due: puts the good on your plan. If it is still Unavailable on this list, its line opens again.",
      Dismiss: "Removes a reminder that is due.",
      "Upcoming reminders":
        "Shown on the Plan and the List while a reminder has no Unavailable line, as after a finished trip. Tap it to see them all.",
      "Cancel reminder": "The bin beside an upcoming reminder removes it.",
    },
  },
  Widget: {
    title: "Widget",
    summary:
      "On Android, a home-screen widget shows the next eight lines of your list in shelf order, and scrolls if it is too short for them. To add it, press and hold the home screen, choose Widgets and find Shopping List Planner. iPhones and browsers have no widget.",
    controls: {
      "A line":
        "Tap it to tick it off, even with the app closed. The next line moves up. To untick it, open the list.",
      "Shopping List": "Tap the title, or any empty space, to open the list.",
    },
  },
} satisfies Record<string, HelpTopic>
