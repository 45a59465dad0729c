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
    "Tap a row to see the line that it came from and to change its Quantity, Unit, Product or Note, then tap Done. Only that row changes. Leave the quantity empty for “some”.",
  "Quantity per person":
    "For a line such as “75 g rice per person”. It is multiplied by the servings when you save.",
  "One … in …":
    "The size of a can or pack, or a second measure, as the recipe gave it. Empty it to drop it. It also goes if you choose a unit that it says nothing of.",
  Remove: "The cross takes a row out. Undo brings it back.",
  "Rows that need a look":
    "A row with a question under it. The blue answer is what Save takes if you leave it alone.",
  Unmatch:
    "A row marked “Matched” uses a product that you have under another name. Unmatch makes it a product of its own. If a synonym made the match, saving deletes the synonym.",
  "Use …, Choose a known product":
    "Makes the row a product that you have, or one that is new in this recipe.",
  "New in …, No, it is new": "Keeps the text as a new product.",
  "Shelf, Shelf of the new product":
    "Sets where a new product goes on the list. Without one it goes in Other.",
  Rename:
    "Changes a heading, or opens a row whose product has the name of a unit word.",
  "Save … as a synonym":
    "Tick it, and the same text becomes this product by itself from now on. It is not offered for text that holds an amount or a unit.",
  "Add it, Convert it, Not a unit":
    "For an unknown unit, as in “2 mugs of rice”. Add it counts in mugs, like cans. Convert it asks how much one is: for 250 ml, enter 250 under “One of it is” and choose ml. Either is remembered. Not a unit keeps the word in the name.",
  "Mark … as a unit":
    "In a row's sheet, for a unit that was taken for the start of the name. Enter it under “Unit word”.",
  "Two amounts":
    "1,200 can mean twelve hundred or 1.2, and 2/3 can mean two or three. A UK pint is a fifth more than a US pint. Tap the one that is meant.",
  "Add a heading, Add a heading above":
    "Starts a section such as “For the sauce”, at the end or above a row. A typed line that ends in a colon does too. A heading with no rows under it is not saved.",
  "A heading":
    "Tap it for Rename, Make it an ingredient, or Remove the heading, which keeps its rows.",
  "Make it a heading":
    "In the sheet of a row with no amount, for a heading that was read as an ingredient.",
  "Lines skipped":
    "Lists the text that was not read as an ingredient. Tap a line to restore it.",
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
      "Skim what was read from the page. Rows that need a look are at the top, and Save accepts all that is shown.",
    controls: {
      ...RECIPE_FORM,
      Servings: `${RECIPE_FORM.Servings} If the copy gave none, the app guesses and says so.`,
      "Source address":
        "The page that the recipe came from. Correct it, or empty it for no source.",
      Instructions:
        "The captured method, to trim or correct. Format it later with Edit.",
      Save: "Files the recipe with its source address, and its new products, synonyms and units. Going back saves none of it.",
    },
  },
} satisfies Record<string, HelpTopic>
