const words = (list: string) => list.split(", ")

/**
 * Other words for one of each unit, by its id: English, then German, French,
 * Spanish, Italian, Dutch and Nordic. Plurals in -s, accents, full stops and
 * T against t are the parser's work.
 */
export const STARTER_UNIT_SYNONYMS: Record<string, string[]> = {
  g: words("gram, gramme, gr, gm, Gramm, gramo, grammi"),
  mg: words("milligram"),
  kg: words("kilogram, kilogramme, kilo, Kilogramm, kilogramo"),
  oz: words("ounce"),
  lb: words("pound"),
  ml: words("millilitre, milliliter, cc, mililitro, millilitri"),
  cl: words("centilitre, centiliter"),
  dl: words("decilitre, deciliter"),
  l: words("litre, liter, ltr, lt, litro, litri"),
  tsp: words(
    "teaspoon, teaspoonful, TL, Teelöffel, cuillère à café, cuillerée à café, cuil. à café, c. à café, c. à thé, c. à c., càc, cucharadita, cdta, cucchiaino, cucchiaini, theelepel, tsk, ts, 小さじ"
  ),
  tbsp: words(
    "tablespoon, tablespoonful, tbs, tbl, tblsp, tb, EL, Esslöffel, cuillère à soupe, cuillerée à soupe, cuil. à soupe, c. à soupe, c. à s., càs, cs, cucharada, cda, cucchiaio, cucchiai, eetlepel, msk, spsk, ss, 大さじ"
  ),
  "fl oz": words("fluid ounce, fluid oz, fl ounce, floz"),
  cup: words("c, cupful, Tasse, Tassen, taza, tazza, kopje"),
  pint: words("pt"),
  quart: words("qt"),
  gallon: words("gal"),
  cm: words("centimetre, centimeter"),
  pinch: words(
    "Prise, Prisen, Msp, Messerspitze, pincée, pizca, pizzico, snufje, snuf, mespunt, nypa, klype, knivspids"
  ),
  dash: words("Spritzer"),
  drop: words("Tropfen, goutte, gota, gocce, druppel"),
  splash: words("Schuss, chorrito, scheut, scheutje"),
  can: words("tin, Dose, Dosen, lata, lattina, blik, blikje, burk"),
  package: words(
    "pack, packet, pkg, pkt, Packung, Päckchen, Pck, paquet, paquete, confezione, pak, pakje, pakke"
  ),
  sachet: words("sobre, bustina, bustine, zakje"),
  jar: words("Glas, bocal, potje"),
  bottle: words("Flasche, Flaschen, bouteille, botella, bottiglia, fles"),
  bag: words("Beutel, bolsa, zak"),
  box: words("boîte"),
  tub: words("Becher"),
  block: words("brick"),
  ball: words("Kugel, Kugeln"),
  bunch: words("Bund, Bd, botte, manojo, mazzetto, bos, bosje"),
  head: words("Kopf, tête, cabeza, krop"),
  piece: words("pc, Stück, Stk, pièce, unidad, pezzi, stuk, 個"),
  clove: words(
    "Zehe, Zehen, gousse, diente, spicchio, spicchi, teen, tenen, teentje, klyfta, klyftor, fedd"
  ),
  slice: words(
    "Scheibe, Scheiben, tranche, loncha, rebanada, fetta, fette, plak, plakje, sneetje"
  ),
  sprig: words("branch, Zweig, Zweige, brin, ramita, rametto, rametti, takje"),
  stalk: words("rib, Stange, Stangen, Stiel, Stiele, stengel"),
  handful: words("Handvoll, poignée, puñado, manciata, handje, handvol"),
}
