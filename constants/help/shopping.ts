import type { HelpTopic } from "@/types/help"

export const SHOPPING_HELP = {
  Plan: { title: "Plan", summary: "", controls: {} },
  ProductPicker: { title: "ProductPicker", summary: "", controls: {} },
  StockCheck: { title: "StockCheck", summary: "", controls: {} },
  List: { title: "List", summary: "", controls: {} },
  More: { title: "More", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
