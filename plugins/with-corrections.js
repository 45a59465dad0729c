// Changes to the generated native projects that no library's plugin offers.
const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins")

/** Reminders are local. The push entitlement would need a paid Apple account. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"]
    return mod
  })

/** The app has its own dark colours, which some phones would otherwise repaint. */
const withOwnDarkTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
    })
    return mod
  })

/** The image picker needs it for the camera up to Android 9, and never after. */
const withStorageOnOldPhonesOnly = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $ } of mod.modResults.manifest["uses-permission"]) {
      if ($["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE")
        $["android:maxSdkVersion"] = "28"
    }
    return mod
  })

module.exports = (config) =>
  withPlugins(config, [
    withoutPush,
    withOwnDarkTheme,
    withStorageOnOldPhonesOnly,
  ])
