/** These decide wherever they stand, since what follows is a scent or a flavour. */
export const NEVER_FOOD = `
antibacterial, antiperspirant, antiseptic, bleach, body, candle, cat, cleaner,
cleaning, cleanser, conditioner, cough, dental, deodorant, detergent, diaper,
dishwasher, dishwashing, disinfectant, dog, eczema, exfoliating, fabric, face,
facial, floor, foil, freshener, haemorrhoid, hair, hamster, hemorrhoid,
hydrocortisone, kitten, laundry, lip, lotion, moisturiser, moisturising,
moisturizer, moisturizing, mouthwash, nail, nappy, nasal, pet, puppy, remover,
sanitiser, sanitizer, scented, shampoo, shower, soap, spf, sunscreen, teething,
toilet, toothpaste, washing, wipe`

export const CLEANING = `
air wick, ant bait, ariel, bin, borax, brillo, broom, brush, bucket, bug spray,
cif, clorox, cloth, clothes peg, clothespin, degreaser, descaler, dettol,
dish liquid, dish sponge, dish tab, domestos, drain unblocker, drano,
dryer sheet, duster, dustpan, fairy, febreze, fly spray, garbage bag, glove,
hoover bag, insecticide, kitchen roll, kitchen sponge, kitchen spray, lenor,
limescale, lint roller, loo roll, lysol, magic eraser, mop, mothball, mousetrap,
oxiclean, peg, persil, plunger, polish, rag, repellent, rinse aid, roach bait,
rubbish bag, sack, scourer, scouring pad, soda crystal, softener, softener salt,
squeegee, starch spray, steel wool, surface spray, swiffer, tide, towel,
trash bag, vacuum bag, vanish, wash, white spirit, windex`

export const HOME = `
aa, aaa, antifreeze, bag for life, baking sheet, baking tray, balloon, battery,
beeswax wrap, blu tack, book, briquette, bubble wrap, cable, cake board,
cake case, cake pan, cake tin, canning jar, card, cartridge, charcoal, charger,
cheesecloth, chopstick, christmas cracker, cigarette, cling film, cling wrap,
cocktail stick, coffee filter, compost, corkscrew, crayon, cupcake case,
cupcake liner, cutlery, de icer, diffuser, doily, engine oil, envelope, eraser,
extension lead, fertiliser, fertilizer, filter, firelighter, firewood,
flashlight, flask, food bag, food wrap, fork, freezer bag, frying pan, fuse,
gift wrap, glue, grass seed, grater, hanger, highlighter, hot water bottle,
ice cube tray, incense, ink, jam jar, kindling, knife, light bulb, lighter,
lighter fluid, loaf pan, loaf tin, lottery ticket, lunch box, magazine, marker,
mason jar, match, motor oil, muffin case, muffin pan, muffin tin, mug, mulch,
muslin, napkin, newspaper, notebook, notepad, opener, padlock, paint, paper,
paper clip, paper cup, paper plate, parchment, party popper, peeler, pen,
pencil, pie dish, pie plate, piping bag, plant food, plastic cup, plastic wrap,
post it, postage, potting soil, printer, propane, rubber band, ruler,
safety pin, sandwich bag, saran wrap, saucepan, scissors, screenwash, screw,
sellotape, serviette, sewing, shoelace, slipper, sock, spatula, stamp, staple,
sticker, sticky note, storage bag, streamer, tablecloth, tape, tea light,
thermos, tights, tinfoil, tobacco, toothpick, torch, toy, tupperware, twine,
umbrella, underwear, wax melt, weed killer, whisk, wine glass, ziploc`

export const TOILETRIES = `
after sun, aftershave, aloe vera gel, argan oil, baby oil, balm, bath,
bath bomb, bath foam, bath oil, bath salt, beard oil, blusher, bobby pin,
bronzer, chapstick, cold cream, colgate, cologne, comb, concealer, condom,
contact lens, cotton, cuticle, day cream, denture, deo, dye, emery board,
epsom salt, essential oil, eye cream, eyeliner, eyeshadow, fake tan, flannel,
floss, foot cream, foundation, hairband, hairbrush, hairgrip, hairspray,
hand cream, hand gel, handwash, incontinence, kleenex, lens solution, lipstick,
listerine, loofah, lubricant, makeup, mascara, mask, maxi pad, menstrual cup,
micellar water, night cream, nivea, panty liner, perfume, petroleum jelly,
pomade, pumice, q tip, razor, roll on, sanitary, scrub, scrunchie, self tan,
serum, shave, shave cream, shaving bath foam, shaving cream, shaving gel,
skin cream, styling mousse, sun cream, sunblock, swab, talc, tampon,
tea tree oil, tissue, toner, toothbrush, tweezers, vaseline, washcloth,
wax strip, witch hazel`

export const PHARMACY = `
acetaminophen, advil, aleve, allergy, antacid, antifungal cream, antihistamine,
arnica, aspirin, band aid, bandage, benadryl, bite cream, bonjela, calamine,
calcium, calpol, cetirizine, claritin, cod liver oil, cold sore,
cold sore cream, collagen, covid test, creatine, dayquil, decongestant,
ear drop, ear plug, electrolyte, eye drop, first aid, fish oil, flu, folic acid,
gauze, gaviscon, germolene, hay fever, hydrogen peroxide, ibuprofen, ice pack,
imodium, indigestion, inhaler, insulin, itch cream, laxative, lemsip,
loratadine, lozenge, magnesium, medication, medicine, melatonin, motrin,
multivitamin, naproxen, neosporin, nicotine, nicotine gum, nurofen, nyquil,
ointment, omega 3, omeprazole, pain relief, painkiller, paracetamol,
pepto bismol, pill, piriton, plaster, pregnancy test, prescription, probiotic,
protein powder, rehydration, relief, remedy, rennie, rubbing alcohol, saline,
savlon, strepsil, sudafed, supplement, tablet, thermometer, tums, tylenol,
vapor rub, vapour rub, vicks, vitamin, vitamin gummy, voltarol, whey protein,
wound dressing, zinc, zyrtec`

export const BABY_AND_PET = `
aptamil, aquarium, baby bottle, baby cereal, baby food, baby milk, baby pouch,
baby powder, baby puree, baby rice, baby snack, barrier cream, bib, bird food,
bird seed, breast pad, budgie, catnip, chicken feed, dentastix, dummy, fat ball,
fish flake, fish food, flea, follow on milk, formula, formula milk, gerbil,
growing up milk, guinea pig, huggies, infant milk, kibble, leash, litter,
nipple cream, nursing pad, pacifier, pampers, pigs ear, poo bag, poop bag,
pull up, purina, rabbit food, rash cream, rawhide, rusk, sawdust, sippy cup,
soother, sudocrem, teat, toddler milk, training pant, whiskas, wild bird,
worming`

/** Household, unless the name has a better word: "tea bag". */
export const FORMS = `
bag, blade, bowl, bulb, capsule, container, dish, gel, liner, pad, pan, plate,
skewer, sponge, spray, straw, string, tray`
