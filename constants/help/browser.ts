import type { HelpTopic } from "@/types/help"

export const BROWSER_HELP = {
  Browser: {
    title: "Recipe Browser",
    summary:
      "Imports a recipe from any web page. Select all and copy, tap “Use as ingredients”, then review and save. You can also copy the ingredients and the instructions one after the other. On a phone, supported sites are read for you. Text copied in another app works too, with no page open and no connection.",
    controls: {
      "Web address":
        "Type or paste an address, then press Go. It doesn't search for words.",
      "Go back":
        "Returns to the page before, and from the first page to the start page. Android's back key does the same.",
      "Go forward": "Returns to the page that you went back from.",
      "Start page": "Closes the page and shows the supported sites.",
      Reload: "Loads the page again, and keeps what you captured.",
      Retry: "Tries again to load a page that failed.",
      "Supported sites": "Tap a site on the start page to open it.",
      "Site Settings":
        "Adds and removes sites, and switches automatic reading on or off for each.",
      "Open in a new tab":
        "In a web browser only, for a site that refuses to show inside the app. It is offered until you capture something. Copy there, then come back and tap. Links followed inside a page can't be seen there, so enter the recipe's own address to keep it as the source.",
      "Use as ingredients":
        "Finds the ingredients in what you copied, and shows how many. If the copy has the recipe's name, servings or method, it takes those too, but never in place of instructions that you captured yourself. The app reads the clipboard only when you tap.",
      "Use as instructions":
        "Takes the text that you copied as the instructions, and shows how many steps it found. Of a whole page it takes only the method.",
      Append:
        "Adds newly copied text to what you captured, as for a recipe with two lists.",
      Replace: "Uses newly copied text in place of what you captured.",
      "Use this text":
        "Takes what you pasted or typed. The field appears when the clipboard is empty, can't be read, or holds a web address or the text that you just used.",
      "Clear capture":
        "Drops what you captured. Going to another page does the same.",
      Undo: "Brings back a cleared capture, with the address that it came from.",
      Preview:
        "On a supported site, tap the recipe's name to see all that was read.",
      "Copy from the page instead":
        "Puts the preview away and shows the clipboard buttons.",
      "Review import":
        "Opens the recipe to check and save it. It needs ingredients first.",
    },
  },
  Sites: {
    title: "Site Settings",
    summary:
      "The sites whose recipes the phone's browser reads automatically. Every other site works by copying.",
    controls: {
      "Site switch":
        "On, a recipe on that site shows a preview to review. Off, only the clipboard buttons appear.",
      "Add a site":
        "Enter the site's name, or the address of any page on it, under “Site address”. Most recipe sites can be read. Where one can't, the clipboard buttons appear.",
      Remove:
        "The bin takes a site off the list, and Undo brings it back. Its recipes stay.",
    },
  },
} satisfies Record<string, HelpTopic>
