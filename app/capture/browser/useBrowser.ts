import { useCallback, useEffect, useRef, useState } from "react"
import type { OpenPage, PageControls } from "@/types/browser"
import { loadingPage, visitKey, withNews } from "@/utils/browser/open-page"
import { resetCapture } from "../useCapture"

/** The open page, null for the start page, and the ways to another. */
export function useBrowser() {
  const view = useRef<PageControls>(null)
  const [page, setPage] = useState<OpenPage | null>(null)
  const [leftUrl, setLeftUrl] = useState<string>()

  const onChange = useCallback(
    (news: Partial<OpenPage>) => setPage((now) => now && withNews(now, news)),
    []
  )

  const visit = visitKey(page)
  const lastVisit = useRef(visit)
  useEffect(() => {
    if (lastVisit.current !== visit) resetCapture("New page, capture cleared")
    lastVisit.current = visit
  }, [visit])

  function command(run: (controls: PageControls) => void) {
    onChange({ failure: null })
    if (view.current) run(view.current)
  }

  function open(url: string) {
    if (page) command((controls) => controls.open(url))
    else setPage(loadingPage(url))
  }

  function goHome() {
    setLeftUrl(page?.url)
    setPage(null)
  }

  function goBack() {
    if (page?.canGoBack) command((controls) => controls.goBack())
    else goHome()
  }

  function goForward() {
    if (page) command((controls) => controls.goForward())
    else if (leftUrl) open(leftUrl)
  }

  return {
    view,
    page,
    onChange,
    open,
    goHome,
    reload: () => command((controls) => controls.reload()),
    /** These two are undefined where there is nowhere to go. */
    goBack: page ? goBack : undefined,
    goForward: (page ? page.canGoForward : leftUrl) ? goForward : undefined,
  }
}
