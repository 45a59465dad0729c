export type HelpTopic = {
  title: string
  summary: string
  /** Each control of the screen and its sheets, by the name that it shows. */
  controls: Record<string, string>
}
