/** These decide wherever they stand, since what follows is a scent or a flavour. */
export const NEVER_FOOD = `
acne, allergy, ant, antibacterial, antifungal, antiperspirant, antiseptic,
aquarium, bathroom, beard, bleach, body, candle, carpet, cat, cleaner,
cleaning, cleanser, conditioner, cough, dental, denture, deodorant, detergent,
diaper, dishwasher, dishwashing, disinfectant, disposable, dog, eczema,
exfoliating, fabric, face, facial, flea, floor, freshener, furniture, gripe,
haemorrhoid, hair, hamster, heartburn, hemorrhoid, hydrocortisone, indigestion,
infant, insect, ironing, kitten, laundry, lawn, lip, lotion, massage,
medicated, moisturiser, moisturising, moisturizer, moisturizing, mosquito,
mouthwash, muscle, nail, nappy, nasal, newborn, pest, pet, poop, potting,
puppy, remover, sanitiser, sanitizer, scented, shampoo, shave, shower,
skincare, soap, spf, stain, sunburn, sunscreen, tanning, teething, throat,
toddler, toilet, tooth, toothpaste, upholstery, washing, wipe`

export const CLEANING = `
air wick, ammonia, ariel, bin, borax, brillo, broom, brush, bucket, bug spray,
cif, citronella, clorox, cloth, clothes peg, clothespin, color catcher,
colour catcher, degreaser, descaler, dettol, domestos, drain, drain unblocker,
drano, dryer sheet, dustbin, duster, dustpan, fairy, febreze, fly spray, glove,
grout, hoover bag, insecticide, kitchen spray, lenor, limescale, lint roller,
lysol, magic eraser, mildew, mold spray, mop, moth, mothball, mould spray,
mousetrap, oven liner, oxiclean, peg, persil, plunger, polish, rag, rat poison,
repellent, roach bait, sack, scent booster, slug pellet, soda crystal,
softener, softener salt, squeegee, starch spray, steel wool, swiffer, tide,
towel, vacuum bag, vanish, wash, wasp, white spirit, windex, window`

export const HOME = `
aa, aaa, adapter, alarm, antifreeze, apron, bag for life, baking sheet,
baking tray, balloon, bedding, beeswax wrap, biro, blanket, blu tack, book,
briquette, bubble wrap, bunting, cable, cake board, cake pan, cake tin,
calendar, canning jar, card, cartridge, chalk, charcoal, charger, cheesecloth,
chopping board, chopstick, christmas cracker, cigarette, coal, colander,
compost, confetti, cookie cutter, cord, corkscrew, crayon, cutlery,
cutting board, de icer, diary, diffuser, distilled water, doily, earphone,
egg cup, engine oil, envelope, eraser, extension lead, fairy light, feed,
felt tip, fertiliser, fertilizer, filter, fire log, firelighter, firewood,
flashlight, flask, flower food, foil roll, foil wrap, folder, food bag,
food wrap, fork, frying pan, fuse, gift, gift wrap, glue, grass seed, grater,
hammer, hanger, headphone, highlighter, hose, hot water bottle, houseplant,
ice cube tray, ice melt, ice tray, incense, ink, jam jar, jug, kindling, knife,
label, ladle, lamp oil, lighter, lighter fluid, loaf pan, loaf tin,
lottery ticket, lunch bag, lunch box, magazine, marker, mason jar, match, mitt,
motor oil, muffin pan, muffin tin, mug, mulch, muslin, newspaper, night light,
notebook, notepad, opener, padlock, paint, paper, paper clip, paper cup,
paper plate, party popper, peeler, pen, pencil, pie dish, pie plate,
pie weight, pillow, piping bag, plant food, plant pot, plastic cup, post it,
postage, printer, propane, puzzle, rolling pin, rubber band, ruler, safety pin,
sandpaper, sandwich box, saucepan, scissors, screenwash, screw, screwdriver,
sealant, sellotape, sewing, sharpie, shirt, shoe, shoelace, sieve, slipper,
snack bag, sock, solvent, spatula, stamp, staple, stapler, stationery, sticker,
sticky note, storage bag, streamer, sunglasses, tablecloth, tape, tea light,
thermos, tights, timer, tinsel, tobacco, tongs, torch, toy, tupperware, twine,
umbrella, underwear, varnish, vase, wax melt, wd 40, weed killer, whisk,
wine glass, ziploc`

