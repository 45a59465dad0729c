// The library calls these as plain functions and draws them to a picture, so
// they can have no hooks, no fragments and no StyleSheet.
//
// Keep to one tap area outside the ListWidget. The library tells such areas
// apart by the millisecond in which it made them, so two can cancel each other.
import {
  FlexWidget,
  ListWidget,
  TextWidget,
  type HexColor,
} from "react-native-android-widget"
import { LIST_LINK } from "@/api/device/widget"
import { SIZES, type Theme } from "@/constants/theme"
import type { Snapshot } from "@/utils/widget/snapshot"

type Props = {
  snapshot: Snapshot
  /** Shown in place of the title. */
  problem?: string
  theme: Theme
  /** Of the whole widget. */
  height: number
}

const HEADER = SIZES.target
const ROW = SIZES.target

export function ListWidgetView({ snapshot, problem, theme, height }: Props) {
  const { lines } = snapshot
  // The list takes every tap over it, so it ends with its last row.
  const listHeight = Math.min(
    lines.length * ROW,
    Math.max(height - HEADER, ROW)
  )
  const styles = stylesFor(theme as Record<keyof Theme, HexColor>, listHeight)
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
      {lines.length === 0 ? (
        <TextWidget text={snapshot.progress} style={styles.empty} />
      ) : (
        <ListWidget style={styles.list}>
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
        </ListWidget>
      )}
    </FlexWidget>
  )
}

const BAR = {
  width: "match_parent",
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: 14,
} as const

const stylesFor = (theme: Record<keyof Theme, HexColor>, listHeight: number) =>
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
    list: { width: "match_parent", height: listHeight },
    row: { ...BAR, height: ROW },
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
