import type { HelpTopic } from "@/types/help"

export const BROWSER_HELP = {
  Browser: { title: "Browser", summary: "", controls: {} },
  Sites: { title: "Sites", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
