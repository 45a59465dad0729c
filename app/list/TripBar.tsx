import { memo } from "react"
import { StyleSheet, View } from "react-native"
import { setCleared } from "@/api/trip/line-service"
import { getTrip } from "@/api/trip/trip-state"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { ProgressBar } from "@/components/ProgressBar"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { report, reportWithUndo } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { describeProgress, progressOf } from "@/utils/list/progress"
import { countOf } from "@/utils/text/names"
import { openFinishSheet } from "./finish-sheet"

const tickedIds = (isCleared: boolean) =>
  [...getTrip().lines.values()]
    .filter((line) => line.status === "ticked" && line.isCleared === isCleared)
    .map((line) => line.id)

async function clearTicked() {
  const ids = tickedIds(false)
  await reportWithUndo(
    setCleared(ids, true),
    `Cleared ${countOf(ids.length, "line")}`,
    () => setCleared(ids, false)
  )
}

const showTicked = () => report(setCleared(tickedIds(true), false))

/** Progress, and the ways to tidy and end the trip. */
export const TripBar = memo(function TripBar() {
  const progress = useTrip((trip) => progressOf(trip.lines.values()))
  const { ticked, cleared, open, total } = progress
  return (
    <View style={{ backgroundColor: useTheme().sheet }}>
      <ProgressBar
        label="Shopping progress"
        share={total ? ticked / total : 0}
      />
      <View style={styles.bar}>
        <AppText role="status" bold style={styles.status}>
          {describeProgress(progress)}
        </AppText>
        {cleared > 0 && cleared === ticked ? (
          <Button kind="plain" label="Show ticked" onPress={showTicked} />
        ) : (
          <Button
            kind="plain"
            label="Clear ticked"
            disabled={ticked === 0}
            shields
            onPress={clearTicked}
          />
        )}
        <Button
          kind={open === 0 ? "primary" : "plain"}
          label="Finish"
          aria-label="Finish shopping"
          onPress={() => openFinishSheet()}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: 4,
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
  },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
})
