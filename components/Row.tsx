import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SIZES, type Tone } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"
import { Tappable, type TappableProps } from "./Tappable"

export type RowProps = Omit<TappableProps, "children"> & {
  title: string
  subtitle?: string
  /** Shown at the right, such as an amount or a count. */
  value?: string
  tone?: Tone
  subtitleTone?: Tone
  subtitleLines?: number
  isStruck?: boolean
  /** Decoration at either end, inside the row's own target. */
  leading?: ReactNode
  trailing?: ReactNode
  /** Controls of their own, after the row's target. */
  actions?: ReactNode
}

/** A full-width row. With `onPress` it is a control, named by its texts. */
export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    value,
    tone,
    subtitleTone = "muted",
    subtitleLines,
    isStruck,
    leading,
    trailing,
    actions,
    ...rest
  } = props
  const theme = useTheme()
  const struck = isStruck && styles.struck
  const style = [styles.main, !!actions && styles.beforeActions]
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText size="row" tone={tone} style={struck}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            size="caption"
            tone={subtitleTone}
            numberOfLines={subtitleLines}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText tone={tone} bold style={[styles.value, struck]}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  )
  return (
    <View
      style={[
        styles.row,
        { borderColor: theme.divider },
        !!actions && styles.withActions,
      ]}
    >
      {rest.onPress ? (
        <Tappable
          aria-label={[title, value, subtitle].filter(Boolean).join(", ")}
          style={style}
          {...rest}
        >
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  withActions: { paddingRight: 6 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SIZES.gap,
    minHeight: SIZES.row,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 7,
  },
  beforeActions: { paddingRight: 4 },
  texts: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
  struck: { textDecorationLine: "line-through" },
})
