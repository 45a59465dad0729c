import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useState, type ComponentType } from "react"
import { getTrip } from "@/api/trip/trip-state"
import { CrashGuard } from "@/components/CrashGuard"
import { shieldTaps } from "@/hooks/useTapShield"
import type { StackParams, TabParams } from "@/types/navigation"
import { STACK_SCREENS, TAB_SCREENS } from "./screens"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParams>()
const Root = createNativeStackNavigator<StackParams>()

// Each screen draws its own title bar, through `Screen`.
const OPTIONS = { headerShown: false }

const entriesOf = <Name extends string>(
  screens: Record<Name, () => ComponentType>
) => Object.entries(screens) as [Name, () => ComponentType][]

function Tabs() {
  const [isOnTrip] = useState(() => getTrip().plan.status !== "draft")
  return (
    <Tab.Navigator
      initialRouteName={isOnTrip ? "List" : "Plan"}
      screenOptions={OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {entriesOf(TAB_SCREENS).map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={load} />
      ))}
    </Tab.Navigator>
  )
}

// The same element each time, so that opening a screen does not redraw the tabs.
const TABS = <Tabs />

export function Navigator({ isOpen }: { isOpen: boolean }) {
  return (
    <CrashGuard>
      <Root.Navigator
        screenOptions={OPTIONS}
        screenListeners={{ blur: shieldTaps, beforeRemove: shieldTaps }}
      >
        <Root.Screen name="Tabs">{() => isOpen && TABS}</Root.Screen>
        {entriesOf(STACK_SCREENS).map(([name, load]) => (
          <Root.Screen key={name} name={name} getComponent={load} />
        ))}
      </Root.Navigator>
    </CrashGuard>
  )
}
