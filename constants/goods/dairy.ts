import { group } from "./group"

const dairy = {
  shelf: "dairy",
  when: { dried: "baking", ground: "baking" },
} as const

// prettier-ignore
export const MILKS = group({ ...dairy, sold: "volume", varieties: "hot", grams: { cup: 242 } }, [
  { names: "milk, cows milk", varieties: "full cream", grams: { carton: 1000, bottle: 1000 },
    abroad: { de: "Milch, Vollmilch", fr: "lait, lait entier", es: "leche, leche entera", it: "latte intero", nl: "melk, volle melk", sv: "mjölk" } },
  { names: "semi skimmed milk, semi skimmed, 2% milk, reduced fat milk",
    abroad: { de: "fettarme Milch", fr: "lait demi-écrémé", es: "leche semidesnatada", nl: "halfvolle melk", sv: "mellanmjölk" } },
  { names: "low fat milk, 1% milk" },
  { names: "skimmed milk, skim milk, nonfat milk, fat free milk" },
  { names: "buttermilk", varieties: "cultured, well shaken",
    abroad: { de: "Buttermilch", fr: "babeurre", it: "latticello", nl: "karnemelk", sv: "kärnmjölk" } },
  { names: "almond milk, almond drink", varieties: "unsweetened, vanilla" },
  { names: "oat milk, oat drink", varieties: "unsweetened, barista",
    abroad: { de: "Hafermilch, Haferdrink", fr: "lait d'avoine", es: "leche de avena", nl: "havermelk", sv: "havredryck" } },
  { names: "soy milk, soya milk, soya drink", varieties: "unsweetened" },
  { names: "plant milk, plant based milk, non dairy milk, dairy free milk, vegan milk", varieties: "unsweetened" },
  { names: "chocolate milk" },
  { names: "cream, heavy cream, double cream, whipping cream, heavy whipping cream, thickened cream", grams: { cup: 238, carton: 300, tub: 200, pot: 300 },
    abroad: { de: "Sahne, Schlagsahne, Schlagobers", fr: "crème, crème liquide, crème entière, crème liquide entière", es: "nata, nata para montar, nata líquida", it: "panna, panna fresca", nl: "slagroom", sv: "grädde, vispgrädde" } },
  { names: "single cream, light cream, pouring cream, cooking cream, table cream",
    abroad: { de: "Kochsahne", nl: "kookroom", sv: "matlagningsgrädde" } },
  { names: "half and half, half half", idle: "cream" },
  { names: "kefir" },
])

// prettier-ignore
export const DAIRY = group({ ...dairy, sold: "weight" }, [
  { names: "egg, hens egg, chicken egg", varieties: "brown, white, fried, poached", sold: "piece", grams: { piece: 50, cup: 243, box: 300, carton: 600 }, parts: { yolk: { cup: 700, g: 2.9 }, white: { cup: 370, g: 1.5 } },
    abroad: { de: "Ei, Eier", fr: "œuf", es: "huevo", it: "uovo, uova", nl: "eieren", sv: "ägg" } },
  { names: "egg yolk, yolk", sold: "piece", grams: { piece: 17, cup: 243 },
    abroad: { de: "Eigelb, Eigelbe", fr: "jaune d'œuf", es: "yema, yema de huevo", it: "tuorlo, tuorli", nl: "eidooier", sv: "äggula, äggulor" } },
  { names: "egg white, liquid egg white", sold: "piece", grams: { piece: 33, cup: 243, carton: 500 },
    abroad: { de: "Eiweiß", fr: "blanc d'œuf", es: "clara de huevo", it: "albume, albumi", nl: "eiwit, eiwitten", sv: "äggvita, äggvitor" } },
  { names: "butter", varieties: "sweet, sweet cream, european, european style, cultured", hasSticks: true, grams: { cup: 227, stick: 113.5, knob: 15, block: 250, package: 227, piece: 250, cube: 14, slice: 10 },
    abroad: { fr: "beurre, beurre doux", es: "mantequilla", it: "burro", nl: "boter, roomboter", sv: "smör" } },
  { names: "vegan butter, plant butter, plant based butter, dairy free butter", hasSticks: true, grams: { cup: 227, stick: 113.5 } },
  { names: "margarine, baking spread", hasSticks: true, grams: { cup: 227, stick: 113.5, tub: 500 },
    abroad: { es: "margarina", sv: "margarin" } },
  { names: "lard", grams: { cup: 205, block: 250 } },
  { names: "sour cream, soured cream", varieties: "light, dairy", sold: "tub", grams: { cup: 230, tub: 230, pot: 230, container: 230, carton: 230 },
    abroad: { de: "saure Sahne, Schmand, Sauerrahm", fr: "crème aigre", es: "crema agria", it: "panna acida", nl: "zure room", sv: "gräddfil" } },
  { names: "creme fraiche", varieties: "light, half fat", sold: "tub", grams: { cup: 235, tub: 200, pot: 200 } },
  { names: "clotted cream", grams: { cup: 235, tub: 225 } },
  { names: "whipped cream, squirty cream", varieties: "sweetened", sold: "can", grams: { cup: 60, can: 200 } },
  { names: "yogurt, yoghurt", varieties: "unsweetened, whole milk, live", sold: "tub", grams: { cup: 245, tub: 500 },
    abroad: { de: "Joghurt, Naturjoghurt", fr: "yaourt, yaourt nature", es: "yogur, yogures" } },
  { names: "greek yogurt, greek yoghurt, greek style yogurt, greek style yoghurt", varieties: "unsweetened, whole milk", sold: "tub", grams: { cup: 250, tub: 500 },
    abroad: { de: "griechischer Joghurt", fr: "yaourt grec", es: "yogur griego", it: "yogurt greco", nl: "Griekse yoghurt", sv: "grekisk yoghurt" } },
  { names: "quark", grams: { cup: 240, tub: 250 },
    abroad: { de: "Magerquark, Topfen", fr: "fromage blanc", nl: "kwark", sv: "kvarg" } },
  { names: "custard", grams: { cup: 260, carton: 500 } },
  { names: "hummus, houmous, hommus", sold: "tub", grams: { cup: 246, tub: 200 } },
  { names: "tzatziki", idle: "sauce", sold: "tub", grams: { cup: 240, tub: 200 } },
])

