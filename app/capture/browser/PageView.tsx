import { useEffect, useImperativeHandle, useRef, useState } from "react"
import { Platform } from "react-native"
import { WebView, type WebViewNavigation } from "react-native-webview"
import type { ShouldStartLoadRequest } from "react-native-webview/lib/WebViewTypes"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import type { PageViewProps } from "@/types/browser"
import { isWebAddress, pageKey, secured } from "@/utils/browser/address"

const NOT_LOADED = "Check the address and your connection."
const NOT_SECURE = "This site has no secure (https) version."
const CRASHED = "The page stopped working."

// These come with a page to act on, such as a sign-in or "Are you human?".
const GATE_STATUSES = [401, 403, 503]

// By now a page's text has usually arrived, though its adverts have not.
const MOSTLY_LOADED = 0.6

const nothing = () => <></>

/** The phone's web view. It opens `page.url` when it mounts, and https only. */
export function PageView({
  ref,
  page,
  onChange,
  script,
  onMessage,
}: PageViewProps) {
  const webView = useRef<WebView>(null)
  const [source, setSource] = useState<{ uri: string; method?: "GET" }>({
    uri: secured(page.url),
  })
  const [mounts, setMounts] = useState(0)
  const [httpError, setHttpError] = useState<{ key: string; status: number }>()
  const lastUpgrade = useRef("")
  const isDead = useRef(false)
  // After a failed load iOS still holds the page before it.
  const isOnEarlierPage = useRef(false)

  function load(url: string) {
    const uri = secured(url)
    // An equal source loads nothing, even when links have led away from it.
    setSource(({ method }) => (method ? { uri } : { uri, method: "GET" }))
    onChange({ url: uri, progress: 0 })
    if (isDead.current) setMounts(mounts + 1)
    isDead.current = false
  }

  function reload() {
    setHttpError(undefined)
    lastUpgrade.current = ""
    const holdsPage = Platform.OS === "android" || !page.failure
    if (holdsPage && !isDead.current && page.failure !== NOT_SECURE)
      webView.current?.reload()
    else load(page.url)
  }

  useImperativeHandle(ref, () => ({
    open: (url) => (secured(url) === page.url ? reload() : load(url)),
    reload,
    goBack: () =>
      isOnEarlierPage.current
        ? webView.current?.reload()
        : webView.current?.goBack(),
    goForward: () => webView.current?.goForward(),
  }))

  // `injectedJavaScript` would miss a site that changes page without loading one.
  const stage = page.progress === 1 ? "all" : page.progress > MOSTLY_LOADED
  useEffect(() => {
    if (script) webView.current?.injectJavaScript(script)
  }, [script, page.url, stage])

  function mayLoad({ url, isTopFrame }: ShouldStartLoadRequest) {
    if (/^(?:https:\/\/|about:(?:blank|srcdoc)$)/i.test(url)) return true
    // Android leaves `isTopFrame` out, and asks about no frame's http address.
    if (!isWebAddress(url) || isTopFrame === false) return false
    // A site that sends https back to http would go round for ever.
    if (lastUpgrade.current === url)
      onChange({ failure: NOT_SECURE, progress: 1 })
    else load(url)
    lastUpgrade.current = url
    return false
  }

  function onNavigation({
    url,
    title,
    canGoBack,
    canGoForward,
    loading,
  }: WebViewNavigation) {
    if (!isWebAddress(url)) return
    isOnEarlierPage.current = false
    // The page may load well on another visit.
    setHttpError((error) => (error?.key === pageKey(url) ? error : undefined))
    onChange({
      url,
      title,
      canGoBack,
      canGoForward,
      ...(!loading && { progress: 1 }),
    })
  }

  function onCrash() {
    isDead.current = true
    onChange({ failure: CRASHED, canGoBack: false, canGoForward: false })
  }

  return (
    <>
      {httpError?.key === pageKey(page.url) && (
        <Notice text={`The site answered with error ${httpError.status}.`}>
          <Button kind="plain" label="Retry" onPress={reload} />
        </Notice>
      )}
      <WebView
        key={mounts}
        ref={webView}
        source={source}
        // The library hands whatever is not listed here to other apps, unasked.
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={mayLoad}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          if (isWebAddress(targetUrl)) load(targetUrl)
        }}
        onNavigationStateChange={onNavigation}
        onLoadProgress={({ nativeEvent: { url, title, progress } }) => {
          const isThisPage = !!url && pageKey(url) === pageKey(page.url)
          onChange({ progress, ...(isThisPage && { title }) })
        }}
        onLoad={() => (lastUpgrade.current = "")}
        onError={({ nativeEvent: { url, canGoBack } }) => {
          isOnEarlierPage.current = Platform.OS === "ios" && isWebAddress(url)
          onChange({
            failure: NOT_LOADED,
            progress: 1,
            canGoBack: canGoBack || isOnEarlierPage.current,
          })
        }}
        onHttpError={({ nativeEvent: { url, statusCode: status } }) => {
          if (!GATE_STATUSES.includes(status))
            setHttpError({ key: pageKey(url), status })
        }}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        renderLoading={nothing}
        renderError={nothing}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        mediaCapturePermissionGrantType="deny"
        thirdPartyCookiesEnabled={false}
      />
    </>
  )
}
