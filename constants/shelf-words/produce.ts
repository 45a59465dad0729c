export const FRUIT = `
acai, ackee, apple, apricot, avacado, avocado, banana, berry, blackcurrant,
braeburn, bramley, breadfruit, cantaloupe, cherimoya, cherry, citron, citrus,
clementine, conference, cox, cranberry, damson, dragon fruit, durian,
easy peeler, feijoa, fig, fresh coconut, fruit, fruit salad, gala,
golden delicious, granny smith, grape, grapefruit, greengage, guava, honeycrisp,
honeydew, jackfruit, juice and zest, jujube, kaki, kiwi, kiwi fruit, kumquat,
lemon, lemon juice, lime, lime juice, longan, loquat, lychee, mandarin, mango,
mangosteen, melon, mirabelle, nectarine, orange, papaya, passion fruit, pawpaw,
peach, pear, persimmon, physalis, pineapple, pink lady, plantain, plum, pluot,
pomegranate, pomegranate seed, pomelo, quince, rambutan, redcurrant, rhubarb,
satsuma, sloe, soursop, star fruit, tamarillo, tangelo, tangerine, ugli,
watermelon, whole coconut, yuzu, zest and juice`

export const VEGETABLES = `
agretti, alfalfa, anaheim, ancho, artichoke, arugula, asparagus, aubergine,
baby corn, banana pepper, bean sprout, beet, beetroot, bell pepper, birds eye,
bitter melon, broad bean, broccoli, broccolini, burdock, butternut,
butternut squash, cabbage, calabrese, callaloo, capsicum, cardoon, carrot,
cassava, cauliflower, cauliflower rice, cauliflower steak, cavolo nero,
celeriac, celery, chard, chayote, cherry pepper, chicory, chile, chile pepper,
chili, chili pepper, choi, choi sum, coleslaw, collard, corn, corn cob,
corn on the cob, cos, courgette, courgetti, cremini, cress, crudite, cubanelle,
cucumber, daikon, dandelion, delicata, eggplant, endive, escarole, fava,
fava bean, fennel, fiddlehead, fine bean, fingerling, french bean, fresno,
frisee, frying pepper, gai lan, galangal, garlic, gem, gourd, green bean,
green pepper, guacamole, habanero, habanero pepper, haricot vert, hot pepper,
iceberg, jalapeno, jalapeno pepper, jersey royal, jicama, kabocha, kale,
kang kong, king edward, kohlrabi, leek, lettuce, little gem, long bean,
lotus root, mache, mangetout, maris piper, marrow, mesclun, microgreen,
mirepoix, mixed pepper, mizuna, mooli, mustard green, napa, nettle, nopal, okra,
onion, orange pepper, padron pepper, parsnip, pea shoot, poblano,
poblano pepper, pointed pepper, potato, pumpkin, purslane, rabe, radicchio,
radish, ramp, ramson, rapini, red pepper, rocket, romaine, romanesco,
romano pepper, runner bean, russet, rutabaga, salad, salad kit, salad mix,
salsify, samphire, scallion, scotch bonnet, scotch bonnet pepper, serrano,
serrano pepper, shallot, shishito, shishito pepper, slaw, snap pea, snow pea,
soffritto, spinach, spring mix, sprout, spud, squash, stir fry, string bean,
sugar snap, sunchoke, swede, sweet pepper, taro, tater, tatsoi, tenderstem,
thai pepper, tomatillo, tomato, turnip, veg, vegetable, veggie, watercress,
wax bean, wheatgrass, yam, yellow pepper, yuca, yukon gold, zucchini`

export const MUSHROOMS = `
cep, chanterelle, crimini, enoki, girolle, maitake, morel, mushroom, porcini,
portabella, portobello, shiitake, shimeji, wood ear`

/** Bought fresh unless the name says otherwise. */
export const FRESH_HERBS = `
basil, borage, chervil, chive, cilantro, coriander, curry leaf, dill, dill weed,
epazote, herb, lemon balm, lemongrass, lime leaf, lovage, mint, parsley,
peppermint, perilla, rosemary, sage, shiso, sorrel, spearmint, tarragon, thyme,
verbena`

export const OTHER_PRODUCE = `
bean curd, bouquet, cut flower, daffodil, edible flower, fresh horseradish,
horseradish root, nasturtium, seitan, tempeh, tofu, tulip`
