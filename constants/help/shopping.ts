import type { HelpTopic } from "@/types/help"
import { TYPING_GOODS } from "./plan"

const PRODUCT = {
  "Keep as a staple, Not a staple":
    "Says whether you always have the product. A staple stays off your lists until it is running low.",
  "Same as…":
    "Merges the product into another, and saves its name as a synonym. Amounts, stock and ticks are added up.",
  Equivalents:
    "What a piece, a cup or a pack of the product weighs. Tap one to change it, or Add an equivalent.",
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
        "Tap a line when you have enough, and it leaves the list. Tap again to take that back.",
      "Have some": "The arrow on a line opens At home and Options.",
      "At home":
        "Type how much you have, in the unit shown or with a unit of your own, such as 0.5 kg.",
      "Less, More":
        "The − and + change what is at home by a step that suits the unit.",
      "Always at home?":
        "Likely staples, such as salt and oil. Tap any that you don't keep, and it gets a line below. All stay on the list until you answer.",
      "Keep staples, None of these":
        "Makes the selected products staples. The others are not proposed again.",
      "Staples at home":
        "Names the staples that this plan uses. An unusually large need still gets a line.",
      "Running low":
        "Unfold Staples at home and tap one to put it on the list. Buying it ends that.",
      "Combine, Keep exact":
        "Asked once. Combine joins counts, weights and volumes by typical weights, and shows them as bunches, cans and jars. More has the switch.",
      "Review, Merge, Keep apart":
        "Asked once, if several of your products are one good. Review lets you choose which to merge, singly or with Select none and Select all.",
      Options:
        "The ⋮ shows which recipes need how much, and the actions below.",
      "Change quantity":
        "Buy more or less than the plan needs. If the need grows later, the line grows by the difference.",
      "Use the plan's quantity": "Drops your own quantity.",
      ...PRODUCT,
      "Delete line":
        "Keeps the line off the list unless the plan comes to need more.",
      "Restore line": "Puts a deleted line back.",
      "Confirm and shop": "Opens the Shopping List.",
    },
  },
  List: {
    title: "Shopping List",
    summary:
      "What is left to buy, in your store's shelf order. The screen stays on while it shows. The bold amount is what to pick up, and “about” marks an estimate.",
    controls: {
      "A line":
        "Tap to tick it, and again to untick. Hold it to mark it unavailable.",
      Options:
        "The ⋮ shows which recipes need how much, and the line's actions.",
      "Change amount":
        "Sets how much to buy or, on a ticked line, how much you bought.",
      ...PRODUCT,
      "Mark unavailable": "The store is out of it. You are offered a reminder.",
      "Set a reminder": "Sets or changes the reminder of an unavailable line.",
      "Mark available": "Reopens an unavailable line and cancels its reminder.",
      "Remove from list":
        "Keeps the line off the list. Stock Check can restore it.",
      Store:
        "Chooses the store whose shelf order this trip follows. With no store, shelves follow a usual walk from Produce to Household.",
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
        "Ends the trip and opens a new plan. Select what to carry over from the lines still to buy. Carrying a line over ends its reminder.",
      "Select none, Select all": "Change every line at once when you finish.",
      "Go to the plan": "Opens the Plan, where a list is built.",
    },
  },
  More: {
    title: "More, and getting around",
    summary:
      "Stores, tables and settings. Your data is kept on this phone and in the phone's own backup.",
    controls: {
      "Stores & Shelves": "Your stores and the order of their shelves.",
      Products: "Every product and its category.",
      Categories: "The shelves that lists are grouped by.",
      Units: "Units and how they convert.",
      Synonyms: "Other words for products and units.",
      "Site Settings": "The sites whose recipes are read automatically.",
      "Text Settings": "The font, size and colour of instructions.",
      "All help topics": "Lists and searches this help.",
      "Combine amounts":
        "Joins 1 onion and 150 g of onions on one line by typical weights. Off, they stay on separate lines.",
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
