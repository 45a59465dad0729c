// Generates the Android and iOS projects in a scratch folder and checks what
// they declare. Nothing is compiled, so neither platform's SDK is needed.
const assert = require("node:assert/strict")
const { execFileSync } = require("node:child_process")
const fs = require("node:fs")
const { tmpdir } = require("node:os")
const path = require("node:path")
const { after, before, test } = require("node:test")
const { AndroidConfig, IOSConfig } = require("expo/config-plugins")
const config = require("../app.config")

const PERMISSIONS = [
  "ACCESS_NETWORK_STATE", // "No connection" in the browser
  "CAMERA", // photos for recipes
  "INTERNET", // the browser
  "POST_NOTIFICATIONS", // reminders
  "RECEIVE_BOOT_COMPLETED", // reminders outlast a restart
  "SCHEDULE_EXACT_ALARM", // reminders come on time
  "WRITE_EXTERNAL_STORAGE", // the camera, up to Android 9
].map((name) => `android.permission.${name}`)
const FILE_TYPES = ["application/json", "application/octet-stream"]
const SOURCES = `java/${config.android.package.replaceAll(".", "/")}`

const root = path.join(__dirname, "..")
const scratch = fs.mkdtempSync(path.join(tmpdir(), "native-config-"))
const inApp = (file) => path.join(scratch, "android/app/src/main", file)
const textOf = (file) => fs.readFileSync(file, "utf8")
/** Source code on one line, without its comments. */
const codeOf = (file) =>
  textOf(file)
    .replace(/^\s*\/\/.*/gm, "")
    .replace(/\s+/g, " ")
const infoPlist = () => textOf(IOSConfig.Paths.getInfoPlistPath(scratch))
const readManifest = AndroidConfig.Manifest.readAndroidManifestAsync
const valuesOf = (nodes = [], key = "name") =>
  nodes.flatMap(({ $ }) => $[`android:${key}`] ?? [])
const permissionsIn = ({ manifest }) => [
  ...(manifest["uses-permission"] ?? []),
  ...(manifest["uses-permission-sdk-23"] ?? []),
]

const run = (cwd, program, ...args) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })

const askLinker = (command) =>
  JSON.parse(
    run(root, "expo/bin/autolinking", command, "-p", "android", "--json")
  )

/** The manifests of the packages that Gradle would link. */
function libraryManifests() {
  const { dependencies } = askLinker("react-native-config")
  return [
    ...askLinker("resolve").modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    { sourceDir: path.join(root, "node_modules/react-native/ReactAndroid") },
  ]
    .flatMap(({ sourceDir }) =>
      ["AndroidManifest.xml", "AndroidManifestNew.xml"].map((name) =>
        path.join(sourceDir, "src/main", name)
      )
    )
    .filter((file) => fs.existsSync(file))
}

let app

before(async () => {
  for (const name of ["app.config.js", "package.json", "assets", "plugins"])
    fs.cpSync(path.join(root, name), path.join(scratch, name), {
      recursive: true,
    })
  fs.symlinkSync(
    path.join(root, "node_modules"),
    path.join(scratch, "node_modules"),
    "junction"
  )
  run(scratch, "expo/bin/cli", "prebuild", "--no-install")
  app = await readManifest(inApp("AndroidManifest.xml"))
})

after(() => fs.rmSync(scratch, { recursive: true }))

/** What the app accepts for this action, one for each intent filter. */
const filtersFor = (action) =>
  AndroidConfig.Manifest.getMainActivityOrThrow(app)
    ["intent-filter"].filter((filter) =>
      valuesOf(filter.action).includes(`android.intent.action.${action}`)
    )
    .map(({ data }) => ({
      schemes: [...new Set(valuesOf(data, "scheme"))],
      types: valuesOf(data, "mimeType"),
    }))

test("Android: the app and its libraries ask for exactly the permissions in use", async () => {
  const libraries = await Promise.all(libraryManifests().map(readManifest))
  const asked = valuesOf([app, ...libraries].flatMap(permissionsIn))
  const blocked = valuesOf(
    permissionsIn(app).filter(({ $ }) => $["tools:node"] === "remove")
  )
  const merged = [...new Set(asked)].filter((name) => !blocked.includes(name))
  assert.deepEqual(merged.sort(), PERMISSIONS)
  assert.deepEqual(valuesOf(permissionsIn(app), "maxSdkVersion"), ["28"])
})

