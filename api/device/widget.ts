// For Android builds only: the library blanks the web app, and throws in Expo Go.
import Constants from "expo-constants"
import { Linking } from "react-native"
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget"

/** The name in app.config.js, which is also that of the widget's Java class. */
const WIDGET_NAME = "ShoppingList"

export const LIST_LINK = `${Constants.expoConfig?.scheme}://list`

/** Draws each copy of the widget that is on a home screen. */
export const drawWidgets = (
  renderWidget: (size: WidgetInfo) => WidgetRepresentation
) => requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget })

/** Android calls these with the app open or closed, and allows them 30 seconds. */
export const handleWidgetEvents = (handlers: {
  onShow: () => Promise<void>
  onTap: (data: Record<string, unknown>) => Promise<void>
}) =>
  registerWidgetTaskHandler(async ({ widgetAction, clickActionData = {} }) => {
    if (widgetAction === "WIDGET_CLICK") await handlers.onTap(clickActionData)
    else if (widgetAction !== "WIDGET_DELETED") await handlers.onShow()
  })

export const wasOpenedByListLink = async () =>
  (await Linking.getInitialURL()) === LIST_LINK

export const watchListLink = (onOpen: () => void) =>
  Linking.addEventListener("url", ({ url }) => url === LIST_LINK && onOpen())
