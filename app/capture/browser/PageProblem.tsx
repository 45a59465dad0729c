import { ScrollView, StyleSheet } from "react-native"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { useTheme } from "@/hooks/useTheme"

type Props = {
  isOffline: boolean
  failure?: string | null
  onRetry?: () => void
}

/** Covers the place of a page that cannot be shown. */
export function PageProblem({ isOffline, failure, onRetry }: Props) {
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().page }]}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={isOffline ? "wifi-off" : "error-outline"}
        title={isOffline ? "No connection" : "Couldn't open this page"}
        text={
          isOffline
            ? "Your plan, list and cookbooks work without one, and so does text that you have copied."
            : (failure ?? undefined)
        }
      >
        {onRetry && <Button label="Retry" onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
