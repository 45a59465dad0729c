import type { HelpTopic } from "@/types/help"

export const INSTRUCTIONS_HELP = {
  Instructions: {
    title: "Instructions and source",
    summary:
      "While you edit a recipe, you can format its steps, add photos and note where it came from.",
    controls: {
      Instructions:
        "Type the steps here. Pasted text arrives without formatting.",
      Font: "Sets the font of the selected text, or of what you type next.",
      "Text size":
        "Sets the size of the selected text, or of what you type next.",
      "Text colour":
        "Colours the selected text, or what you type next. Dark mode shows a lighter shade.",
      "Insert image":
        "Puts a photo at the cursor. Delete it as you would a letter.",
      "Enlarge photo":
        "Tap a photo in a recipe to see it larger, then drag it to read the rest.",
      "Less zoom, More zoom": "The − and + under an enlarged photo.",
      "Choose a photo": "Uses a smaller copy of a photo from your library.",
      "Take a photo":
        "Opens the camera. The first time, the phone asks for permission.",
      Settings:
        "If the camera isn't allowed, opens the phone's settings to allow it.",
      Source:
        "None, Web, Book, Magazine or Photo. Saving keeps only the chosen kind's fields.",
      "Web address":
        "The recipe's page. Tap it in the saved recipe to open it.",
      "Site or author": "Who published a web recipe.",
      "Book title and page": "Where to find the recipe in a book.",
      "Magazine and issue": "Where to find the recipe in a magazine.",
      "Photo caption": "A few words about the source photo.",
      "Remove photo": "Takes the source photo off the recipe.",
    },
  },
  TextSettings: {
    title: "Text Settings",
    summary:
      "How instructions look in every recipe, except where you formatted them yourself.",
    controls: {
      Font: "The default font.",
      "Text size": "The default size.",
      "Text colour": "The default colour. Dark mode shows a lighter shade.",
      Preview: "A sample in the look that you chose.",
    },
  },
  Help: {
    title: "Using Help",
    summary: "Each topic explains the controls of one screen or job.",
    controls: {
      "Help (?)": "At the top of each screen. Opens that screen's topic.",
      "Search help":
        "Type a few words or a question. The best answers come first.",
      "A topic or an answer": "Tap it to read the whole topic.",
      "All topics": "Shows the list of topics.",
      Back: "Returns to where you were.",
    },
  },
} satisfies Record<string, HelpTopic>
