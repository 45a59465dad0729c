import type { ReactNode } from "react"
import { StyleSheet } from "react-native"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Stack } from "./Stack"

type Props = {
  icon: IconName
  title: string
  text?: string
  children?: ReactNode
}

/** For a screen that is empty or failed: what happened, and buttons for what to do next. */
export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <Stack style={styles.frame}>
      <Icon name={icon} size={44} />
      <AppText size="title" bold style={styles.centred}>
        {title}
      </AppText>
      {!!text && (
        <AppText tone="muted" style={styles.centred}>
          {text}
        </AppText>
      )}
      {children && <Stack style={styles.buttons}>{children}</Stack>}
    </Stack>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 28,
  },
  centred: { textAlign: "center" },
  buttons: { width: "100%", maxWidth: 300, marginTop: 6 },
})
