import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { useDeferredValue, useEffect, useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { CrashGuard } from "@/components/CrashGuard"
import { Failure } from "@/components/Failure"
import { IconFont } from "@/components/Icon"
import { KeyboardProvider } from "@/components/keyboard"
import { SheetHost } from "@/components/sheets/SheetHost"
import { TapShield } from "@/components/TapShield"
import { Toast } from "@/components/Toast"
import {
  ThemeContext,
  useIsDark,
  useSystemTheme,
  useTheme,
} from "@/hooks/useTheme"
import { compareText } from "@/utils/text/names"
import { IncomingFiles } from "./exchange/IncomingFiles"
import { navigationRef } from "./navigation/navigation-ref"
import { Navigator } from "./navigation/Navigator"
import { ReminderWatcher } from "./reminders/ReminderWatcher"
import { useLaunch } from "./useLaunch"

/** What the first screen needs and the database does not, done while that opens. */
function warmUp() {
  // Otherwise each icon is drawn twice. If this fails, each asks again.
  IconFont.loadFont().catch(() => undefined)
  // The first comparison loads the locale's rules.
  compareText("a", "b")
}

/** It mounts while the database opens, and shows screens once `isOpen`. */
function Shell({ isOpen }: { isOpen: boolean }) {
  const { page } = useTheme()
  const dark = useIsDark()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [dark, page]
  )
  useEffect(warmUp, [])
  const [canNavigate, setCanNavigate] = useState(false)
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setCanNavigate(true)}
    >
      <SheetHost>
        <Navigator isOpen={isOpen} />
      </SheetHost>
      <Toast />
      <TapShield />
      {isOpen && canNavigate && <ReminderWatcher />}
      {isOpen && canNavigate && <IncomingFiles />}
    </NavigationContainer>
  )
}

export function PlannerApp() {
  const { result, retry } = useLaunch()
  const theme = useSystemTheme()
  // A deferred render comes in slices, between which the database gets its turns.
  const hasShell = useDeferredValue(true, false)
  return (
    <ThemeContext value={theme}>
      <View style={[styles.app, { backgroundColor: theme.page }]}>
        <StatusBar style="auto" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <CrashGuard>
              {result?.ok === false ? (
                <Failure message={result.problem.message} onRetry={retry} />
              ) : (
                hasShell && <Shell isOpen={!!result} />
              )}
            </CrashGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({ app: { flex: 1 } })
