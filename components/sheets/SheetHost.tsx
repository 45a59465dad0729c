import type { ReactNode } from "react"
import {
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SIZES } from "@/constants/theme"
import { useBackKey } from "@/hooks/useBackKey"
import { useSheets, type OpenSheet } from "@/hooks/useSheets"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "../AppText"
import { IconButton } from "../IconButton"
import { KeyboardAvoidingView } from "../keyboard"
import { askToDiscard } from "./confirm"

async function dismiss(sheet: OpenSheet) {
  if (!sheet.isHeld || (await askToDiscard())) sheet.close()
}

/**
 * Draws the one sheet frame over the app. It is a plain view and no Modal, since
 * iOS drops a share, print or photo dialog that opens while a Modal closes.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useSheets()
  const top = sheets.at(-1)
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  useBackKey(top && (() => void dismiss(top)))
  return (
    <>
      <View
        style={styles.grow}
        // Otherwise it is a native view only while hidden, and each sheet re-adds all screens.
        collapsable={false}
        aria-hidden={!!top}
        {...(Platform.OS === "web" && { inert: !!top })}
      >
        {children}
      </View>
      {top && (
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => dismiss(top)}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.lane, { marginTop: insets.top + SIZES.target }]}
          >
            {sheets.map((sheet) => (
              <SheetFrame
                key={sheet.id}
                sheet={sheet}
                isCovered={sheet !== top}
              />
            ))}
          </KeyboardAvoidingView>
        </View>
      )}
    </>
  )
}

function SheetFrame({
  sheet,
  isCovered,
}: {
  sheet: OpenSheet
  isCovered: boolean
}) {
  const theme = useTheme()
  const paddingBottom = useSafeAreaInsets().bottom + 8
  // A long name in large text scrolls, to leave room for the rest.
  const maxHeight = useWindowDimensions().height / 3
  return (
    <View
      role="dialog"
      aria-label={sheet.title}
      aria-modal={!isCovered}
      onAccessibilityEscape={() => dismiss(sheet)}
      style={[
        styles.sheet,
        { backgroundColor: theme.sheet, paddingBottom },
        isCovered && styles.covered,
      ]}
    >
      <View style={[styles.handle, { backgroundColor: theme.outline }]} />
      <View style={[styles.header, { borderColor: theme.divider }]}>
        <ScrollView
          style={[styles.grow, { maxHeight }]}
          alwaysBounceVertical={false}
          tabIndex={0}
        >
          <AppText
            role="heading"
            aria-level={2}
            size="row"
            bold
            style={styles.title}
          >
            {sheet.title}
          </AppText>
        </ScrollView>
        <IconButton icon="close" label="Close" onPress={() => dismiss(sheet)} />
      </View>
      {sheet.content}
    </View>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  lane: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SIZES.sheetRadius,
    borderTopRightRadius: SIZES.sheetRadius,
  },
  covered: { display: "none" },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
    paddingBottom: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { paddingVertical: 6 },
})
