import { AppText } from "../AppText"

export function ErrorText({ message }: { message: string | null | undefined }) {
  if (!message) return null
  return (
    <AppText role="alert" size="caption" tone="danger">
      {message}
    </AppText>
  )
}
