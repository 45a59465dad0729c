import { Button } from "./Button"
import { EmptyState } from "./EmptyState"

export function Failure({
  message,
  onRetry,
}: {
  message: string
  onRetry: () => unknown
}) {
  return (
    <EmptyState
      icon="error-outline"
      title="Something went wrong"
      text={message}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  )
}
