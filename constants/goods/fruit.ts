import { DRIED_AS_FRUIT, group } from "./group"

const fruit = { shelf: "produce", when: DRIED_AS_FRUIT } as const

// prettier-ignore
export const CITRUS = group({ ...fruit, sold: "piece", varieties: "unwaxed, wheel, twist" }, [
  { names: "lemon", varieties: "meyer", grams: { piece: 85, wedge: 11, slice: 8, cup: 212 }, parts: { juice: { cup: 450, g: 1.85 }, zest: { cup: 1360, g: 14, strip: 14 } },
    abroad: { de: "Zitronen, Zitrone", fr: "citron, citron jaune", es: "limón, limones", it: "limoni", nl: "citroen, citroenen", sv: "citroner" } },
  { names: "lime", grams: { piece: 67, wedge: 9, slice: 7, cup: 212 }, parts: { juice: { cup: 535, g: 2.2 }, zest: { cup: 1600, g: 17, strip: 14 } },
    abroad: { de: "Limetten, Limette", fr: "citron vert", nl: "limoen, limoenen" } },
  { names: "orange", varieties: "navel, valencia", grams: { piece: 140, wedge: 18, slice: 15, cup: 180 }, parts: { juice: { cup: 420, g: 1.7 }, zest: { cup: 1120, g: 12, strip: 18 } },
    abroad: { de: "Orangen, Apfelsine", es: "naranja", it: "arancia, arance", nl: "sinaasappel", sv: "apelsin, apelsiner" } },
  { names: "blood orange", grams: { piece: 130, slice: 15 }, parts: { juice: { cup: 450, g: 1.8 }, zest: { cup: 1120, g: 12 } } },
  { names: "grapefruit", varieties: "pink, red, ruby, white", grams: { piece: 250, cup: 230, wedge: 30, slice: 25 }, parts: { juice: { cup: 380, g: 1.6 }, zest: { cup: 1400, g: 14 } } },
  { names: "mandarin, clementine, satsuma, tangerine, mandarin orange, easy peeler", grams: { piece: 80, cup: 195 }, parts: { juice: { cup: 480, g: 2 }, zest: { cup: 1900, g: 20 } },
    abroad: { de: "Mandarine, Mandarinen", es: "mandarina", it: "mandarino, mandarini", nl: "mandarijn, mandarijnen", sv: "clementiner" } },
  { names: "lemon juice", varieties: "bottled", sold: "bottle", grams: { cup: 244, bottle: 250 },
    abroad: { de: "Zitronensaft", fr: "jus de citron", es: "zumo de limón, jugo de limón", it: "succo di limone", nl: "citroensap", sv: "citronsaft, citronjuice" } },
  { names: "lime juice", varieties: "bottled", sold: "bottle", grams: { cup: 244, bottle: 250 },
    abroad: { de: "Limettensaft", fr: "jus de citron vert", nl: "limoensap" } },
])

// prettier-ignore
export const FRUIT = group({ ...fruit, sold: "piece" }, [
  { names: "apple", varieties: "granny smith, gala, fuji, honeycrisp, braeburn, pink lady, golden delicious, cox, mcintosh, red, green, tart, sweet, crisp, eating, dessert, baking", grams: { piece: 180, cup: 120, slice: 15, bag: 1000 },
    abroad: { de: "Apfel", fr: "pomme", es: "manzana", it: "mela, mele", nl: "appel", sv: "äpplen" } },
  { names: "cooking apple, bramley, bramley apple", grams: { piece: 250, cup: 120 } },
  { names: "banana", varieties: "overripe, yellow", grams: { piece: 118, cup: 190, bunch: 700 },
    abroad: { de: "Banane, Bananen", es: "plátano", nl: "banaan", sv: "banan, bananer" } },
  { names: "pear", varieties: "bosc, anjou, bartlett, conference, williams, comice", grams: { piece: 178, cup: 145 },
    abroad: { de: "Birne, Birnen", fr: "poire", es: "pera", it: "pere", nl: "peren", sv: "päron" } },
  { names: "peach", varieties: "yellow, white", grams: { piece: 150, cup: 154 },
    abroad: { de: "Pfirsich", fr: "pêche", es: "melocotón, melocotones", it: "pesca, pesche", nl: "perzik, perziken", sv: "persika, persikor" } },
  { names: "nectarine", grams: { piece: 142, cup: 143 } },
  { names: "plum", varieties: "red, black", grams: { piece: 66, cup: 165 },
    abroad: { de: "Pflaume, Pflaumen", es: "ciruela", it: "prugna, prugne", nl: "pruim, pruimen", sv: "plommon" } },
  { names: "apricot", grams: { piece: 35, cup: 160 },
    abroad: { de: "Aprikose, Aprikosen", fr: "abricot", es: "albaricoque", it: "albicocca, albicocche", nl: "abrikoos, abrikozen", sv: "aprikos, aprikoser" } },
  { names: "mango", grams: { piece: 280, cup: 165 }, abroad: { fr: "mangue" } },
  { names: "pineapple", varieties: "ring, tidbit", implied: { drained: "canned" }, grams: { piece: 905, cup: 165, slice: 84 },
    abroad: { fr: "ananas", es: "piña" } },
  { names: "kiwi, kiwi fruit", grams: { piece: 72, cup: 180 } },
  { names: "papaya, pawpaw", grams: { piece: 450, cup: 145 } },
  { names: "passion fruit", varieties: "pulp", grams: { piece: 18, cup: 236 } },
  { names: "pomegranate", varieties: "seed, aril", grams: { piece: 280, cup: 280, handful: 50 } },
  { names: "fresh coconut, whole coconut", grams: { piece: 400, cup: 80 } },
  { names: "fig", varieties: "black, mission", grams: { piece: 50, cup: 160 } },
  { names: "persimmon, kaki, sharon fruit", varieties: "fuyu", grams: { piece: 168 } },
  { names: "watermelon", grams: { piece: 4500, cup: 152, wedge: 286, slice: 286 },
    abroad: { de: "Wassermelone", fr: "pastèque", es: "sandía", it: "anguria", nl: "watermeloen", sv: "vattenmelon" } },
  { names: "cantaloupe, rockmelon", idle: "melon", grams: { piece: 600, cup: 160, wedge: 70 } },
  { names: "honeydew", idle: "melon", grams: { piece: 1100, cup: 170, wedge: 140 } },
])

