import type { HelpTopic } from "@/types/help"
import { searchKey } from "@/utils/text/names"

/** The topics that hold every typed word, titles first, each with the line that matched. */
export function searchHelp(topics: Record<string, HelpTopic>, typed: string) {
  const words = searchKey(typed).split(" ")
  function matches(text: string) {
    const key = searchKey(text)
    return words.every((word) => key.includes(word))
  }
  const found = Object.entries(topics).flatMap(
    ([id, { title, summary, controls }]) => {
      const lines = [
        summary,
        ...Object.entries(controls).map(([name, text]) => `${name}: ${text}`),
      ]
      const line = lines.find((text) => matches(`${title} ${text}`))
      return line === undefined ? [] : { id, title, line }
    }
  )
  return [
    ...found.filter(({ title }) => matches(title)),
    ...found.filter(({ title }) => !matches(title)),
  ]
}
