export const GRAINS = `
acini di pepe, agnolotti, amaranth, anelli, angel hair, arborio, barley,
basmati, bean thread, bomba, bran, bran flake, bucatini, buckwheat, bulgar,
bulghur, bulgur, campanelle, cannelloni, capellini, carnaroli, casarecce,
cavatappi, cavatelli, cereal, cheerio, coco pop, conchiglie, corn flake,
couscous, cream of wheat, dal, dhal, ditalini, einkorn, farfalle, farina, farro,
fettuccine, fettuccini, freekeh, fregola, froot loop, frostie, fusilli, gemelli,
gigli, gnocchi, granola, grit, groat, hamburger helper, kamut, kasha, krispie,
lasagna, lasagne, lentil, linguine, linguini, lumache, mac and cheese, macaroni,
macaroni and cheese, macaroni cheese, mafalde, maftoul, manicotti, matzo ball,
millet, moong, mostaccioli, muesli, mung bean, noodle, oat, oatmeal,
orecchiette, orzo, paccheri, pappardelle, pasta, pastina, penne, perciatelli,
poha, polenta, porridge, puy, quinoa, ramen, ravioli, ready brek, rice,
rice paper, rigatoni, risotto, rotini, sago, semolina, shreddie, soba, sorghum,
spaetzle, spaghetti, spaghettini, special k, spelt, split pea,
spring roll wrapper, strozzapreti, stuffing, stuffing mix, taco shell,
tagliatelle, tagliolini, teff, toor, tortellini, tortelloni, tostada, trofie,
tubetti, udon, urad, vermicelli, weetabix, wheat, wheat berry, wheat germ, ziti`

/** Bought in a tin unless the name says dried or fresh. */
export const PULSES = `
adzuki, bean, black eyed pea, borlotti, cannellini, chana, chickpea, flageolet,
garbanzo, gigante, haricot, lima, pigeon pea, pinto, pulse, soybean, sweetcorn`

/** Bought in a tin unless the name says fresh. */
export const TINNED_FISH = `
albacore, anchovy, pilchard, sardine, tuna, tuna fish`

export const TINS = `
adobo, adobo sauce, agave, agave nectar, agave syrup, ajvar, almond butter,
anchovy paste, apple butter, apple sauce, artichoke heart, au jus, baked bean,
bamboo shoot, beef base, biscoff spread, bisto, bouillon, bovril, branston,
broth, caper, caperberry, cashew butter, castelvetrano, chicken base,
chicken powder, chili con carne, chipotle, chipotle chile, chipotle chili,
chipotle pepper, chocolate spread, chopped tomato, chowder, chutney, clam juice,
cocktail onion, coconut butter, coconut cream, coconut milk, compote,
condensed milk, confit, conserve, consomme, corned beef, cornichon,
cranberry sauce, cream of celery, cream of chicken, cream of coconut,
cream of mushroom, cream of tomato, cream style corn, creamed coconut,
creamed corn, crushed pineapple, crushed tomato, dashi, demi glace,
diced tomato, dill spear, dolma, dried tomato, duck fat, dulce de leche,
evaporated milk, fig spread, fire roasted tomato, fruit cocktail, fruit spread,
gherkin, giardiniera, goose fat, grape leaf, gravy, gravy granule, guava paste,
hazelnut spread, heart of palm, hominy, honey, honeycomb, jam, jelly, kalamata,
kimchi, lemon curd, maple syrup, maraschino cherry, marmalade, marmite,
membrillo, mushy pea, nicoise, nut butter, nutella, olive, oxo, palm heart,
pancake syrup, passata, peanut butter, peeled plum tomato, peeled tomato,
pelati, peppadew, peppadew pepper, pepperoncini, piccalilli, pickle,
pie filling, pimento, pimiento, piquillo, piquillo pepper, preserve,
preserved lemon, puree, quince paste, rice pudding, roasted pepper,
roasted red pepper, san marzano tomato, sauerkraut, seed butter, soup, soup mix,
spaghetti hoop, spam, stewed tomato, stock, stock pot, sun butter,
sunblush tomato, sundried tomato, tahina, tahini, tahini paste, tapenade,
tomato concentrate, tomato paste, tomato sauce, umeboshi, vegemite, vine leaf,
water chestnut, yeast extract`

