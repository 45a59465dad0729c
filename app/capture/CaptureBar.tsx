import { useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useCatalog } from "@/hooks/useCatalog"
import { useTheme } from "@/hooks/useTheme"
import type { CapturePart, OpenPage } from "@/types/browser"
import type { CapturedRecipe } from "@/types/capture"
import { describeClip, readClip, capturedText } from "@/utils/browser/capture"
import { takeCopied } from "./take-copied"
import { resetCapture, useCapture } from "./useCapture"

type Props = {
  page: OpenPage | null
  /** A parser ran on this page and failed. */
  isFallback: boolean
  onReview: (capture: CapturedRecipe) => void
}

/** The clipboard buttons, what they took, and the way on to Import Review. */
export function CaptureBar({ page, isFallback, onReview }: Props) {
  const capture = useCapture()
  return (
    <View style={styles.bar}>
      {isFallback && !capture && (
        <AppText role="alert" size="caption" tone="attention">
          {"Couldn't read this page automatically"}
        </AppText>
      )}
      <View style={styles.row}>
        <PartButton part="ingredients" page={page} />
        <PartButton part="instructions" page={page} />
      </View>
      {capture && (
        <View style={styles.row}>
          <Button
            grow
            label="Review import"
            disabled={!capture.ingredientsText}
            onPress={() => onReview(capture)}
          />
          <IconButton
            icon="delete-outline"
            label="Clear capture"
            onPress={() => resetCapture("Capture cleared")}
          />
        </View>
      )}
    </View>
  )
}

function PartButton({
  part,
  page,
}: {
  part: CapturePart
  page: OpenPage | null
}) {
  const theme = useTheme()
  const catalog = useCatalog()
  const text = useCapture((capture) => capturedText(capture, part))
  const taken = useMemo(() => {
    const clip = text ? readClip(part, text, catalog) : null
    return clip?.ok ? describeClip(clip.value) : null
  }, [part, text, catalog])
  const label = `Use as ${part}`
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={taken ? `Has ${taken}` : undefined}
      style={[styles.button, { borderColor: theme.accent }]}
      shields
      onPress={() => takeCopied(part, page)}
    >
      <AppText size="caption" tone="accent" bold style={styles.centred}>
        {label}
      </AppText>
      {/* Inside the button, to leave the page all the height there is. */}
      <View aria-live="polite">
        {taken && (
          <AppText size="caption" style={styles.centred}>
            {taken}
          </AppText>
        )}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  row: { flexDirection: "row", gap: 8 },
  button: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: SIZES.buttonRadius,
  },
  centred: { textAlign: "center" },
})
