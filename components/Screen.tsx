import { useNavigation, useRoute } from "@react-navigation/native"
import { createContext, useMemo, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import type { ScreenName } from "@/types/navigation"
import { AppText } from "./AppText"
import { IconButton } from "./IconButton"
import { KeyboardStickyView } from "./keyboard"
import { Stack } from "./Stack"

type Props = {
  title: string
  /** A control under the title. */
  subtitle?: ReactNode
  /** Buttons for the title bar, before Help. */
  actions?: ReactNode
  /** The main action, which stays at the foot. */
  footer?: ReactNode
  children: ReactNode
}

const TITLE_BAR = 56

/** What the bars take of the room above an open keyboard. */
export const BarHeights = createContext({ top: 0, footer: 0 })

/** The frame of every screen: title bar, Back, Help and the safe areas. */
export function Screen({ title, subtitle, actions, footer, children }: Props) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const topic = useRoute().name as ScreenName
  const [isTab] = useState(() => navigation.getState()?.type !== "stack")
  const bar = { backgroundColor: theme.sheet, borderColor: theme.divider }
  const [footerHeight, setFooterHeight] = useState(0)
  const heights = useMemo(
    () => ({ top: insets.top + TITLE_BAR, footer: footerHeight }),
    [insets.top, footerHeight]
  )
  const isOneWord = !title.includes(" ")
  const footerBar = (
    <Stack padded style={[bar, styles.footer]}>
      {footer}
    </Stack>
  )
  return (
    <View
      style={[
        styles.grow,
        { backgroundColor: footer ? theme.sheet : theme.page },
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[bar, styles.top, { paddingTop: insets.top }]}>
        <View style={[styles.titleBar, isTab && styles.withoutBack]}>
          {!isTab && (
            <IconButton
              icon="arrow-back"
              label="Back"
              tone="text"
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={styles.grow}>
            <AppText
              role="heading"
              aria-level={1}
              size={subtitle ? "row" : "title"}
              bold
              // One word shrinks, where it would otherwise be cut in two.
              numberOfLines={isOneWord ? 1 : 2}
              adjustsFontSizeToFit={isOneWord}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            {subtitle}
          </View>
          {actions}
          <IconButton
            icon="help-outline"
            label="Help"
            onPress={() => navigation.navigate("Help", { topic })}
          />
        </View>
      </View>
      <View style={[styles.grow, { backgroundColor: theme.page }]}>
        <BarHeights value={heights}>{children}</BarHeights>
      </View>
      {/* A tab's footer stays under the keyboard, with the tab bar. */}
      {footer && isTab && footerBar}
      {footer && !isTab && (
        <KeyboardStickyView
          // The keyboard's height includes the inset that the footer is above already.
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          {footerBar}
        </KeyboardStickyView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TITLE_BAR,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  withoutBack: { paddingLeft: SIZES.gutter },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
})
