import type { Ref } from "react"

/** The page that the browser shows. */
export type OpenPage = {
  url: string
  /** Empty while it is unknown. */
  title: string
  /** The title of the page before, which a web view goes on reporting for a while. */
  earlierTitle: string
  canGoBack: boolean
  canGoForward: boolean
  /** From 0 to 1. */
  progress: number
  /** Why it did not load. */
  failure: string | null
  /** Links followed from `url` to addresses that the web build cannot see. */
  unseenMoves: number
}

export type PageControls = {
  open: (url: string) => void
  goBack: () => void
  goForward: () => void
  reload: () => void
}

/** What the phone's web view and its web twin both take. */
export type PageViewProps = {
  ref: Ref<PageControls>
  page: OpenPage
  onChange: (news: Partial<OpenPage>) => void
  /** Run in the page as it loads. Only the phone can. */
  script: string | null
  onMessage: (data: string) => void
}

export type CapturePart = "ingredients" | "instructions"

/** A recipe as a page's own data gives it. */
export type RecognisedRecipe = {
  name: string
  servings: number | null
  ingredients: string[]
  instructions: string[]
}

/** Reads the text of a page's JSON-LD blocks. Null or a throw is a failure. */
export type PageParser = (blocks: string[]) => RecognisedRecipe | null
