// Both ends of the one message that a page sends to the app.
import { array, object, string } from "yup"
import { LIMITS } from "@/constants/limits"
import { pageKey } from "@/utils/browser/address"

const LOOK_EVERY_MS = 500
const LOOKS = 20

/**
 * Hands over the page's JSON-LD blocks, and again if a script changes them soon
 * after. It is text because Hermes keeps no source of a function. Frames inside
 * the page can post messages too, but never learn `token`.
 */
export const pageScript = (token: string) => `(function () {
  var state = window.__recipeReader = window.__recipeReader || { paths: new Map() };
  var looks = 0;
  var sent;
  function look() {
    if (document.readyState === "loading") return;
    if (++looks >= ${LOOKS}) clearInterval(state.timer);
    var room = ${LIMITS.pageDataLength};
    var blocks = [];
    var path = location.pathname.replace(/[/]$/, "");
    document.querySelectorAll('script[type*="ld+json" i]').forEach(function (script) {
      var text = script.textContent;
      var size = JSON.stringify(text).length + 1;
      if (size > room) return;
      // A single-page site may leave the last recipe's data in place.
      if (!state.paths.has(text)) state.paths.set(text, path);
      if (state.paths.get(text) !== path) return;
      room -= size;
      blocks.push(text);
    });
    var message = JSON.stringify({ token: ${JSON.stringify(token)}, address: location.href, blocks: blocks });
    if (message !== sent) window.ReactNativeWebView.postMessage(sent = message);
  }
  clearInterval(state.timer);
  state.timer = setInterval(look, ${LOOK_EVERY_MS});
  look();
})();
true;`

const MESSAGE = object({
  token: string().required(),
  address: string().required(),
  blocks: array(string().defined()).required(),
}).required()

/** The blocks in a message, or null unless `pageScript` sent it from the page at `url`. */
export function blocksIn(data: string, token: string, url: string) {
  if (data.length > LIMITS.pageDataLength + 2 * LIMITS.addressLength)
    return null
  if (!data.includes(token)) return null
  try {
    const message = MESSAGE.validateSync(JSON.parse(data), { strict: true })
    return message.token === token && pageKey(message.address) === pageKey(url)
      ? message.blocks
      : null
  } catch {
    return null
  }
}
