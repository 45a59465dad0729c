import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Icon, type IconName } from "@/components/Icon"
import { Tappable } from "@/components/Tappable"
import { useTheme } from "@/hooks/useTheme"
import type { TabParams } from "@/types/navigation"

const ICONS: Record<keyof TabParams, IconName> = {
  Plan: "event-note",
  List: "checklist",
  Cookbooks: "menu-book",
  Browser: "public",
  More: "more-horiz",
}

/** Unlike the navigator's own bar, it grows with the system's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme()
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: theme.sheet,
          borderColor: theme.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ name }, index) => {
        const tone = index === state.index ? "accent" : "muted"
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={index === state.index}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={ICONS[name as keyof TabParams]} tone={tone} />
            <AppText
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {name}
            </AppText>
          </Tappable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flexGrow: 1, minWidth: 56, alignItems: "center", paddingVertical: 7 },
  label: { fontSize: 12, lineHeight: 16 },
})
