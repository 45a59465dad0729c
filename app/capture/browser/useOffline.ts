import { useEffect, useState } from "react"
import { watchOffline } from "@/api/device/connection"

export function useOffline() {
  const [isOffline, setOffline] = useState(false)
  useEffect(() => watchOffline(setOffline), [])
  return isOffline
}
