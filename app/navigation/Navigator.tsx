import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { Suspense, useState, type ComponentType, type ReactNode } from "react"
import { getTrip } from "@/api/trip-state"
import { CrashGuard } from "@/components/CrashGuard"
import { Spinner } from "@/components/Spinner"
import { shieldTaps } from "@/hooks/useTapShield"
import type { StackParams, TabParams } from "@/types/navigation"
import { STACK_SCREENS, TAB_SCREENS } from "./screens"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParams>()
const Root = createNativeStackNavigator<StackParams>()

// Each screen draws its own title bar, through `Screen`.
const OPTIONS = { headerShown: false }

const entriesOf = <Name extends string>(screens: Record<Name, ComponentType>) =>
  Object.entries(screens) as [Name, ComponentType][]

const layout = ({ children }: { children: ReactNode }) => (
  <Suspense fallback={<Spinner />}>{children}</Suspense>
)

function Tabs() {
  const [isOnTrip] = useState(() => getTrip().plan.status !== "draft")
  return (
    <Tab.Navigator
      initialRouteName={isOnTrip ? "List" : "Plan"}
      screenOptions={OPTIONS}
      screenLayout={layout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {entriesOf(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}

export function Navigator() {
  return (
    <CrashGuard>
      <Root.Navigator
        screenOptions={OPTIONS}
        screenLayout={layout}
        screenListeners={{ blur: shieldTaps, beforeRemove: shieldTaps }}
      >
        <Root.Screen name="Tabs" component={Tabs} />
        {entriesOf(STACK_SCREENS).map(([name, component]) => (
          <Root.Screen key={name} name={name} component={component} />
        ))}
      </Root.Navigator>
    </CrashGuard>
  )
}
