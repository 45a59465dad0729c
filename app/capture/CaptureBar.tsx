import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { IconButton } from "@/components/IconButton"
import { Tappable, type TappableProps } from "@/components/Tappable"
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

const PARTS: CapturePart[] = ["ingredients", "instructions"]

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
      <View style={styles.row}>
        {PARTS.map((part) => {
          const clip = capture && { part, paste: capture }
          return (
            <BarButton
              key={part}
              label={`Use as ${part}`}
              holds={clip && !isEmptyClip(clip) ? describeClip(clip) : ""}
              shields
              onPress={() => takeCopied(part, page)}
            />
          )
        })}
      </View>
      {capture && (
        <View style={styles.row}>
          <BarButton
            isMain
            label="Review import"
            holds={summary}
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

type ButtonProps = TappableProps & {
  label: string
  holds: string
  isMain?: boolean
}

/** What it holds is inside the button, to leave the page all the height there is. */
function BarButton({ label, holds, isMain, ...rest }: ButtonProps) {
  const { accent } = useTheme()
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={holds ? `Has ${holds}` : undefined}
      fill={isMain ? accent : undefined}
      style={[styles.button, { borderColor: accent }]}
      {...rest}
    >
      <AppText
        size={isMain ? "body" : "caption"}
        tone={isMain ? "onAccent" : "accent"}
        bold
        style={styles.centred}
      >
        {label}
      </AppText>
      <View aria-live="polite">
        {!!holds && (
          <AppText
            size="caption"
            tone={isMain ? "onAccent" : "text"}
            numberOfLines={1}
            style={styles.centred}
          >
            {holds}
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