export const TOILETRIES = `
after sun, aftershave, aloe vera gel, argan oil, baby oil, balm, bath,
bath bomb, bath foam, bath oil, bath salt, bath soak, blemish, blush, blusher,
bobby pin, bronzer, chapstick, cold cream, colgate, cologne, comb, concealer,
condom, contact lens, contact solution, cotton, cuticle, day cream, deo, dye,
emery board, epsom salt, essential oil, eye cream, eyebrow, eyelash, eyeliner,
eyeshadow, fake tan, flannel, foot cream, foundation, fragrance, hairband,
hairbrush, hairgrip, hairspray, hand cream, hygiene, incontinence, insole,
lens solution, lipstick, listerine, loofah, lubricant, makeup, mascara, mask,
menstrual cup, micellar water, mouth rinse, night cream, nivea, panty liner,
perfume, petroleum jelly, pomade, primer, pumice, razor, retinol, roll on,
sanitary, scrub, scrunchie, self tan, serum, shaving gel, skin cream,
styling mousse, swab, talc, tea tree oil, toner, tweezers, vaseline, washcloth,
wax strip, whitening, witch hazel`

export const PHARMACY = `
advil, aleve, antacid, antihistamine, anusol, arnica, aspirin, bandage,
benadryl, bite cream, blister, bonjela, calamine, calcium, calpol, canesten,
cetirizine, chest rub, claritin, cod liver oil, cold sore, cold sore cream,
collagen, covid test, creatine, dayquil, decongestant, deep heat, diarrhea,
diarrhoea, dioralyte, ear drop, ear plug, echinacea, electrolyte, eye drop,
first aid, fish oil, flu, folic acid, foot powder, gauze, gaviscon, germolene,
glucosamine, hay fever, head louse, hydrogen peroxide, ice pack, imodium,
inhaler, insulin, iodine, itch cream, laxative, lemsip, loratadine, lozenge,
magnesium, medication, medicine, melatonin, migraine, motrin, multivitamin,
naproxen, neosporin, nicotine, nicotine gum, night nurse, nit, nurofen, nyquil,
ointment, omega 3, omeprazole, pain relief, painkiller, pepto bismol, pill,
piriton, pregnancy test, prescription, probiotic, protein powder, rehydration,
relief, remedy, rennie, rubbing alcohol, saline, savlon, sinus, sleep aid,
strepsil, sudafed, supplement, tablet, tcp, thermometer, tums, tylenol,
vapor rub, vapour rub, verruca, vicks, vitamin, vitamin gummy, voltarol, wart,
whey protein, wound dressing, zinc, zyrtec`

export const BABY_AND_PET = `
aptamil, baby biscuit, baby bottle, baby cereal, baby food, baby jar,
baby meal, baby milk, baby porridge, baby pouch, baby powder, baby puree,
baby rice, baby snack, barrier cream, bib, bird, bird nut, bird seed,
breast pad, budgie, catnip, chicken feed, collar, dentastix, dummy, enfamil,
fat ball, fish flake, fish food, follow on milk, gerbil, goldfish flake,
goldfish food, growing up milk, guinea pig, huggies, kibble, leash, litter,
meadow hay, mealworm, nipple cream, nursing pad, pacifier, pampers, pedialyte,
pellet, pigs ear, poo bag, pull up, purina, rabbit food, rabbit hay,
rash cream, rawhide, rusk, sawdust, similac, sippy cup, soother, sudocrem,
suet ball, teat, timothy hay, training pant, whiskas, worming`

/** Household, unless the name has a better word: "tea bag". */
export const FORMS = `
bag, ball, band, basket, blade, bottle, bowl, box, bulb, capsule, case,
container, cover, decoration, dish, dispenser, feeder, gel, glass, hat, holder,
hook, killer, kit, lamp, lid, liner, mat, pad, pan, pant, patch, pin, plate,
pot, protector, rack, refill, ribbon, rope, skewer, solution, sponge, spoon,
spray, straw, string, test, tie, tool, trap, tray, treatment, tube, warmer,
wax, wire, wool`
