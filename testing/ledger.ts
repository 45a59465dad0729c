// What one phone owes the household, kept in plain grams beside the real app.

/** The amount of a product that a home keeps, if it is a staple. */
const KEPT = 500

const positive = (grams) => (grams > 0.001 ? grams : 0)
const sum = (rows, field) => rows.reduce((all, row) => all + row[field], 0)

/** Takes from each row in turn, and gives what was not there to take. */
function takeFrom(rows, field, grams) {
  for (const row of rows) {
    const taken = Math.min(row[field], grams)
    row[field] = positive(row[field] - taken)
    grams -= taken
  }
  return grams
}

/** One product on one trip. */
class Account {
  cooked = 0
  /** Typed, carried over or from a reminder. */
  goods = []
  /** The other phone's share, and the part of `bought` that was for it. */
  theirs = { grams: 0 }
  boughtForThem = undefined
  /** Goods that joined a line, each with how much of that was seen to by then. */
  added = []
  own = null
  stock = 0
  bought = 0
  lastTick = 0
  dropped = 0
  isDeleted = false
  hasReminder = false

  constructor({ isStaple = false, held = [], boughtEarlier = 0, last } = {}) {
    Object.assign(this, { isStaple, held, boughtEarlier, last })
  }

  get need() {
    return this.cooked + sum(this.goods, "grams") + this.theirs.grams
  }

  gramsAdded = (from = 0) => sum(this.added.slice(from), "grams")

  get chosen() {
    const { own } = this
    if (!own) return this.need
    const need = this.need - this.gramsAdded()
    if (need > own.at) return own.grams + this.need - own.at
    return (
      this.gramsAdded() +
      (positive(own.grams - own.at) ? own.grams : Math.min(own.grams, need))
    )
  }

  get atHome() {
    return Math.max(
      this.stock,
      this.isStaple && this.cooked <= KEPT ? this.cooked : 0
    )
  }

  get seenTo() {
    return this.stock + this.bought + this.dropped
  }

  /** The law: what was asked for and is in no other place is open. */
  get balance() {
    return Math.max(
      this.chosen - this.atHome - this.bought - this.dropped,
      ...this.added.map(
        ({ after }, at) => this.gramsAdded(at) - positive(this.seenTo - after)
      )
    )
  }

  get open() {
    return positive(this.balance)
  }

  /** The reminders of earlier trips, each with what this trip's purchases leave of it. */
  get stillHeld() {
    const rows = this.held.map((one) => ({
      ...one,
      left: one.mine + one.theirs,
    }))
    takeFrom(rows, "left", this.bought)
    return rows
  }

  get reminded() {
    return sum(this.stillHeld, "left") + (this.hasReminder ? this.open : 0)
  }

  markAdded(good) {
    if (this.hasLine)
      this.added.push(Object.assign(good, { after: this.seenTo }))
  }

  add(good) {
    this.goods.push(good)
    this.markAdded(good)
  }

  setTheirs(grams) {
    if (grams && !this.theirs.grams && this.boughtForThem === undefined)
      this.markAdded(this.theirs)
    this.theirs.grams = grams
  }

  planReminders() {
    const rows = this.stillHeld
    for (const { mine, theirs, left } of rows.filter((one) => one.left)) {
      const part = left / (mine + theirs)
      if (theirs) this.setTheirs(this.theirs.grams + theirs * part)
      if (mine) this.add({ grams: mine * part, isOneOff: true })
      this.hasLine = true
    }
    this.held = rows.filter((one) => !one.left)
  }

  afterStep() {
    if (this.need === 0 && this.hadOnlyGoods) this.own = null
    this.hadOnlyGoods = this.need > 0 && this.cooked === 0
    this.added = this.added.filter(({ grams }) => grams)
    for (const good of this.added)
      good.after = Math.min(good.after, this.seenTo)
    if (this.open > 0) this.isDeleted = false
  }

  buy(grams) {
    const theirs = this.theirs.grams
    this.bought = positive(this.bought + grams)
    const share = Math.max(this.boughtForThem ?? 0, grams > 0 ? theirs : 0)
    if (!theirs && !share) return
    const isAllTheirs =
      !positive(this.need - theirs) && this.boughtForOld === undefined
    this.boughtForThem = isAllTheirs
      ? this.bought
      : Math.min(share, this.bought)
  }

