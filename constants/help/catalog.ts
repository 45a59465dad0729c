import type { HelpTopic } from "@/types/help"

export const CATALOG_HELP = {
  Stores: { title: "Stores", summary: "", controls: {} },
  Shelves: { title: "Shelves", summary: "", controls: {} },
  Products: { title: "Products", summary: "", controls: {} },
  Categories: { title: "Categories", summary: "", controls: {} },
  Units: { title: "Units", summary: "", controls: {} },
  Synonyms: { title: "Synonyms", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
