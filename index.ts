import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { launch } from "@/api/launch"
import { PlannerApp } from "@/app/PlannerApp"

// The database opens while React starts.
void launch()
void preventAutoHideAsync()
registerRootComponent(PlannerApp)
