import type { HelpTopic } from "@/types/help"
import { TYPING_GOODS } from "./plan"

const MOVE = {
  "Move to another shelf":
    "Changes the product's category, on this list and all later ones.",
}

export const SHOPPING_HELP = {
  StockCheck: {
    title: "Stock Check",
    summary:
      "Say what is at home, and it comes off the list. Every change is saved at once. Lines that are covered or deleted stay here, dimmed.",
    controls: {
      "Have all":
        "You have enough, so the line leaves the list. Tap again to take that back.",
      "At home": "Type how much you have, in the unit shown.",
      "Less, More":
        "The − and + change what is at home by a step that suits the unit.",
      "Still have these":
        "Marks as at home everything that you had enough of last time.",
      Options:
        "The ⋮ shows which recipes need how much, and the actions below.",
      "Change quantity":
        "Buy more or less than the plan needs. It holds until the plan's need for that line changes.",
      "Use the plan's quantity": "Drops your own quantity.",
      ...MOVE,
      "Delete line":
        "Keeps the line off the list until the plan's need for it changes.",
      "Restore line": "Puts a deleted line back.",
      "Confirm and shop": "Opens the Shopping List.",
    },
  },
  List: {
    title: "Shopping List",
    summary:
      "What is left to buy, in your store's shelf order. The screen stays on while it shows. 2⅔ · buy 3 means that the recipes need 2⅔.",
    controls: {
      "A line":
        "Tap to tick it, and again to untick. Hold it to mark it unavailable.",
      Options:
        "The ⋮ shows which recipes need how much, and the line's actions.",
      "Change amount":
        "Sets how much to buy or, on a ticked line, how much you bought.",
      ...MOVE,
      "Mark unavailable": "The store is out of it. You are offered a reminder.",
      "Set a reminder": "Sets or changes the reminder of an unavailable line.",
      "Mark available": "Reopens an unavailable line and cancels its reminder.",
      "Remove from list":
        "Keeps the line off the list. Stock Check can restore it.",
      Store:
        "Chooses the store whose shelf order this trip follows. With no store, shelves are in alphabetical order.",
      "Reorder shelves": "Opens the chosen store's shelf order.",
      "New store": "Adds a store and opens its shelf order.",
      Print: "Prints what is still to buy, with boxes to tick.",
      Share:
        "Sends what is still to buy as text, or as a file that this app opens on another phone.",
      "Stock Check": "The fridge in the title bar. Reopens Stock Check.",
      ...TYPING_GOODS,
      "Update list":
        "Appears when the plan or one of its recipes has changed. Brings the list up to date and keeps your ticks.",
      "Clear ticked": "Hides ticked lines. They still count as bought.",
      "Show ticked": "Brings cleared lines back.",
      "Finish shopping":
        "Ends the trip and opens a new plan. Select what to carry over from the lines still to buy.",
      "Select none, Select all": "Change every line at once when you finish.",
      "Go to the plan": "Opens the Plan, where a list is built.",
    },
  },
  More: {
    title: "More, and getting around",
    summary: "Stores, tables and settings. All your data stays on this phone.",
    controls: {
      "Stores & Shelves": "Your stores and the order of their shelves.",
      Products: "Every product and its category.",
      Categories: "The shelves that lists are grouped by.",
      Units: "Units and how they convert.",
      Synonyms: "Other words for products and units.",
      "Site Settings": "The sites whose recipes are read automatically.",
      "Text Settings": "The font, size and colour of instructions.",
      "All help topics": "Lists and searches this help.",
      "Plan, List, Cookbooks, Browser, More":
        "The tabs at the foot of the screen.",
      Help: "The ? on every screen explains that screen.",
      Back: "Returns to the screen before.",
      "Save, Cancel, Close":
        "Save keeps what you entered in a sheet. Cancel and Close leave it without a change; if you typed something, Close asks first.",
      Undo: "Appears for a few seconds after a removal, and reverses it.",
      "Try again": "Repeats what failed.",
    },
  },
} satisfies Record<string, HelpTopic>
