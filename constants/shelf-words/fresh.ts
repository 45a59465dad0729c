export const DAIRY = `
actimel, ayran, baba ganoush, biscuit dough, cheesecake, coffee mate,
cookie dough, creamer, crema, creme brulee, crescent roll, dip, egg wash,
flora, labneh, lassi, lurpak, milkshake, mousse, olive spread, panna cotta,
petit filou, pudding, skyr, smetana, sunflower spread, taramasalata, tiramisu,
trifle, yakult`

export const CHEESES = `
babybel, boursin, caerphilly, cambozola, cheshire, curd, dairylea, dolcelatte,
gloucester, jarlsberg, kefalotyri, leerdammer, maasdam, muenster, port salut,
raclette, reblochon, red leicester, reggiano, roquefort, saint agur, scamorza,
taleggio, tilsit, velveeta, wensleydale`

export const MEAT = `
back rib, biltong, bison, black pudding, boar, bologna, brat, bresaola, burger,
capicola, capon, charcuterie, chateaubriand, chicken pie, chicken slice,
chipolata, cold cut, coppa, cornish hen, cottage pie, cutlet, drumette, elk,
escalope, falafel, fatback, fish pie, flank, foie gras, gammon, giblet,
gizzard, goat, goose, goujon, grouse, guinea fowl, haggis, hamburger, hare,
hen, hock, jamon, kebab, kidney, kofta, lardo, linguica, liver, loin,
lunchable, lunchmeat, marrow bone, meat, meat pie, meatloaf, merguez, morcilla,
mortadella, mutton, nduja, offal, osso bucco, partridge, pastrami, pate,
pheasant, picanha, pig, pigeon, pigs in blankets, pork pie, porterhouse,
pot pie, pot roast, poultry, poussin, prime rib, quail, quiche, quorn, rabbit,
rasher, rillette, rotisserie, rump, saucisson, sausage roll, schnitzel,
scotch egg, shank, shepherds pie, silverside, skirt, soppressata, speck, squab,
steak pie, sweetbread, t bone, tenderloin, terrine, topside, tri tip, tripe,
trotter, turkey slice, venison, white pudding, wurst`

/** Meat, unless the name has a better word: "celery rib". */
export const CUTS = `
belly, bone, breast, cheek, chop, dripping, fat, fillet, joint, leg, neck,
patty, rib, roast, shin, shoulder, thigh, tongue, wing`

export const FISH = `
abalone, amberjack, bacalao, barramundi, basa, bass, bream, brill, carp,
caviar, char, cockle, coley, conch, crab cake, crab stick, dorade, dover sole,
eel, fish cake, flounder, fluke, gravlax, grouper, gurnard, hake, hamachi,
herring, john dory, kipper, langoustine, littleneck, mahi, mullet, octopus,
perch, pike, plaice, pollack, pollock, pomfret, quahog, roe, sashimi,
sea bream, seafood, shad, skate, smelt, sole, sprat, squid ink, sturgeon,
surimi, sushi, turbot, urchin, walleye, whelk, whitebait, whiting, yellowtail`

export const FROZEN = `
arctic roll, chicken kiev, chicken strip, choc ice, corn dog, cornetto,
croquette, dim sum, dipper, dumpling, egg roll, egg roll wrapper, gelato,
gyoza, hot pocket, ice cream bar, ice cream sandwich, ice lolly, ice pop,
kulfi, magnum, mochi, nugget, onion ring, pastry, pastry case, pastry dough,
pierogi, pizza roll, popcorn chicken, popcorn shrimp, popsicle, potato smile,
potato waffle, potato wedge, potsticker, ready meal, roast potato, samosa,
scampi, sherbet, sorbet, spring roll, sundae, tater tot, texas toast,
tv dinner, viennetta, vol au vent, waffle, wonton, yorkshire pudding`

export const BAKERY = `
arepa, babka, bakewell, bannock, batard, bialy, bloomer, boule, brownie, bun,
cake, cannoli, chapati, cinnamon roll, crepe, crostini, cruffin, danish,
danish pastry, donut, dough, doughnut, eclair, flan, gateau, gingerbread man,
granary, hovis, injera, lavash, loaf, madeleine, muffin, pain au chocolat,
pain aux raisins, pancake, panettone, panini, paratha, pasty, pie, pikelet,
profiterole, pumpernickel, roti, sandwich, scone, sliced brown, sliced white,
stollen, strudel, tart, toast, turnover, victoria sponge, viennoiserie,
warburton`
