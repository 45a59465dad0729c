export type Site = {
  id: string
  host: string
  parserKey: string
  autoRecognise: boolean
}
