export const FRUIT = `
acai, ackee, braeburn, breadfruit, cherimoya, citrus, conference, cox, damson,
dragon fruit, durian, feijoa, fruit, fruit salad, gala, golden delicious,
granny smith, greengage, guava, honeycrisp, jackfruit, juice and zest, jujube,
kumquat, longan, loquat, lychee, mangosteen, melon, mirabelle, physalis,
pink lady, pluot, pomelo, quince, rambutan, sloe, soursop, star fruit,
tamarillo, tangelo, ugli, yuzu, zest and juice`

export const VEGETABLES = `
agretti, alfalfa, anaheim, ancho, banana pepper, birds eye, bitter melon,
burdock, callaloo, cardoon, cauliflower steak, chayote, cherry pepper, choi,
choi sum, coleslaw, courgetti, cress, crudite, cubanelle, dandelion, delicata,
endive, fava, fiddlehead, fingerling, frisee, frying pepper, gai lan, gourd,
guacamole, jersey royal, kabocha, kang kong, king edward, long bean,
lotus root, mache, maris piper, marrow, microgreen, mirepoix, mizuna,
mustard green, napa, nettle, nopal, padron pepper, pea shoot, pointed pepper,
purslane, rabe, ramp, ramson, romanesco, romano pepper, runner bean, russet,
salad, salad kit, salsify, samphire, shishito, shishito pepper, slaw,
soffritto, sprout, squash, stir fry, taro, tater, tatsoi, thai pepper, veg,
vegetable, veggie, wax bean, wheatgrass, yam, yukon gold`

export const MUSHROOMS = `
cep, chanterelle, enoki, girolle, maitake, morel, porcini, shimeji, wood ear`

/** Bought fresh unless the name says otherwise. */
export const FRESH_HERBS = `
borage, epazote, lemon balm, lovage, peppermint, perilla, shiso, sorrel,
verbena`

export const OTHER_PRODUCE = `
bouquet, cut flower, daffodil, edible flower, nasturtium, seitan, tulip`
