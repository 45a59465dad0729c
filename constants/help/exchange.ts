import type { HelpTopic } from "@/types/help"

export const EXCHANGE_HELP = {
  CookbookImport: { title: "CookbookImport", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
