import type { HelpTopic } from "@/types/help"

const SAVE = "Keeps your changes. Anything wrong is shown beside its field."
const FACTOR = "Factor: how many in one"

export const CATALOG_HELP = {
  Stores: {
    title: "Stores & Shelves",
    summary:
      "Each store has its own order of shelves, and the list follows the store you are in. With no store, the shelves follow a usual walk from Produce to Household.",
    controls: {
      "New store": "Asks for a name, then opens the store's shelves.",
      "A store": "Opens its shelves, so that you can order them.",
      "Star, or Make preferred":
        "Makes this the store that each new plan starts on. To shop elsewhere just once, use the store button on the list.",
      "Options (⋮)": "Opens the store's menu.",
      "Order the shelves": "Opens the store's shelves.",
      Rename: "Changes the store's name.",
      "Name, Save":
        "Type the store's name, then save it. No two can be the same.",
      Delete:
        "Removes the store and its shelf order, after asking. If it was preferred, another store takes over.",
    },
  },
  Shelves: {
    title: "Shelves",
    summary:
      "Every category is a shelf. Put them in the order you walk past them. Each move is saved at once, and the list follows. A category that you add later goes last.",
    controls: {
      "Handle (=)": "Hold it and drag the shelf to its place.",
      "Move up (↑)": "Moves the shelf one place earlier.",
      "Move down (↓)": "Moves the shelf one place later.",
      "Use for this list":
        "Sorts the current list by this store. It shows only while the list follows another store.",
    },
  },
  Products: {
    title: "Products",
    summary:
      "Everything that your recipes and lists ask for, each with its category underneath.",
    controls: {
      "Search products": "Finds products by their name or their category.",
      "New product (+)": "Adds a product, starting from what you searched for.",
      "A product": "Opens it for editing.",
      Name: "Changes everywhere the product is used. It can't be the name of another product or of a synonym.",
      Category: "The shelf that it is listed under.",
      "Default unit":
        "The unit that the list adds it up in, for amounts that convert to it. With none, the list uses the unit that suits the week's amounts.",
      Staple:
        "You always have it, so recipes don't put it on the list. Stock Check is where you say that it is running low.",
      Equivalents:
        "What a piece, a cup or a pack of the product weighs. Your own always count, and typical ones while Combine is on.",
      "Add an equivalent":
        "Lets two kinds of amount share a line, such as 1 bunch = 200 g.",
      "One, Is about, Of the unit":
        "The three parts of an equivalent. No unit means a piece. Delete goes back to the typical figure.",
      Save: SAVE,
      Delete:
        "Removes the product and its synonyms. If a recipe, the plan, the list or a reminder uses it, you choose a replacement first.",
      Replacement: "The product that takes the deleted one's place.",
      "Replace and delete":
        "Moves the ingredients, goods, lines, reminders and synonyms to the replacement. Ticks and stock are kept.",
    },
  },
  Categories: {
    title: "Categories",
    summary:
      "The headings of your list. Their order is set for each store, under Stores & Shelves.",
    controls: {
      "Search categories": "Finds categories by name.",
      "New category (+)": "Adds a category. It goes last in every store.",
      "A category": "Opens it for editing.",
      Name: "The heading that the list shows. No two can be the same.",
      Save: SAVE,
      Delete:
        "Removes an empty category, also from every store. To empty one, search for its name in Products and give those products another category.",
    },
  },
  Units: {
    title: "Units",
    summary:
      "Amounts in units that convert to each other are added up on one line of the list. Any others get a line each.",
    controls: {
      "Search units": "Finds units by name.",
      "New unit (+)": "Adds a unit.",
      "A unit": "Opens it for editing.",
      Name: "Shown after amounts. It can't be the name of another unit or of a synonym.",
      "Converts to":
        "The unit that this one is measured in, such as g for kg. Choose No unit for one that stands alone, such as a bunch. A unit in use can't become another kind of measure.",
      [FACTOR]: "The size of this unit in the other: 1000 for kg in g.",
      "Keep their worth, Keep their number":
        "Asked when the factor of a unit in use changes. The first converts saved amounts, so that you buy the same. Change the factor saves it.",
      Save: SAVE,
      "Turn into a synonym of…":
        "Retires the unit. Its name becomes a synonym of another unit, so that 1.5 l is shown and imported as 1500 ml.",
      "Synonym of":
        "The unit that takes over. If yours already converts to something, only related units are offered.",
      Convert:
        "Converts every saved amount. What you need to buy stays the same.",
      Delete:
        "Removes the unit and its synonyms. A unit in use can't be deleted, and the message says where it is used.",
    },
  },
  Synonyms: {
    title: "Synonyms",
    summary:
      "Other words for your products and units. Imports and typed goods replace a synonym with the original.",
    controls: {
      "Products, Units": "Chooses which synonyms are listed.",
      "Search synonyms":
        "Finds synonyms by their own text or by what they stand for.",
      "New synonym (+)": "Adds a synonym of the kind that is listed.",
      "A synonym": "Opens it for editing.",
      Synonym:
        "The word as recipes write it; capitals don't matter. It can't be the name of a product or a unit.",
      Product: "The product that it stands for.",
      Unit: "The unit that it stands for.",
      [FACTOR]:
        "Amounts are multiplied by it. With a factor of 500 and the unit g, 2 Pfund become 1000 g.",
      Save: SAVE,
      Delete: "Removes the synonym. Saved recipes stay as they are.",
    },
  },
} satisfies Record<string, HelpTopic>
