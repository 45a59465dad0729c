import type { OpenPage } from "@/types/browser"
import { pageKey } from "./address"

export const loadingPage = (url: string): OpenPage => ({
  url,
  title: "",
  earlierTitle: "",
  canGoBack: false,
  canGoForward: false,
  progress: 0,
  failure: null,
  unseenMoves: 0,
})

/** Changes when the user is on another page: not for a fragment or a reload. */
export const visitKey = (page: OpenPage | null) =>
  page ? `${page.unseenMoves} ${pageKey(page.url)}` : ""

/** The page after a report from the view that shows it. */
export function withNews(page: OpenPage, news: Partial<OpenPage>): OpenPage {
  const hasMoved = !!news.url && pageKey(news.url) !== pageKey(page.url)
  const next = {
    ...page,
    ...(hasMoved && {
      title: "",
      earlierTitle: page.title || page.earlierTitle,
      failure: null,
    }),
    ...news,
  }
  // A title that is still reported once the page has loaded is its own.
  const isStale =
    next.title === next.earlierTitle && (hasMoved || next.progress < 1)
  return isStale ? { ...next, title: "" } : next
}
