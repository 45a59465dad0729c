export const DAIRY = `
actimel, almond drink, ayran, baba ganoush, biscuit dough, butter, buttermilk,
cheesecake, coffee mate, cookie dough, cream, creamer, crema, creme brulee,
creme fraiche, crescent roll, custard, dip, egg, egg wash, flora, half and half,
half half, houmous, hummus, kefir, labneh, lard, lassi, lurpak, margarine, milk,
milkshake, mousse, oat drink, olive spread, panna cotta, petit filou, pudding,
quark, semi skimmed, skyr, smetana, soya drink, sunflower spread, taramasalata,
tiramisu, trifle, tzatziki, yakult, yoghurt, yogurt, yolk`

export const CHEESES = `
asiago, babybel, bocconcini, boursin, brie, burrata, caerphilly, cambozola,
camembert, cheddar, cheese, cheshire, chevre, colby, comte, cotija, curd,
dairylea, dolcelatte, edam, emmental, emmentaler, feta, fontina, fromage,
gloucester, gorgonzola, gouda, grana padano, gruyere, halloumi, havarti,
jarlsberg, kefalotyri, leerdammer, maasdam, manchego, mascarpone, monterey jack,
mozzarella, muenster, paneer, parm, parmesan, parmigiano, pecorino, pepper jack,
philadelphia, port salut, provolone, queso, raclette, reblochon, red leicester,
reggiano, ricotta, romano, roquefort, saint agur, scamorza, stilton, taleggio,
tilsit, velveeta, wensleydale`

export const MEAT = `
andouille, back rib, bacon, banger, bavette, beef, biltong, bison,
black pudding, boar, bologna, boston butt, brat, bresaola, brisket, burger,
capicola, capon, charcuterie, chateaubriand, chicken, chicken pie, chipolata,
chorizo, chuck, cold cut, coppa, cornish hen, cottage pie, cutlet, drumette,
drumstick, duck, elk, entrecote, escalope, falafel, fatback, filet mignon,
fish pie, flank, foie gras, frankfurter, gammon, giblet, gizzard, goat, goose,
goujon, ground round, grouse, guanciale, guinea fowl, haggis, ham, hamburger,
hare, hen, hock, hot dog, jamon, kebab, kidney, kielbasa, kofta, lamb, lardo,
lardon, linguica, liver, loin, lunchable, lunchmeat, marrow bone, meat,
meat pie, meatball, meatloaf, merguez, mince, morcilla, mortadella, mutton,
nduja, offal, osso bucco, oxtail, pancetta, partridge, pastrami, pate,
pepperoni, pheasant, picanha, pig, pigeon, pigs in blankets, pork, pork pie,
porterhouse, pot pie, pot roast, poultry, poussin, prime rib, prosciutto, quail,
quiche, quorn, rabbit, rasher, rib eye, rillette, rotisserie, rump, salami,
saucisson, sausage, sausage roll, schnitzel, scotch egg, shank, shepherds pie,
short rib, silverside, sirloin, skirt, soppressata, spare rib, speck, squab,
steak, steak pie, sweetbread, t bone, tenderloin, terrine, topside, tri tip,
tripe, trotter, turkey, veal, venison, white pudding, wiener, wurst`

/** Meat, unless the name has a better word: "celery rib". */
export const CUTS = `
belly, bone, breast, cheek, chop, dripping, fat, fillet, joint, leg, neck,
patty, rib, roast, shin, shoulder, thigh, tongue, wing`

export const FISH = `
abalone, ahi, amberjack, bacalao, barramundi, basa, bass, branzino, bream,
brill, calamari, carp, caviar, char, clam, cockle, cod, coley, conch, crab,
crab cake, crab meat, crab stick, dorade, dover sole, eel, fish, fish cake,
flounder, fluke, gravlax, grouper, gurnard, haddock, hake, halibut, hamachi,
herring, john dory, kipper, langoustine, littleneck, lobster, lox, mackerel,
mahi, mullet, mussel, octopus, oyster, perch, pike, plaice, pollack, pollock,
pomfret, prawn, quahog, roe, salmon, sashimi, scallop, sea bass, sea bream,
seafood, shad, shrimp, skate, smelt, snapper, sole, sprat, squid, squid ink,
sturgeon, surimi, sushi, tilapia, trout, tuna fillet, tuna loin, turbot, urchin,
walleye, whelk, whitebait, whiting, yellowtail`

export const FROZEN = `
arctic roll, chicken kiev, chicken strip, choc ice, cool whip, corn dog,
cornetto, croquette, dim sum, dipper, dumpling, dumpling wrapper, egg roll,
egg roll wrapper, filo, filo dough, fish finger, fish stick, french fry, fry,
gelato, gyoza, hash brown, hash brown potato, hot pocket, ice, ice cream,
ice cream bar, ice cream sandwich, ice lolly, ice pop, kulfi, magnum, mochi,
nugget, onion ring, oven chip, pastry, pastry case, pastry dough, phyllo,
phyllo dough, pie crust, pie dough, pie shell, pierogi, pizza, pizza roll,
popcorn chicken, popcorn shrimp, popsicle, potato smile, potato waffle,
potato wedge, potsticker, ready meal, roast potato, samosa, scampi, sherbet,
shortcrust, sorbet, spring roll, sundae, tater tot, texas toast, tv dinner,
viennetta, vol au vent, waffle, whipped topping, wonton, wonton wrapper,
yorkshire pudding`

export const BAKERY = `
arepa, babka, bagel, baguette, bakewell, bannock, bap, batard, bialy, bloomer,
boule, bread, brioche, brownie, bun, cake, cannoli, challah, chapati, ciabatta,
cinnamon roll, crepe, croissant, crostini, cruffin, crumpet, danish,
danish pastry, donut, dough, doughnut, eclair, flan, flatbread, focaccia,
gateau, gingerbread man, granary, hoagie, hovis, injera, lavash, loaf,
madeleine, muffin, naan, pain au chocolat, pain aux raisins, pain de mie,
pancake, panettone, panini, paratha, pasty, pie, pikelet, pita, pizza base,
pizza crust, profiterole, pumpernickel, roll, roti, sandwich, scone,
sliced brown, sliced white, sourdough, stollen, strudel, tart, toast, tortilla,
turnover, victoria sponge, viennoiserie, warburton, wrap`
