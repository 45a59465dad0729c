/** Words of a question that say nothing of its subject. */
export const IDLE_WORDS =
  "a about an and app are be can do does for from get how i in is it me my of on or someone something that the there this to want way what when where why with you your"

/** Each line holds words that Help takes as one. */
export const LIKE_WORDS = [
  "new add create make write insert",
  "delete remove removal erase rid",
  "change edit alter modify adjust fix",
  "order reorder rearrange arrange sort",
  "search find",
  "share send export email",
  "tick cross",
  "untick uncheck",
  "shelf aisle category department",
  "store supermarket",
  "product good item grocery line",
  "amount quantity",
  "serving portion people scale",
  "photo picture image",
  "reminder remind notification alarm",
  "site website",
  "address url link",
  "stock pantry cupboard",
  "phone device",
  "preferred favourite favorite",
  "colour color",
]
