import * as fc from "fast-check"
import { sanitiseInstructions } from "../sanitise"
import { htmlToText, textToHtml } from "../text"

test.each([
  "<script>alert(1)</script><p>Stir</p>",
  '<p onclick="alert(1)" style="background: url(https://example.com/a)">Stir</p>',
  '<img src="https://example.com/a.jpg" onerror="alert(1)">Stir',
  '<img src="data:image/png;base64,AAAA"><img src="../a.jpg">Stir',
  '<a href="javascript:alert(1)">Stir</a><iframe src="a.html"></iframe>',
])("only the text is left of %s", (html) => {
  expect(sanitiseInstructions(html)).toBe("<p>Stir</p>")
})

test("keeps font, size, colour and stored images", () => {
  const html =
    '<p><font face="Lora" size="5" color="#b71824">Hot</font> pan</p><p><img src="a.jpg"></p>'
  expect(sanitiseInstructions(html)).toBe(html)
})

test("cleaning twice changes nothing", () => {
  const piece = fc.constantFrom(
    ..."<p>|</p>|<br>|<b>|</b>|<font color=red>|</font>|<img src=a.jpg>| |&nbsp;|&amp;|<|>|a|<!--|<script>".split(
      "|"
    )
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 25, size: "max" }), (pieces) => {
      const once = sanitiseInstructions(pieces.join(""))
      expect(sanitiseInstructions(once)).toBe(once)
    })
  )
})

test("captured text stays text", () => {
  expect(htmlToText(textToHtml(" Keep <b> & 5 < 6\r\n\r\nServe"))).toBe(
    "Keep <b> & 5 < 6\nServe"
  )
})
