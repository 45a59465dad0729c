import { useImperativeHandle, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { SIZES, THEMES } from "@/constants/theme"
import type { PageViewProps } from "@/types/browser"
import { useCapture } from "../useCapture"

// A page of the app's own origin could lift its sandbox.
const sandboxFor = (url: string) =>
  `allow-scripts allow-forms${new URL(url).origin === location.origin ? "" : " allow-same-origin"}`

/**
 * A browser tells nothing of a framed page but that it loaded. So the history
 * here is of the addresses entered, and no script is run.
 */
export function PageView({ ref, page, onChange }: PageViewProps) {
  const [trail, setTrail] = useState({ urls: [page.url], at: 0, mounts: 0 })
  const loads = useRef(0)
  const { urls, at } = trail
  // Whoever has copied from the page has found a way to see it.
  const needsHint = useCapture((capture) => !capture)

  function show(to: number, among = urls) {
    loads.current = 0
    setTrail({ urls: among, at: to, mounts: trail.mounts + 1 })
    onChange({
      url: among[to],
      progress: 0,
      unseenMoves: 0,
      canGoBack: to > 0,
      canGoForward: to < among.length - 1,
    })
  }

  useImperativeHandle(ref, () => ({
    open: (url) =>
      url === page.url
        ? show(at)
        : show(at + 1, [...urls.slice(0, at + 1), url]),
    reload: () => show(at),
    goBack: () => show(page.unseenMoves ? at : at - 1),
    goForward: () => show(at + 1),
  }))

  function onLoad() {
    const unseenMoves = loads.current++
    onChange({ progress: 1, unseenMoves, canGoBack: at + unseenMoves > 0 })
  }

  return (
    <>
      <iframe
        key={trail.mounts}
        title="Web page"
        src={page.url}
        sandbox={sandboxFor(page.url)}
        referrerPolicy="no-referrer"
        onLoad={onLoad}
        style={FRAME}
      />
      {needsHint && (
        <View style={styles.strip}>
          <AppText
            size="caption"
            tone={page.unseenMoves ? "attention" : "muted"}
            style={styles.hint}
          >
            {page.unseenMoves
              ? "The source stays the address above."
              : "Page not showing?"}
          </AppText>
          <Button
            kind="plain"
            label="Open in a new tab"
            onPress={() =>
              window.open(page.url, "_blank", "noopener,noreferrer")
            }
          />
        </View>
      )}
    </>
  )
}

// Pages expect white behind them, in dark mode too.
const FRAME = {
  flex: 1,
  minHeight: 0,
  border: 0,
  background: THEMES.light.sheet,
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
  },
  hint: { flexGrow: 1, flexBasis: 120 },
})
