const UNUSED_PERMISSIONS = require("./plugins/unused-permissions")

// A development build has its own id, so it installs beside the real app and its data.
const isDevelopment = process.env.APP_VARIANT === "development"
const id = `app.shoppinglistplanner${isDevelopment ? ".dev" : ""}`

// The accent and the two page colours of constants/theme.ts.
const BLUE = "#026fd7"
const PAGE = { light: "#f6f9fb", dark: "#0a0e11" }

// Some mail and chat apps pass a JSON file on without its type.
const FILE_TYPES = ["application/json", "application/octet-stream"]

module.exports = {
  name: `Shopping List Planner${isDevelopment ? " (dev)" : ""}`,
  slug: "shopping-list-planner",
  version: require("./package.json").version,
  orientation: "portrait",
  scheme: id,
  icon: "./assets/icon.png",
  primaryColor: BLUE,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    infoPlist: {
      // The web view offers "Save to Photos", and iOS ends an app that gives no reason.
      NSPhotoLibraryAddUsageDescription:
        "Save a picture from a web page to your photos.",
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Cookbook or shopping list",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["public.json"],
        },
      ],
    },
  },
  android: {
    package: id,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BLUE,
    },
    // Without it, Android 12 and later may show a reminder up to an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: FILE_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // First in the list runs last, so it sees what the others have added.
    "./plugins/with-corrections",
    "./plugins/with-current-intent",
    "@react-native-community/datetimepicker",
    "expo-asset",
    "expo-document-picker",
    "expo-font",
    "expo-sqlite",
    "expo-status-bar",
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-file-system", { supportsOpeningDocumentsInPlace: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to keep with your recipes.",
        cameraPermission: "Take photos to keep with your recipes.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BLUE },
    ],
    [
      "expo-sharing",
      { android: { enabled: true, singleShareMimeTypes: FILE_TYPES } },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: PAGE.dark },
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            name: "ShoppingList",
            label: "Shopping List",
            description: "Tick off the next eight goods on your list.",
            minWidth: "180dp",
            // The title and three rows. The rest scroll.
            minHeight: "176dp",
            targetCellWidth: 3,
            targetCellHeight: 4,
            resizeMode: "horizontal|vertical",
            previewImage: "./assets/widget-preview.png",
          },
        ],
      },
    ],
  ],
}
