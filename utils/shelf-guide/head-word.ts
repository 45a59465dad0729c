import { LOOKALIKES } from "@/constants/goods/words"
import { stemsOf } from "@/utils/text/names"
import { groupOfCompound, groupOfPhrase, type Listing } from "./word-index"

const LONGEST_PHRASE = 4

// What follows these tells about the product: "tuna in oil", "oil for frying".
// "Or" breaks before one word only, as "fish or beef stock" shares its noun.
const CLAUSE_BREAK =
  /[,;:([]|\s(?:[-–]|in|with|without|for|from|plus|such as|like|to|or(?= \S+$))\s/i

/** The groups of a clause's known phrases, last first, each as long as it can be. */
function groupsIn(stems: string[]) {
  const groups: Listing[] = []
  let end = stems.length
  while (end > 0) {
    let start = Math.max(0, end - LONGEST_PHRASE)
    let group = groupOfPhrase(stems.slice(start, end))
    while (!group && start < end - 1)
      group = groupOfPhrase(stems.slice(++start, end))
    group ??= groupOfCompound(stems[start] ?? "")
    if (group) groups.push(group)
    end = start
  }
  return groups
}

/** "milk, coconut" and "pepper (red)", but not "tomatoes, chopped". */
function groupOfInverted([noun = [], aside = []]: string[][]) {
  const isPreparation = aside.some((stem) => /...ed$/.test(stem))
  return aside.length && !isPreparation
    ? groupOfPhrase([...aside, ...noun])
    : undefined
}

function groupByClauses(name: string) {
  const clauses = name.split(CLAUSE_BREAK).map(stemsOf)
  const groups = clauses.flatMap(groupsIn)
  return (
    groupOfPhrase(clauses.length > 1 ? stemsOf(name) : []) ??
    groupOfInverted(clauses) ??
    groups.find((group) => group.rank === "decisive") ??
    groups.find((group) => group.rank !== "vague") ??
    groups[0]
  )
}

/** The group of the words that say what a product is. */
export function headGroup(name: string) {
  const head = groupByClauses(name)
  // Stems hide that "peppers" are never the spice.
  for (const word of name.toLowerCase().split(/[\s,()]+/)) {
    const meaning = LOOKALIKES.get(word)
    if (meaning && head === groupByClauses(word)) return groupByClauses(meaning)
  }
  return head
}
