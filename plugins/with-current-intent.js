// Android may kill the app and keep it in Recents. It then starts it with the
// intent that first opened it, and sends any new one before JavaScript listens.
// With these changes `Linking.getInitialURL` gives the new one, or none.
const { AndroidConfig, withMainActivity } = require("expo/config-plugins")

const ON_CREATE = "  override fun onCreate(savedInstanceState: Bundle?) {\n"

const KEEP_NEW = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

`

const DROP_RESTORED = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent(Intent.ACTION_MAIN).setComponent(componentName)
    }
`

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(KEEP_NEW))
      mod.modResults.contents = AndroidConfig.CodeMod.addImports(
        contents.replace(ON_CREATE, KEEP_NEW + ON_CREATE + DROP_RESTORED),
        ["android.content.Intent"],
        false
      )
    return mod
  })