export const SAUCES = `
aioli, aji amarillo, alfredo, amba, amino, balsamic, balsamic glaze, bearnaise,
bechamel, canola, catsup, chermoula, chili crisp, chili crunch, chimichurri,
colatura, cooking spray, cooking wine, crispy onion, crispy shallot, dijon,
doenjang, doubanjiang, dressing, evoo, fried onion, fried shallot, ghee,
gochujang, harissa, hoisin, hollandaise, horseradish, horseradish cream,
kecap manis, ketchup, kewpie, liquid smoke, maggi, marinade, marinara, mayo,
mayonnaise, miracle whip, mirin, miso, mole, nam pla, nonstick spray, oil, pam,
paste, peri peri, pesto, pico de gallo, piri piri, pomegranate molasses, ponzu,
ragu, ranch, relish, remoulade, rice wine, salad cream, salsa, sambal, sauce,
shaoxing, shaoxing wine, shoyu, soy, sriracha, ssamjang, stone ground mustard,
tabasco, tamari, tamarind, tartar, teriyaki, thousand island, toum, verjuice,
verjus, vinaigrette, vinegar, wasabi, worcestershire, zhoug`

/** Bought dried unless the name says fresh. */
export const DRIED_HERBS = `
bay, lavender, marjoram, mixed herb, oregano, savory, turmeric`

export const SPICES = `
achiote, advieh, ajwain, aleppo, allspice, allspice berry, amchoor, amchur,
ancho chile, anise, aniseed, annatto, asafetida, asafoetida, baharat, berbere,
biber, black pepper, bonito, bouquet garni, caraway, cardamom, cassia, cayenne,
chaat, chile de arbol, chile flake, chili flake, cinnamon, crushed chilli,
crushed red pepper, cumin, curry, curry mix, dukkah, dulse, espelette,
fajita mix, fenugreek, fine herb, fleur de sel, furikake, garlic flake,
garlic granule, gochugaru, gomasio, grains of paradise, guajillo,
guajillo chile, hawaij, herbes de provence, herbs de provence, hing,
italian herb, jerk, juniper, juniper berry, kala namak, kalonji, kashmiri,
katsuobushi, kelp, kombu, mace, mahlab, mahleb, maldon, masala, meat tenderizer,
methi, msg, nigella, nori, nutmeg, old bay, onion flake, panch phoron, paprika,
pasilla, pasilla chile, pepper flake, peppercorn, piment, pimenton,
pollen, quatre epices, ras el hanout, rub, saffron, salt, sansho, sazon,
seasoning, seaweed, seed, sel, sesame, shichimi, sichuan, spice, sumac,
szechuan, taco mix, tajin, togarashi, urfa, vadouvan, wakame, zaatar`

export const BAKING = `
agar, almond, almond meal, almond paste, angelica, arrowroot, atta,
baking chocolate, baking mix, baking powder, baking soda, baking spray,
batter mix, besan, bicarb, bicarbonate, bicarbonate of soda, bisquick,
bittersweet chocolate, brazil nut, bread crumb, bread mix, brownie mix,
butterscotch chip, cacao, cajeta, cake decoration, cake mix, candied ginger,
candied peel, candy melt, cashew, chestnut, chia, chia seed, choc chip,
chocolate chip, chocolate chunk, citric acid, cocoa, cocoa butter, coconut,
coloring, colouring, cookie mix, cooking chocolate, corn flour, corn meal,
corn starch, cornbread mix, couverture, cream of tartar, crisco, crouton, crumb,
crystallised ginger, crystallized ginger, currant, dark chocolate, date,
demerara, dragee, dream whip, edible glitter, erythritol, essence, extract,
filbert, flavoring, flavouring, flax, flax meal, flax seed, flour, fondant,
frangipane, frosting, gelatin, gelatine, glace cherry, glucose, glycerine, goji,
goji berry, graham cracker crust, gum arabic, hazelnut, hemp, hemp heart,
hemp seed, hundreds and thousands, icing, instant pudding, isomalt, jaggery,
jello, ladyfinger, lecithin, linseed, macadamia, maida, malt, marshmallow,
marshmallow cream, marshmallow creme, marzipan, masa, masa harina, matzo meal,
medjool, meringue, mincemeat, mixed peel, mixed seed, molasses, muffin mix,
muscovado, nut, orange blossom water, orange flower water, pancake mix, panela,
panko, peanut butter chip, pecan, pectin, pepita, pignoli, piloncillo, pine nut,
pistachio, plain chocolate, prune, psyllium, pudding mix, pumpkin seed, raisin,
rennet, rose petal, rose water, savoiardi, semisweet chocolate, shortening,
sourdough starter, splenda, sponge finger, sprinkle, starch, stem ginger,
stevia, suet, sugar, sugar paste, sultana, sunflower seed, sweetener, syrup,
tapioca, toffee bit, treacle, turbinado, unsweetened chocolate, vanilla,
vanilla bean, vanilla bean paste, vanilla paste, waffle mix, walnut,
wheat gluten, white chocolate, xanthan, xanthan gum, xylitol, yeast`

/** Known so that "Salz und Pfeffer" makes two rows, as "salt and pepper" does. */
export const SALT_AND_PEPPER_ABROAD = `
pepe, pfeffer, pimienta, poivre, sal, sale, salz, zout`
