import { Screen } from "@/components/Screen"

export function ImportReviewScreen() {
  return <Screen title="ImportReview">{null}</Screen>
}
