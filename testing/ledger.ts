// What one phone owes the household, kept in plain grams beside the real app.

/** The amount of a product that a home keeps, if it is a staple. */
const KEPT = 500

const positive = (grams) => Math.max(0, grams)

/** One product on one trip. */
class Account {
  cooked = 0
  typed = 0
  /** The other phone's share, and the part of `bought` that was for it. */
  theirs = 0
  boughtForThem = undefined
  own = null
  /** Asked for although there was enough. */
  extra = 0
  stock = 0
  bought = 0
  lastTick = 0
  dropped = 0
  isDeleted = false
  hasReminder = false

  constructor({ isStaple = false, held = 0, boughtEarlier = 0 } = {}) {
    Object.assign(this, { isStaple, held, boughtEarlier })
  }

  get need() {
    return this.cooked + this.typed + this.theirs
  }

  get chosen() {
    const { own, need } = this
    if (!own) return need
    if (need > own.at) return own.grams + need - own.at
    return own.grams > own.at ? own.grams : Math.min(own.grams, need)
  }

  get atHome() {
    return Math.max(
      this.stock,
      this.isStaple && this.cooked <= KEPT ? this.cooked : 0
    )
  }

  /** The law: what was asked for and is in no other place is open. */
  get balance() {
    return this.chosen + this.extra - this.atHome - this.bought - this.dropped
  }

  get open() {
    return positive(this.balance)
  }

  /** By reminders, of earlier trips and of this one. */
  get reminded() {
    return (
      positive(this.held - this.bought) + (this.hasReminder ? this.open : 0)
    )
  }

  /** So that what is asked for next opens in full. */
  forgetSurplus() {
    const surplus = positive(-this.balance)
    const undropped = Math.min(surplus, this.dropped)
    if (this.need < this.own?.at)
      this.own = { grams: this.chosen, at: this.need }
    this.dropped -= undropped
    this.extra += surplus - undropped
  }

  buy(grams) {
    this.bought += grams
    const share = Math.max(this.boughtForThem ?? 0, grams > 0 ? this.theirs : 0)
    if (this.theirs || share) this.boughtForThem = Math.min(share, this.bought)
  }

  hearOfPurchase(more) {
    if (more <= 0) return
    this.lastTick = more + (this.isTicked || this.hasNews ? this.lastTick : 0)
    this.hasNews = true
    this.bought += more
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
    const theirs = Math.min(wanted, this.theirs)
    return { mine: wanted - theirs, theirs }
  }

  next() {
    const next = new Account({
      isStaple: this.isStaple,
      held: this.reminded,
      boughtEarlier: this.boughtEarlier + (this.boughtForThem ?? 0),
    })
    const carried = this.hasReminder ? 0 : this.open
    next.theirs = Math.min(
      carried,
      positive(this.shares.theirs - (this.boughtForThem ?? 0))
    )
    next.typed = carried - next.theirs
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
    const hearOfMine = () => {
      if (sender.other.trip !== this.trip) return
      for (const [mine, sent] of pairs()) {
        const bought =
          sent.boughtEarlier +
          (sent.shares.theirs > 0 ? (sent.boughtForThem ?? 0) : 0)
        if (mine.need > 0 || mine.hasLine)
          mine.hearOfPurchase(bought - mine.boughtForMe)
      }
    }
    if (this.other.trip !== sender.trip) {
      if (this.other.joined === this.trip) {
        hearOfMine()
        this.finish()
      }
      this.other = { trip: sender.trip, joined: this.trip }
      for (const [mine] of pairs())
        Object.assign(mine, {
          theirs: 0,
          boughtEarlier: 0,
          boughtForThem: undefined,
          boughtForOld: mine.boughtForThem,
        })
    }
    for (const [mine, sent] of pairs()) {
      const theirs = positive(sent.shares.mine - mine.boughtEarlier)
      if (theirs && !mine.theirs && mine.boughtForThem === undefined)
        mine.forgetSurplus()
      mine.theirs = theirs
      if (mine.need === 0) mine.extra = 0
      if (mine.open > 0) mine.isDeleted = false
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
