let frame: HTMLIFrameElement | undefined

/** On the web expo-print prints the app's own page, so the HTML goes in a frame. */
export async function printHtml(html: string) {
  // Some browsers return before the dialog closes, so a frame stays until the next.
  frame?.remove()
  const page = (frame = document.createElement("iframe"))
  page.title = "Print"
  page.srcdoc = html
  page.style.cssText = "position:fixed;width:0;height:0;visibility:hidden"
  await new Promise((resolve) => {
    page.onload = resolve
    document.body.append(page)
  })
  page.contentWindow?.print()
}