test("Android: the widget is declared under the name that the app draws", () => {
  const [, name] = textOf(path.join(root, "api/device/widget.ts")).match(
    /WIDGET_NAME = "(\w+)"/
  )
  const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(app)
  assert.deepEqual(valuesOf(receiver), [`.widget.${name}`])
  assert.deepEqual(valuesOf(receiver[0]["intent-filter"][0].action), [
    "android.appwidget.action.APPWIDGET_UPDATE",
    `${config.android.package}.WIDGET_CLICK`,
  ])
  for (const file of [
    `${SOURCES}/widget/${name}.java`,
    `res/xml/widgetprovider_${name.toLowerCase()}.xml`,
    `res/drawable/${name.toLowerCase()}_preview.png`,
  ])
    assert.ok(fs.existsSync(inApp(file)), `${file} is missing`)
})

test("Android: shared files, tapped files and the widget's link open the app", () => {
  assert.deepEqual(filtersFor("SEND"), [{ schemes: [], types: FILE_TYPES }])
  assert.deepEqual(filtersFor("VIEW"), [
    { schemes: [config.scheme], types: [] },
    { schemes: ["content"], types: FILE_TYPES },
  ])
})

test("Android: an intent that comes before JavaScript is kept, and a restored one is not", () => {
  const activity = codeOf(inApp(`${SOURCES}/MainActivity.kt`))
  assert.match(activity, /import android\.content\.Intent /)
  assert.match(
    activity,
    /override fun onNewIntent\(intent: Intent\) { setIntent\(intent\) super\.onNewIntent\(intent\) }/
  )
  // The sharing library reads the intent in `super.onCreate`.
  assert.match(
    activity,
    /savedInstanceState != null \|\| .*LAUNCHED_FROM_HISTORY.* intent = Intent\(Intent\.ACTION_MAIN\).* super\.onCreate\(/
  )
})

test("Android: the web view that is linked gives no page the camera", () => {
  const { dependencies } = askLinker("react-native-config")
  const client = path.join(
    dependencies["react-native-webview"].platforms.android.sourceDir,
    "src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java"
  )
  const [, answer] = codeOf(client).match(/ onPermissionRequest\(.*?{ (.*?) }/)
  assert.equal(answer, "request.deny();")
})

test("Android: a transparent picture is saved on white", () => {
  const library = "expo-image-manipulator"
  const { configuration, modules } = askLinker("resolve")
  // Otherwise Gradle takes the library's ready-made copy, which has no patch.
  assert.deepEqual(configuration.buildFromSource, [library])
  const { sourceDir } = modules
    .flatMap(({ projects }) => projects)
    .find(({ name }) => name === library)
  const file =
    "src/main/java/expo/modules/imagemanipulator/ImageManipulatorModule.kt"
  assert.match(codeOf(path.join(sourceDir, file)), /Color\.WHITE, .*DST_OVER/)
})

test("Android: the phone's backup takes all of the app's data, as the guide says", () => {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(app)
  assert.equal($["android:allowBackup"], "true")
  assert.equal($["android:fullBackupContent"], undefined)
  assert.equal($["android:dataExtractionRules"], undefined)
})

test("Android: the system leaves the app's colours alone", () => {
  assert.match(
    textOf(inApp("res/values/styles.xml")),
    /"android:forceDarkAllowed">false</
  )
})

test("iOS: the app starts in a scene, as the iOS 27 SDK demands", () => {
  assert.match(
    infoPlist(),
    /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s
  )
  const delegate = codeOf(IOSConfig.Paths.getAppDelegateFilePath(scratch))
  assert.match(
    delegate,
    /class AppDelegate: [^{]*ExpoReactNativeFactoryProvider/
  )
  assert.doesNotMatch(delegate, /startReactNative/)
})

test("iOS: it opens copies of JSON files", () => {
  const plist = infoPlist()
  assert.match(
    plist,
    /LSItemContentTypes<\/key>\s*<array>\s*<string>public\.json</
  )
  assert.match(plist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/)
})

test("iOS: it asks only for camera and photos", () => {
  assert.deepEqual(
    infoPlist()
      .match(/NS\w+UsageDescription/g)
      .sort(),
    [
      "NSCameraUsageDescription",
      "NSPhotoLibraryAddUsageDescription", // "Save to Photos" on a page's image
      "NSPhotoLibraryUsageDescription",
    ]
  )
})

test("iOS: there is no push entitlement, app group or extension", () => {
  const entitlements = IOSConfig.Entitlements.getEntitlementsPath(scratch)
  assert.doesNotMatch(textOf(entitlements), /<key>/)
  const project = textOf(IOSConfig.Paths.getPBXProjectPath(scratch))
  assert.doesNotMatch(project, /app-extension/)
})
