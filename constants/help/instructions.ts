import type { HelpTopic } from "@/types/help"

export const INSTRUCTIONS_HELP = {
  TextSettings: { title: "TextSettings", summary: "", controls: {} },
  Help: { title: "Help", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
