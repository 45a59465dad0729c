import { StyleSheet, View } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

type Props = { title: string; icon?: IconName; count?: string }

/** A bold heading on a grey band. */
export function Band({ title, icon, count }: Props) {
  return (
    <View style={[styles.band, { backgroundColor: useTheme().band }]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={19} />
        </View>
      )}
      <AppText role="heading" aria-level={2} bold style={styles.title}>
        {title}
      </AppText>
      {!!count && (
        <AppText size="caption" tone="muted">
          {count}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: SIZES.gap,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 5,
  },
  // As wide as a row's checkbox, so that headings and names line up.
  icon: { width: 25, alignItems: "center" },
  title: { flex: 1 },
})
