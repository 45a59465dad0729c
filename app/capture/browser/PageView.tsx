import { useEffect, useEffectEvent } from "react"
import { WebView } from "react-native-webview"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import type { PageViewProps } from "@/types/browser"
import { useWebView } from "./useWebView"

// By now a page's text has usually arrived, though its adverts have not.
const MOSTLY_LOADED = 0.6

const nothing = () => <></>

/** The phone's web view. It opens `page.url` when it mounts, and https only. */
export function PageView(props: PageViewProps) {
  const { page, script, onMessage } = props
  const { webView, mounts, viewProps, httpStatus, reload, run } =
    useWebView(props)

  // `injectedJavaScript` would miss a site that changes page without loading one.
  const stage = page.progress === 1 ? "all" : page.progress > MOSTLY_LOADED
  const inject = useEffectEvent(run)
  useEffect(() => {
    if (script) inject(script)
  }, [script, page.url, stage])

  return (
    <>
      {httpStatus && (
        <Notice text={`The site answered with error ${httpStatus}.`}>
          <Button kind="plain" label="Retry" onPress={reload} />
        </Notice>
      )}
      <WebView
        key={mounts}
        ref={webView}
        {...viewProps}
        // The library hands whatever is not listed here to other apps, unasked.
        originWhitelist={["*"]}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        renderLoading={nothing}
        renderError={nothing}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        // For iOS. On Android a patch to the library denies it.
        mediaCapturePermissionGrantType="deny"
        thirdPartyCookiesEnabled={false}
      />
    </>
  )
}
