import type { HelpTopic } from "@/types/help"

export const EXCHANGE_HELP = {
  CookbookImport: {
    title: "Cookbook Import",
    summary:
      "Opens a cookbook, a recipe or a list from another device. Tap the file in a mail or a message, share it to this app, or tap Open a file in Cookbooks. Nothing is saved until you import, and recipes that you already have are skipped. Your own products never change: their scallions become your spring onions, and their tinned tomatoes stay apart from your fresh ones.",
    controls: {
      Import:
        "Saves the recipes with every choice as shown, so you can accept all unknown products together.",
      "Add to list":
        "A list file goes straight to your List, with Undo, and this button shows only if there is something to decide. A newer file from the same phone replaces what that phone sent before, and ticks what was bought there.",
      "Finish the old trip first":
        "Offered when the sender has begun a new trip and you are still on their last one.",
      Done: "Closes a file that has nothing to add.",
      "Keep the original":
        "For a product that you have in another category: the recipes use yours, and it stays where it is.",
      "Rename and add":
        "Adds the file's product or cookbook beside yours, under a name that you type and save.",
      "Merge into":
        "The recipes use the product named, and no new product is added. What you chose for it in an earlier import is preselected.",
      "Add as new":
        "Adds the product, with the category and the equivalents that it has in the file.",
      "Choose a known product":
        "Lists all your products, to merge into one that was not suggested.",
      "Remember as a synonym":
        "Turn it on before you choose a known product, and later imports will know this spelling.",
      "Check one by one":
        "Asks about each unknown product in turn. Close the sheet to stop; your answers so far are kept.",
      "Keep mine":
        "For a recipe that differs from your copy: leaves yours as it is.",
      "Replace with the file's":
        "Overwrites your copy of the recipe. It stays in its cookbook and on your plan.",
      "Add the recipes to my cookbook":
        "Where a cookbook of yours has the same name: puts the recipes in it, and later ones from the same cookbook too.",
      "Units that differ here":
        "Shows how amounts are converted, so that they mean what they meant on the other device.",
      "Leave, Stay":
        "Asked if you go back after making choices. Leave discards them and imports nothing.",
      "Choose another file":
        "Shown with the reason when a file can't be opened. Opens the file picker again.",
    },
  },
  Sharing: {
    title: "Printing and sharing",
    summary:
      "A printed or shared list holds what is still to buy, in shelf order, then what is unavailable. You choose mail, a message or a nearby transfer in the phone's share sheet. A file can be up to 100 MB.",
    controls: {
      "Share as text":
        "Sends a list or a recipe as words that anyone can read.",
      "Share as file":
        "Sends a list or a recipe as a file that this app opens on another device. A list's file also says what is bought, so it can go back and forth. It doesn't say which products are your staples.",
      "Export cookbook":
        "Shows while a cookbook and its images are packed into a file. Close it to cancel.",
    },
  },
} satisfies Record<string, HelpTopic>
