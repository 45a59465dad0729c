import { createNavigationContainerRef } from "@react-navigation/native"
import type { StackParams, TabParams } from "@/types/navigation"

/** For sheets, links and notifications, which are outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>()

/** Closes whatever screens are open above the tabs. */
export const goToTab = (screen: keyof TabParams) =>
  navigationRef.navigate("Tabs", { screen }, { pop: true })
