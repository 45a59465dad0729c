import type { HelpTopic } from "@/types/help"

const RECIPE_FORM = {
  "Recipe name": "What the recipe is listed and found as.",
  Servings:
    "How many the amounts are for, from 1 to 50. The plan scales from this number.",
  Cookbook:
    "Where the recipe is filed. New cookbook names one that is made when you save.",
  "Add ingredients":
    "Type a line such as “200 g spaghetti” and tap Add or press Enter. A pasted list becomes rows at once.",
  "An ingredient":
    "Tap a row to change its Quantity, Unit, Product or Note, then tap Done. Leave the quantity empty for “some”.",
  Remove: "The cross takes a row out. Undo brings it back.",
  "Rows that need a look":
    "A tinted row asks a question. The blue answer is what Save takes if you leave it alone.",
  "Use …, Choose a known product":
    "Makes the row a product that you have. Rows with the same text follow.",
  "New in …, No, it is new, Put in …": "Keeps the text as a new product.",
  "Choose a shelf, Shelf of the new product":
    "Sets where a new product goes on the list. Without one it goes in Other.",
  Rename: "Opens a row whose product has a name that a unit word already has.",
  "Save … as a synonym":
    "The same text then becomes this product by itself from now on.",
  "It is a unit, Not a unit":
    "Says whether the word after the number is a unit. For any other word, open the row and tap “Mark … as a unit”.",
  "Unit word":
    "“So much of a unit” converts it: for a glug of 15 ml, enter 15 under “One of it is” and choose ml. “A unit of its own” is counted, like a can. Either is remembered.",
  "Two amounts":
    "1,200 can mean twelve hundred or 1.2. Tap the one that is meant.",
  "Skipped lines":
    "Headings and other text that was not read as an ingredient. Tap a line to restore it.",
  "Discard, Keep editing": "What Back asks when you have unsaved changes.",
}

export const RECIPE_FORM_HELP = {
  RecipeEdit: {
    title: "Editing a recipe",
    summary:
      "Ingredients, instructions and source are one form. Nothing changes until you save.",
    controls: {
      ...RECIPE_FORM,
      Instructions:
        "The method, with its font, size, colour and images. The topic “Instructions and source” explains the toolbar.",
      Source: "Where it came from: the web, a book, a magazine or a photo.",
      Save: "Saves the recipe and its new products, with any line still in the add field.",
    },
  },
  ImportReview: {
    title: "Import review",
    summary:
      "Check what was read from the page, each row beside the line that it came from. Rows that need a look are at the top, and Save accepts all that is shown.",
    controls: {
      ...RECIPE_FORM,
      Instructions:
        "The captured method, to trim or correct. Format it later with Edit.",
      Save: "Files the recipe with the page's address, and its new products, synonyms and units. Going back saves none of it.",
    },
  },
} satisfies Record<string, HelpTopic>
