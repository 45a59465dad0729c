import { printAsync } from "expo-print"

// iOS reports a dismissed print dialog as this error.
const CANCELLED = "ERR_PRINT_INCOMPLETE"

export async function printHtml(html: string) {
  try {
    await printAsync({ html })
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED) throw error
  }
}
