import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import type { CapturePart, OpenPage } from "@/types/browser"
import type { CapturedRecipe } from "@/types/review"
import { describeClip, isEmptyClip } from "@/utils/browser/capture"
import { countOf } from "@/utils/text/names"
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
  const servings = capture?.servings && countOf(capture.servings, "serving")
  const summary = [capture?.name, servings].filter(Boolean).join(" · ")
  return (
    <View style={styles.bar}>
      {isFallback && !capture && (
        <AppText role="alert" size="caption" tone="attention">
          {"Couldn't read this page automatically"}
        </AppText>
      )}
      {!!summary && (
        <AppText size="caption" bold numberOfLines={1} ellipsizeMode="middle">
          {summary}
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
            disabled={capture.rows.length === 0}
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
  const taken = useCapture(
    (paste) =>
      paste && !isEmptyClip({ part, paste }) && describeClip({ part, paste })
  )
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
