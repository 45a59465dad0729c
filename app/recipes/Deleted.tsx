import { EmptyState } from "@/components/EmptyState"

/** For a screen whose subject was deleted while it was open. */
export function Deleted({ what }: { what: "recipe" | "cookbook" }) {
  return (
    <EmptyState
      icon="delete-outline"
      title={`This ${what} was deleted`}
      text="Go back to choose another."
    />
  )
}
