import { useIsFocused, useNavigation } from "@react-navigation/native"
import { Platform, StyleSheet, View } from "react-native"
import { getCatalog } from "@/api/catalog/catalog-state"
import { IconButton } from "@/components/IconButton"
import { KeyboardAvoidingView } from "@/components/keyboard"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { ProgressBar } from "@/components/ProgressBar"
import { Screen } from "@/components/Screen"
import { useBackKey } from "@/hooks/useBackKey"
import { useSheets } from "@/hooks/useSheets"
import { report } from "@/hooks/useToast"
import type { OpenPage, RecognisedRecipe } from "@/types/browser"
import type { CapturedRecipe } from "@/types/review"
import { captureRecognised, nameOfRecognised } from "@/utils/browser/capture"
import { AddressBar } from "./browser/AddressBar"
import { PageProblem } from "./browser/PageProblem"
import { PageView } from "./browser/PageView"
import { RecipePreview } from "./browser/RecipePreview"
import { StartPage } from "./browser/StartPage"
import { useBrowser } from "./browser/useBrowser"
import { useOffline } from "./browser/useOffline"
import { useRecognition } from "./browser/useRecognition"
import { CaptureBar } from "./CaptureBar"
import { useCapture } from "./useCapture"
import { useSites } from "./useSites"

const OFFLINE = "This address can't be opened until you are back online."

/** Apart from the screen, which need not be drawn again when another covers it. */
function BackKey({ onPress }: { onPress: (() => void) | undefined }) {
  const hasSheet = useSheets((sheets) => sheets.length > 0)
  const isOwned = useIsFocused() && !hasSheet && Platform.OS !== "web"
  useBackKey(isOwned ? onPress : undefined)
  return null
}

export function BrowserScreen() {
  const navigation = useNavigation()
  const { view, page, ...browser } = useBrowser()
  const isOffline = useOffline()
  const sites = useSites()
  const { recipe, ...recognition } = useRecognition(
    page?.url ?? "",
    sites.result?.ok ? sites.result.value : []
  )
  const hasCopied = useCapture((capture) => !!capture && !!recipe)

  const review = (capture: CapturedRecipe) =>
    navigation.navigate("ImportReview", { capture })

  function reviewRecognised(found: RecognisedRecipe, on: OpenPage) {
    const capture = captureRecognised(found, on, getCatalog())
    return capture.ok ? review(capture.value) : report(capture)
  }

  return (
    <Screen
      title="Browser"
      actions={
        page && (
          <>
            <IconButton
              icon="home"
              label="Start page"
              onPress={browser.goHome}
            />
            <IconButton
              icon="refresh"
              label="Reload"
              disabled={isOffline}
              onPress={browser.reload}
            />
          </>
        )
      }
      footer={
        // What the user copied by hand comes before what was read for them.
        page && recipe && !hasCopied ? (
          <RecipePreview
            name={nameOfRecognised(recipe, page)}
            recipe={recipe}
            onReview={() => reviewRecognised(recipe, page)}
            onDecline={recognition.decline}
          />
        ) : (
          <CaptureBar
            page={page}
            isFallback={recognition.hasFailed && !page?.failure}
            onReview={review}
          />
        )
      }
    >
      <BackKey onPress={browser.goBack} />
      <AddressBar
        url={page?.url ?? ""}
        obstacle={isOffline ? OFFLINE : null}
        onOpen={browser.open}
        onBack={browser.goBack}
        onForward={isOffline && !page ? undefined : browser.goForward}
      />
      {/* A page that has loaded can still be copied from. */}
      {isOffline && page && !page.failure && <Notice text="No connection" />}
      <View style={styles.grow}>
        {page ? (
          <>
            <KeyboardAvoidingView
              // On iOS the web view makes room for the keyboard by itself.
              behavior={Platform.OS === "android" ? "padding" : undefined}
              automaticOffset
              style={styles.grow}
              aria-hidden={!!page.failure}
            >
              <PageView
                ref={view}
                page={page}
                onChange={browser.onChange}
                script={recognition.script}
                onMessage={recognition.onMessage}
              />
            </KeyboardAvoidingView>
            {page.failure ? (
              <PageProblem
                isOffline={isOffline}
                failure={page.failure}
                onRetry={browser.reload}
              />
            ) : (
              page.progress < 1 && (
                <View style={styles.progress}>
                  <ProgressBar
                    label="Loading the page"
                    share={Math.max(0.1, page.progress)}
                  />
                </View>
              )
            )}
          </>
        ) : isOffline ? (
          <PageProblem isOffline />
        ) : (
          <Loaded query={sites}>
            {(all) => (
              <StartPage
                sites={all}
                onOpen={browser.open}
                onSettings={() => navigation.navigate("Sites")}
              />
            )}
          </Loaded>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  progress: { position: "absolute", top: 0, left: 0, right: 0 },
})
