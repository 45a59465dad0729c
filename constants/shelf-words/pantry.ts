export const GRAINS = `
acini di pepe, agnolotti, amaranth, anelli, bran, bran flake, campanelle,
cavatelli, cheerio, coco pop, cream of wheat, dal, dhal, einkorn, farina,
freekeh, fregola, froot loop, frostie, gigli, groat, hamburger helper, kamut,
krispie, lumache, mac and cheese, macaroni and cheese, macaroni cheese,
mafalde, maftoul, matzo ball, moong, mostaccioli, paccheri, pastina,
perciatelli, poha, porridge, puy, ready brek, risotto, sago, shreddie, sorghum,
spaetzle, spaghettini, special k, spelt, spring roll wrapper, strozzapreti,
tagliolini, teff, toor, tortelloni, tostada, trofie, tubetti, urad, weetabix,
wheat, wheat berry, wheat germ`

/** Bought in a tin unless the name says dried or fresh. */
export const PULSES = `
adzuki, bean, chana, flageolet, gigante, haricot, lima, pigeon pea, pulse,
soybean`

/** Bought in a tin unless the name says fresh. */
export const TINNED_FISH = `
albacore, pilchard`

export const TINS = `
adobo, ajvar, apple butter, au jus, biscoff spread, bisto, bovril, branston,
caperberry, cashew butter, chili con carne, chowder, chutney, cocktail onion,
coconut butter, compote, confit, conserve, consomme, cream of celery,
cream of coconut, cream of tomato, creamed coconut, demi glace, dill spear,
dolma, duck fat, fig spread, fruit cocktail, fruit spread, giardiniera,
goose fat, grape leaf, gravy, gravy granule, guava paste, heart of palm,
honeycomb, jelly, marmite, membrillo, mushy pea, nicoise, nut butter, oxo,
palm heart, pancake syrup, peppadew, peppadew pepper, piccalilli, pie filling,
pimento, pimiento, piquillo, piquillo pepper, preserved lemon, puree,
quince paste, rice pudding, seed butter, soup, soup mix, spaghetti hoop, spam,
stewed tomato, stock pot, sun butter, tapenade, umeboshi, vegemite, vine leaf,
yeast extract`

export const SAUCES = `
aioli, aji amarillo, alfredo, amba, amino, bearnaise, bechamel, canola,
chermoula, chimichurri, colatura, cooking wine, crispy onion, crispy shallot,
doenjang, dressing, fried onion, fried shallot, hollandaise, kewpie, maggi,
marinade, miracle whip, mole, pam, paste, peri peri, pico de gallo, piri piri,
ponzu, ragu, remoulade, salad cream, sauce, ssamjang, tartar, thousand island,
toum, verjuice, verjus, zhoug`

/** Bought dried unless the name says fresh. */
export const DRIED_HERBS = `
lavender, savory`

export const SPICES = `
achiote, advieh, ajwain, aleppo, ancho chile, annatto, baharat, berbere, biber,
bonito, bouquet garni, cassia, chaat, chile de arbol, curry mix, dukkah, dulse,
espelette, fine herb, fleur de sel, furikake, garlic flake, gomasio,
grains of paradise, guajillo, guajillo chile, hawaij, jerk, juniper,
kala namak, kashmiri, kelp, mahlab, mahleb, maldon, masala, meat tenderizer,
methi, panch phoron, pasilla, pasilla chile, piment, pollen, quatre epices,
rub, sansho, sazon, seasoning, seaweed, seed, shichimi, sichuan, spice,
szechuan, tajin, togarashi, urfa, vadouvan, wakame`

export const BAKING = `
agar, almond paste, angelica, baking chocolate, baking mix, batter mix,
bisquick, bread mix, brownie mix, butterscotch chip, cajeta, cake decoration,
cake mix, candy melt, chestnut, citric acid, cocoa butter, coloring, colouring,
cookie mix, cooking chocolate, cornbread mix, couverture, crumb, dragee,
dream whip, edible glitter, erythritol, essence, extract, flavoring,
flavouring, fondant, frangipane, frosting, glucose, glycerine, goji,
goji berry, graham cracker crust, gum arabic, hemp, icing, instant pudding,
isomalt, jaggery, jello, lecithin, malt, marshmallow cream, marshmallow creme,
matzo meal, medjool, meringue, mincemeat, mixed seed, muffin mix,
orange blossom water, orange flower water, pancake mix, panela,
peanut butter chip, pectin, piloncillo, psyllium, pudding mix, rennet,
rose petal, sourdough starter, splenda, starch, stem ginger, stevia, suet, tallow,
sugar paste, sweetener, syrup, tapioca, toffee bit, waffle mix, wheat gluten,
xylitol`
