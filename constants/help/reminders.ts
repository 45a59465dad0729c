import type { HelpTopic } from "@/types/help"

export const REMINDERS_HELP = {} satisfies Record<string, HelpTopic>
