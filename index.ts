import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { launch } from "@/api/launch/launch"
import { PlannerApp } from "@/app/PlannerApp"
import { startWidget } from "@/app/widget/start-widget"

// The database opens while React starts.
void launch()
void preventAutoHideAsync()
startWidget()
registerRootComponent(PlannerApp)
