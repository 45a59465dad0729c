const isDevelopment = process.env.APP_VARIANT === "development"
const id = `app.shoppinglistplanner${isDevelopment ? ".dev" : ""}`

module.exports = {
  name: "Shopping List Planner",
  slug: "shopping-list-planner",
  version: require("./package.json").version,
  orientation: "portrait",
  scheme: id,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: id, supportsTablet: true },
  android: { package: id },
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-font", "expo-sqlite", "expo-splash-screen"],
}
