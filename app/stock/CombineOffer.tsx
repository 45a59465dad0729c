import { useState } from "react"
import { findCombineExample, setCombining } from "@/api/trip/combine-service"
import { report } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import { Offer } from "./Offer"

export function CombineOffer() {
  const [example] = useState(findCombineExample)
  const isAnswered = useTrip(({ plan }) => plan.isCombining !== null)
  if (isAnswered || !example) return null
  return (
    <Offer
      title="Combine into amounts you can buy?"
      text={`${example}. This uses typical weights, and marks estimates with “about”. You can change it in More.`}
      yes="Combine"
      no="Keep exact"
      onAnswer={(isYes) => report(setCombining(isYes))}
    />
  )
}