  hearOfPurchase(more) {
    if (!positive(more)) return
    this.lastTick = more + (this.isTicked || this.hasNews ? this.lastTick : 0)
    this.hasNews = true
    this.bought += more
  }

  /** Of the trip before, whose leftovers it lowers. */
  hearOfLatePurchase(bought) {
    const { last } = this
    const before = last.left.mine
    last.hearOfPurchase(bought - last.boughtForMe)
    const carried = this.goods.filter(({ isOneOff }) => isOneOff)
    takeFrom(
      this.held,
      "mine",
      takeFrom(carried, "grams", before - last.left.mine)
    )
  }

  get isTicked() {
    return this.open === 0 && this.bought > 0 && !this.isDeleted
  }

  get boughtForMe() {
    return this.bought - (this.boughtForThem ?? 0) - (this.boughtForOld ?? 0)
  }

  /** What each phone wants after stock. */
  get shares() {
    const wanted = positive(this.balance + this.bought)
    const theirs = Math.min(wanted, this.theirs.grams)
    return { mine: positive(wanted - theirs), theirs }
  }

  /** What is open for each phone. */
  get left() {
    const theirs = Math.min(
      this.open,
      positive(this.shares.theirs - (this.boughtForThem ?? 0))
    )
    return { mine: positive(this.open - theirs), theirs }
  }

  next() {
    const held = this.stillHeld
      .filter(({ left }) => left)
      .map(({ mine, theirs, left }) => ({
        mine: (mine * left) / (mine + theirs),
        theirs: (theirs * left) / (mine + theirs),
      }))
    const next = new Account({
      isStaple: this.isStaple,
      held: this.hasReminder ? [...held, this.left] : held,
      boughtEarlier: this.boughtEarlier + (this.boughtForThem ?? 0),
      last: this,
    })
    if (!this.hasReminder) {
      next.setTheirs(this.left.theirs)
      next.add({ grams: this.left.mine, isOneOff: true })
    }
    return next
  }
}

export class Ledger {
  trip = 1
  /** The other phone's last known trip, and the trip of this one that it joined. */
  other = {}

  constructor(names) {
    this.accounts = new Map(names.map((name) => [name, new Account()]))
  }

  finish() {
    this.trip++
    for (const [name, account] of this.accounts)
      this.accounts.set(name, account.next())
  }

  receive(sender) {
    const pairs = () =>
      [...this.accounts].map(([name, mine]) => [
        mine,
        sender.accounts.get(name),
      ])
    const boughtForUs = (sent) =>
      sent.boughtEarlier +
      (sent.shares.theirs > 0 ? (sent.boughtForThem ?? 0) : 0)
    const hearOfMine = () => {
      if (sender.other.trip !== this.trip) return
      for (const [mine, sent] of pairs()) {
        if (mine.need > 0 || mine.hasLine)
          mine.hearOfPurchase(boughtForUs(sent) - mine.boughtForMe)
      }
    }
    if (sender.other.trip === this.trip - 1)
      for (const [mine, sent] of pairs())
        mine.hearOfLatePurchase(boughtForUs(sent))
    if (this.other.trip !== sender.trip) {
      if (this.other.joined === this.trip) {
        hearOfMine()
        this.finish()
      }
      this.other = { trip: sender.trip, joined: this.trip }
      for (const [mine] of pairs()) {
        mine.setTheirs(0)
        mine.added = mine.added.filter(({ grams }) => grams)
        Object.assign(mine, {
          boughtEarlier: 0,
          boughtForThem: undefined,
          boughtForOld: mine.boughtForThem,
        })
      }
    }
    for (const [mine, sent] of pairs()) {
      const theirs = positive(sent.shares.mine - mine.boughtEarlier)
      takeFrom(mine.held, "theirs", Infinity)
      mine.setTheirs(theirs)
      mine.afterStep()
      const more =
        theirs &&
        positive(
          sent.boughtForMe - mine.boughtEarlier - (mine.boughtForThem ?? 0)
        )
      mine.hearOfPurchase(more)
      if (more) mine.boughtForThem = (mine.boughtForThem ?? 0) + more
    }
    hearOfMine()
    for (const [mine] of pairs()) mine.hasNews = false
  }
}