const cheese = { shelf: "dairy", sold: "weight", idle: "cheese" } as const

// prettier-ignore
export const CHEESES = group({ ...cheese, varieties: "block, shaving, crumble", grams: { cup: 113, slice: 24, handful: 30, block: 225, package: 225, bag: 225 } }, [
  { names: "cheese",
    abroad: { de: "Käse, Reibekäse", fr: "fromage, fromage râpé", es: "queso, queso rallado", it: "formaggio", nl: "kaas, geraspte kaas", sv: "ost, riven ost" } },
  { names: "parmesan, parmigiano, parmigiano reggiano, parmesan reggiano, parm", varieties: "aged", grams: { cup: 95, handful: 20, wedge: 200 },
    abroad: { de: "Parmesankäse", es: "parmesano, queso parmesano", nl: "Parmezaanse kaas", sv: "parmesanost" } },
  { names: "pecorino, pecorino romano, romano", grams: { cup: 95 } },
  { names: "grana padano", grams: { cup: 95 } },
  { names: "cheddar, tasty cheese", varieties: "sharp, extra sharp, mild, mature, extra mature, strong, aged, vintage, white, yellow, orange" },
  { names: "mozzarella", varieties: "part skim, whole milk, low moisture", grams: { ball: 125, piece: 125 } },
  { names: "fresh mozzarella, buffalo mozzarella, mozzarella ball, fior di latte, bocconcini", varieties: "ball, pearl", grams: { ball: 125, piece: 125 } },
  { names: "monterey jack, jack cheese" },
  { names: "pepper jack" },
  { names: "colby jack, colby" },
  { names: "mexican cheese, mexican blend, mexican style cheese", idle: "blend" },
  { names: "american cheese, processed cheese, cheese slice", varieties: "white, yellow", grams: { slice: 21, piece: 21 } },
  { names: "swiss cheese, emmental, emmentaler, emmenthal" },
  { names: "gruyere", varieties: "aged" },
  { names: "comte" },
  { names: "gouda", varieties: "aged, young" },
  { names: "edam" },
  { names: "provolone", varieties: "sharp, mild" },
  { names: "fontina" },
  { names: "asiago" },
  { names: "manchego" },
  { names: "havarti" },
  { names: "feta", varieties: "greek", grams: { cup: 150, block: 200, package: 200 },
    abroad: { de: "Fetakäse, Schafskäse", es: "queso feta", sv: "fetaost" } },
  { names: "goat cheese, chevre", varieties: "log", grams: { cup: 140 },
    abroad: { de: "Ziegenkäse", fr: "fromage de chèvre", es: "queso de cabra", it: "caprino", nl: "geitenkaas", sv: "getost" } },
  { names: "blue cheese, bleu cheese", grams: { cup: 135 } },
  { names: "gorgonzola", grams: { cup: 135 } },
  { names: "stilton", grams: { cup: 135 } },
  { names: "brie", grams: { cup: 144, piece: 225 } },
  { names: "camembert", grams: { cup: 144, piece: 250 } },
  { names: "halloumi" },
  { names: "paneer", grams: { cup: 140 } },
  { names: "burrata", grams: { ball: 125, piece: 125 } },
  { names: "cotija, queso cotija", grams: { cup: 120 } },
  { names: "queso fresco", grams: { cup: 122 } },
])

// prettier-ignore
export const SOFT_CHEESES = group({ ...cheese, sold: "tub", varieties: "light, whole milk, part skim, block, brick, brick style", grams: { cup: 235, tub: 250, container: 250 } }, [
  { names: "cream cheese, soft cheese, philadelphia", sold: "package", grams: { package: 227, block: 227 },
    abroad: { de: "Frischkäse", fr: "fromage à tartiner", es: "queso crema", it: "formaggio spalmabile", nl: "roomkaas", sv: "färskost" } },
  { names: "ricotta", grams: { cup: 246 } },
  { names: "mascarpone" },
  { names: "cottage cheese", varieties: "small curd, large curd", grams: { cup: 225 },
    abroad: { de: "Hüttenkäse", sv: "keso" } },
])
