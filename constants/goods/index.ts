import * as bakery from "./bakery"
import * as baking from "./baking"
import * as dairy from "./dairy"
import * as frozen from "./frozen"
import * as fruit from "./fruit"
import * as grains from "./grains"
import * as household from "./household"
import * as meat from "./meat"
import * as sauces from "./sauces"
import * as snacksAndDrinks from "./snacks-and-drinks"
import * as spices from "./spices"
import * as tins from "./tins"
import * as vegetables from "./vegetables"

/** The goods guide. docs/goods.md says how to add to it. */
export const GOODS = [
  vegetables,
  fruit,
  bakery,
  dairy,
  meat,
  frozen,
  grains,
  tins,
  sauces,
  spices,
  baking,
  snacksAndDrinks,
  household,
].flatMap((groups) => Object.values(groups).flat())
