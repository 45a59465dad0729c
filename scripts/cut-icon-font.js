// Cuts Material Icons (Apache 2.0) down to those in assets/icon-font.json.
// To add icons, run `node scripts/cut-icon-font.js <name>…`.
const assert = require("node:assert")
const fs = require("node:fs")
const subsetFont = require("subset-font")

const SET = "@expo/vector-icons/build/vendor/react-native-vector-icons"
const all = require(`${SET}/glyphmaps/MaterialIcons.json`)
const used = require("../assets/icon-font.json")

const glyphs = {}
for (const name of [...Object.keys(used), ...process.argv.slice(2)].sort()) {
  assert(name in all, `Material Icons has no "${name}".`)
  glyphs[name] = all[name]
}

subsetFont(
  fs.readFileSync(require.resolve(`${SET}/Fonts/MaterialIcons.ttf`)),
  String.fromCodePoint(...Object.values(glyphs))
).then((font) => {
  fs.writeFileSync("assets/icon-font.ttf", font)
  fs.writeFileSync(
    "assets/icon-font.json",
    `${JSON.stringify(glyphs, null, 2)}\n`
  )
})
