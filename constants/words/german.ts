import type { Words } from "./english"

export const GERMAN: Partial<Words> = {
  counting: `ein, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn`,
  numbers: {
    "eine, einer, einen": 1,
    "anderthalb, eineinhalb": 1.5,
    zwölf: 12,
  },
  factors: {
    "halbe, halben, halber, halbes": 1 / 2,
    viertel: 1 / 4,
    Dutzend: 12,
  },
  measures: {
    "Pfund, Pfd": [500, "g"],
    "dag, dkg": [10, "g"],
    Gläser: [1, "jar"],
    Packungen: [1, "package"],
    "Knolle, Knollen": [1, "bulb"],
    "Tüte, Tüten": [1, "package"],
  },
  trailingUnits: {
    clove: "Knoblauch",
    stalk: "Sellerie, Lauch, Porree, Rhabarber",
    bulb: "Knoblauch, Fenchel",
    sprig: "Thymian, Rosmarin",
    slice: "Toast, Brot, Speck, Schinken",
  },
  ranges: `bis, oder`,
  leadIns: `ca, etwa, je, evtl`,
  about: `ca, etwa`,
  vagueAmounts: `etwas, einige, ein paar, ein wenig, n. B., nach Belieben`,
  of: `von`,
  articles: `den, die, das, der`,
  measureWords: `gehäufte, gehäufter, geh, gestrichene, gestrichener, gestr`,
  hedges: `gehäuft, gestrichen`,
  soldByLength: `Ingwer`,
  unitLike: `Blatt, Würfel`,
  numberLabels: `typ, nr`,
  parts: `Saft, Abrieb, Schale`,
  each: `à, je`,
  total: `insgesamt`,
  sizeLinks: `à, je, zu, zu je, mit`,
  perPerson: `pro Person, pro Portion, pro Kopf, je Person`,
  preparations: `
    gehackt, gehackte, gehackter, gerieben, geriebene, geriebener, gewürfelt,
    geschmolzen, geschmolzene, geschält, weiche, frisch gemahlen,
    frisch gemahlener, gewürfelte, geschnitten, geschnittene, geraspelt,
    geraspelte, gepresst, zerdrückt, zerlassen, zerlassene, weich, verquirlt,
    abgetropft, gewaschen, geputzt, halbiert, zimmerwarm`,
  manners: `fein, grob, frisch`,
  sizes: `
    kleine, kleiner, kleines, kl, große, großer, großes, grosse, mittelgroße,
    mittelgroß, m.-große, klein, groß, mittlere, mittelgroßer, mittelgroßes`,
  advice: `kalte, kaltes, kalter`,
  varieties: `rot, rote, grün, grüne, gelb, gelbe`,
  noteOpeners: `
    ca, alternativ, evtl, oder, für, zum, zur, nach, z.B., bitte, danke`,
  linking: `und`,
  or: `oder`,
  and: `und`,
  requests: `
    bitte, wir brauchen, kauf, kauf bitte, kannst du, könntest du,
    bring bitte, hol, ich brauche, denk an`,
  ingredientHeadings: `
    Zutaten, Zutatenliste, das brauchst du, du brauchst, das brauchts,
    das braucht's`,
  methodHeadings: `
    Zubereitung, Anleitung, Anleitungen, Anweisungen, Zubereitungsschritte,
    Arbeitsschritte, so geht's, so gehts, so wird's gemacht,
    und so wird's gemacht, und so wirds gemacht`,
  closingHeadings: `
    Utensilien, Nährwerte, Nährwertangaben, Küchengeräte, Kochutensilien,
    Zubehör, Notizen, Anmerkungen, Tipp, Tipps, Kommentare, Bewertungen`,
  endings: `
    weitere Rezepte, mehr Rezepte, ähnliche, das könnte, hast du, wie hat,
    Rezept von, Rezept bewerten, Kommentar, schreibe einen`,
  talk: `
    Rezept, Rezepte, Kommentar, Kommentare, Bewertung, Bewertungen, Datenschutz,
    Impressum`,
  bylines: `von, Autor, Autorin, veröffentlicht, aktualisiert`,
  stepWords: `Schritt`,
  servings: `Portionen, Personen`,
  makes: `ergibt`,
  controls: `
    Kalorien, für, pro, Menge, Zutat, Einkaufsliste, auf, die, Anzeige, Werbung,
    drucken, speichern, teilen, Minuten, Stunden`,
  times: `Std, Stunde, Stunden, Minuten`,
  chatter: `
    Schwierigkeit, Arbeitszeit, Gesamtzeit, Zubereitungszeit, auf die, in den`,
  cookingVerbs: `
    verrühren, vermischen, mischen, schneiden, erhitzen, backen, kochen,
    vorheizen, anbraten, geben, servieren`,
  noteLineOpeners: `mit, ohne, zzgl`,
  nutrients: `Energie, Kalorien, Kohlenhydrate, Ballaststoffe, KH`,
  nutrientsAlsoGoods: `Fett, Eiweiß`,
  headingOpeners: `für, zum, außerdem`,
  dishParts: `Teig, Füllung, Belag, Soße, Guss`,
  dishPartEndings: `
    teig, füllung, belag, guss, masse, boden, marinade, dressing`,
  seasonings: `Salz, Pfeffer`,
  between: `zwischen`,
  greetings: `hallo`,
  fetching: `noch, mal, mit, mitbringen, kaufen, holen, besorgen`,
  replies: `antworten`,
  aisles: `Obst, Gemüse, Fleisch, Milchprodukte, Kühlregal, Getränke`,
  ago: `Tagen, Wochen, Monaten, Jahren`,
}
