// The library calls these as plain functions and draws them to a picture, so
// they can have no hooks, no fragments and no StyleSheet.
import {
  FlexWidget,
  TextWidget,
  type HexColor,
} from "react-native-android-widget"
import { LIST_LINK } from "@/api/device/widget"
import { SIZES, type Theme } from "@/constants/theme"
import { WIDGET_LINES, type Snapshot } from "@/utils/widget/snapshot"

type Props = {
  snapshot: Snapshot
  /** Shown in place of the title. */
  problem?: string
  theme: Theme
  /** Of the whole widget. */
  height: number
}

const HEADER = SIZES.target
const ROW = { least: 32, most: 48 }

export function ListWidgetView({ snapshot, problem, theme, height }: Props) {
  const room = height - HEADER
  const rowHeight = Math.min(
    Math.max(Math.floor(room / WIDGET_LINES), ROW.least),
    ROW.most
  )
  const styles = stylesFor(theme as Record<keyof Theme, HexColor>, rowHeight)
  // A row that is cut off would still take taps.
  const lines = snapshot.lines.slice(0, Math.max(room / rowHeight, 0))
  return (
    <FlexWidget
      style={styles.widget}
      clickAction="OPEN_URI"
      clickActionData={{ uri: LIST_LINK }}
      accessibilityLabel={`Open the shopping list. ${problem ?? snapshot.progress}`}
    >
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.grow}>
          <TextWidget
            text={problem ?? "Shopping List"}
            maxLines={1}
            truncate="END"
            style={problem ? styles.problem : styles.title}
          />
        </FlexWidget>
        {lines.length > 0 && (
          <TextWidget text={snapshot.progress} style={styles.progress} />
        )}
      </FlexWidget>
      {lines.length === 0 && (
        <TextWidget text={snapshot.progress} style={styles.empty} />
      )}
      {lines.map(({ id, name, amount }, row) => (
        <FlexWidget
          key={id}
          style={styles.row}
          clickAction="TICK"
          clickActionData={{ id, row }}
          accessibilityLabel={`Tick ${name} ${amount}`.trim()}
        >
          <FlexWidget style={styles.circle} />
          <FlexWidget style={styles.grow}>
            <TextWidget
              text={name}
              maxLines={1}
              truncate="END"
              style={styles.name}
            />
          </FlexWidget>
          <TextWidget text={amount} maxLines={1} style={styles.amount} />
        </FlexWidget>
      ))}
    </FlexWidget>
  )
}

const BAR = {
  width: "match_parent",
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: 14,
} as const

const stylesFor = (theme: Record<keyof Theme, HexColor>, rowHeight: number) =>
  ({
    widget: {
      width: "match_parent",
      height: "match_parent",
      borderRadius: SIZES.sheetRadius,
      overflow: "hidden",
      backgroundColor: theme.sheet,
    },
    header: { ...BAR, height: HEADER, backgroundColor: theme.band },
    // With no width of its own, a long name cannot push the amount out.
    grow: { flex: 1, width: 0 },
    title: { fontSize: 16, fontWeight: "bold", color: theme.text },
    problem: { fontSize: 14, fontWeight: "bold", color: theme.danger },
    progress: { fontSize: 14, marginLeft: 8, color: theme.muted },
    empty: { fontSize: 16, padding: 14, color: theme.muted },
    row: { ...BAR, height: rowHeight },
    circle: {
      width: 20,
      height: 20,
      marginRight: 10,
      borderRadius: 10,
      borderWidth: 2,
      borderColor: theme.accent,
    },
    name: { fontSize: 16, color: theme.text },
    amount: {
      fontSize: 14,
      fontWeight: "bold",
      marginLeft: 8,
      color: theme.text,
    },
  }) as const
