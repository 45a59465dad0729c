import { useImperativeHandle, useRef, useState } from "react"
import { Platform } from "react-native"
import type { WebView, WebViewProps } from "react-native-webview"
import type {
  ShouldStartLoadRequest,
  WebViewNativeEvent,
} from "react-native-webview/lib/WebViewTypes"
import type { PageViewProps } from "@/types/browser"
import { isWebAddress, pageKey, secured } from "@/utils/browser/address"

const NOT_LOADED = "Check the address and your connection."
const NOT_SECURE = "This site has no secure (https) version."
const CRASHED = "The page stopped working."

// These come with a page to act on, such as a sign-in or "Are you human?".
const GATE_STATUSES = [401, 403, 503]

// A site that sends https back to http would go round for ever.
const MAX_UPGRADES = 5

// On iOS a load stands here until its page begins to arrive.
const ASKED_FOR = 0.1

/**
 * Drives the phone's web view, and reports the page that it holds. The library
 * also announces downloads and refused redirects, on iOS as started and on
 * Android as loaded, so an address counts only once its page has arrived.
 */
export function useWebView({ ref, page, onChange }: PageViewProps) {
  const webView = useRef<WebView>(null)
  const [source, setSource] = useState<{ uri: string; method?: "GET" }>({
    uri: secured(page.url),
  })
  const [mounts, setMounts] = useState(0)
  const [httpError, setHttpError] = useState<{ key: string; status: number }>()
  const heldUrl = useRef("")
  // An error on iOS does not name the address that failed.
  const askedUrl = useRef("")
  // The earlier page, where the view still holds it behind a failure.
  const coveredUrl = useRef("")
  const upgrades = useRef(0)
  const isDead = useRef(false)
  const isIos = Platform.OS === "ios"

  // An equal source loads nothing, even when links have led away from it.
  const load = (uri: string) =>
    setSource(({ method }) => (method ? { uri } : { uri, method: "GET" }))

  function open(address: string) {
    const url = secured(address)
    coveredUrl.current = ""
    upgrades.current = 0
    setHttpError(undefined)
    onChange({ url, progress: 0 })
    if (isDead.current) {
      isDead.current = false
      heldUrl.current = ""
      setMounts(mounts + 1)
    }
    if (url === heldUrl.current) webView.current?.reload()
    else load(url)
  }

  const reload = () => open(page.url)

  useImperativeHandle(ref, () => ({
    open,
    reload,
    goBack: () =>
      coveredUrl.current ? open(coveredUrl.current) : webView.current?.goBack(),
    goForward: () => webView.current?.goForward(),
  }))

  function arrive({ url, title, canGoBack, canGoForward }: WebViewNativeEvent) {
    if (!url || url === coveredUrl.current) return
    if (url !== heldUrl.current) upgrades.current = 0
    heldUrl.current = url
    coveredUrl.current = ""
    if (!isWebAddress(url)) return
    // The page may load well on another visit.
    setHttpError((error) => (error?.key === pageKey(url) ? error : undefined))
    onChange({ url, title, canGoBack, canGoForward })
  }

  /** Also for a site that changes its address without loading. */
  function onMove(event: WebViewNativeEvent) {
    if (!event.loading) onChange({ progress: 1 })
    arrive(event)
  }

  function fail(url: string, failure: string) {
    const covers = isWebAddress(heldUrl.current) && heldUrl.current !== url
    coveredUrl.current = covers ? heldUrl.current : ""
    onChange({
      failure,
      progress: 1,
      ...(isWebAddress(url) && { url }),
      ...(covers && { canGoBack: true }),
    })
  }

  function mayLoad({ url, isTopFrame }: ShouldStartLoadRequest) {
    if (/^(?:https:\/\/|about:(?:blank|srcdoc)$)/i.test(url)) return true
    // Android leaves `isTopFrame` out, and asks about no frame's http address.
    if (!isWebAddress(url) || isTopFrame === false) return false
    if (++upgrades.current > MAX_UPGRADES) fail(secured(url), NOT_SECURE)
    else load(secured(url))
    return false
  }

  function onCrash() {
    isDead.current = true
    onChange({ failure: CRASHED, canGoBack: false, canGoForward: false })
  }

  const viewProps: WebViewProps = {
    source,
    onShouldStartLoadWithRequest: mayLoad,
    onOpenWindow({ nativeEvent: { targetUrl } }) {
      if (isWebAddress(targetUrl)) load(secured(targetUrl))
    },
    onLoadStart({ nativeEvent }) {
      if (isIos) askedUrl.current = nativeEvent.url
      else onMove(nativeEvent)
    },
    onLoadProgress({ nativeEvent }) {
      const { url, progress } = nativeEvent
      onChange({ progress })
      const hasArrived = isIos ? progress > ASKED_FOR : url === heldUrl.current
      if (hasArrived) arrive(nativeEvent)
    },
    onLoad({ nativeEvent }) {
      const { url, loading } = nativeEvent
      if (isIos ? !loading : url === heldUrl.current) onMove(nativeEvent)
    },
    onError: ({ nativeEvent: { url } }) =>
      fail(isIos ? askedUrl.current : url, NOT_LOADED),
    onHttpError({ nativeEvent: { url, statusCode: status } }) {
      if (!GATE_STATUSES.includes(status))
        setHttpError({ key: pageKey(url), status })
    },
    onRenderProcessGone: onCrash,
    onContentProcessDidTerminate: onCrash,
  }

  return {
    webView,
    mounts,
    viewProps,
    reload,
    httpStatus: httpError?.key === pageKey(page.url) ? httpError.status : null,
    /** Never in the page before, while a typed address is on its way. */
    run(script: string) {
      if (heldUrl.current === page.url)
        webView.current?.injectJavaScript(script)
    },
  }
}
