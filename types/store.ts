export type Store = {
  id: string
  name: string
  isPreferred: boolean
  categoryOrder: string[]
}