// prettier-ignore
export const BERRIES = group({ ...fruit, sold: "weight", grams: { cup: 145, handful: 60, punnet: 170 } }, [
  { names: "strawberry", grams: { piece: 14, cup: 155, punnet: 300 },
    abroad: { de: "Erdbeere, Erdbeeren", fr: "fraise", es: "fresa", it: "fragola, fragole", nl: "aardbei, aardbeien", sv: "jordgubbar" } },
  { names: "blueberry", varieties: "wild", grams: { piece: 1.4 },
    abroad: { de: "Heidelbeeren, Blaubeeren", fr: "myrtille", es: "arándano", it: "mirtilli", nl: "blauwe bessen", sv: "blåbär" } },
  { names: "raspberry", varieties: "red", grams: { piece: 2.5, cup: 123 },
    abroad: { de: "Himbeere, Himbeeren", fr: "framboise", es: "frambuesa", it: "lamponi", nl: "frambozen", sv: "hallon" } },
  { names: "blackberry", grams: { piece: 6 } },
  { names: "berry, mixed berry" },
  { names: "cranberry", grams: { cup: 100, bag: 340 } },
  { names: "cherry", varieties: "sweet, dark, bing, red", grams: { piece: 8 },
    abroad: { de: "Kirschen", fr: "cerise", es: "cereza", it: "ciliegie", nl: "kersen", sv: "körsbär" } },
  { names: "grape", varieties: "red, green, black, white", grams: { piece: 5, cup: 151, bunch: 500, punnet: 500 },
    abroad: { de: "Trauben, Weintrauben", es: "uva", nl: "druiven", sv: "vindruvor" } },
  { names: "redcurrant", grams: { cup: 112 } },
  { names: "blackcurrant", grams: { cup: 112 } },
  { names: "gooseberry" },
])

// prettier-ignore
export const DRIED_FRUIT = group({ shelf: "baking", sold: "weight", varieties: "sweetened, unsweetened, ready to eat", grams: { cup: 150, handful: 35 } }, [
  { names: "raisin", varieties: "dark, black",
    abroad: { de: "Rosinen", fr: "raisins secs", es: "pasas", it: "uvetta", nl: "rozijnen", sv: "russin" } },
  { names: "sultana, golden raisin" },
  { names: "currant, zante currant" },
  { names: "date", varieties: "medjool, deglet noor", grams: { piece: 16 },
    abroad: { de: "Dattel, Datteln", es: "dátiles", it: "datteri", nl: "dadel", sv: "dadlar" } },
  { names: "prune, dried plum", grams: { piece: 9.5, cup: 174 } },
  { names: "dried apricot", grams: { piece: 7, cup: 130 } },
  { names: "dried cranberry, craisin", grams: { cup: 135 } },
  { names: "dried cherry", varieties: "tart, sour" },
  { names: "dried fig", grams: { piece: 11 } },
  { names: "mixed dried fruit, dried fruit, dried mixed fruit" },
  { names: "glace cherry, candied cherry", grams: { piece: 5, cup: 200 } },
  { names: "mixed peel, candied peel" },
  { names: "crystallised ginger, crystallized ginger, candied ginger", grams: { piece: 6 } },
])
