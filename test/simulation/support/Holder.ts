import {idNumbered} from '../../../dev/sampleTickets';
import type {Ticket} from './spec';
import {dayText, timeText} from './time';
import type {World} from './World';

const draftOf = ({kind, title, cents, lastDay}: Ticket) => ({
  kind,
  title,
  amount: (cents / 100).toFixed(2),
  currency: 'USD',
  expiresOn: dayText(lastDay),
  purchaseDate: '',
  windowDays: '',
  merchant: '',
  reference: 'A private code',
  note: 'A private note',
});

/** Does each thing twice: in the wallet that the oracle reads, and through the store's actions. */
export class Holder {
  private ticketsAdded = 0;
  private origins = new Map<string, string>();
  /** Tickets and rescues alike, the last edited last. */
  private byLastEdit = new Map<string, Ticket>();

  constructor(private world: World) {}

  async add(details: Partial<Ticket>) {
    const serial = ++this.ticketsAdded;
    const ticket = {
      id: idNumbered(serial),
      kind: 'gift_card',
      title: `Ticket ${serial}`,
      cents: 5000,
      ...details,
    };
    await this.save('add', ticket);
    return ticket;
  }

  edit(ticket: Ticket, changes: Partial<Ticket>) {
    return this.save('edit', {...ticket, ...changes});
  }

  /** Gives the way to undo it. */
  async delete(ticket: Ticket) {
    this.record('delete', ticket.id, null);
    const item = await this.world.act(({actions}) =>
      actions.deleteItem(ticket.id),
    );
    return () => {
      this.record('undo delete', ticket.id, ticket);
      return this.world.act(({actions}) => actions.undoDelete(item));
    };
  }

  /** Gives the way to undo it. */
  async rescue(ticket: Ticket, usedMinor: number, keepRest: boolean) {
    const {id, cents} = ticket;
    const isSplit = keepRest && usedMinor < cents;
    this.record(
      isSplit ? 'rescue a part' : 'rescue',
      id,
      isSplit ? {...ticket, cents: cents - usedMinor} : null,
    );
    const rescueId = await this.world.act(({actions, state}) =>
      actions.rescueItem(state.getState().items.get(id), {usedMinor, keepRest}),
    );
    const used = {...ticket, id: rescueId, cents: isSplit ? usedMinor : cents};
    this.origins.set(rescueId, this.originOf(ticket));
    this.remember(used);
    return () => this.undoRescue(used);
  }

  private undoRescue(used: Ticket) {
    const {wallet, phone} = this.world;
    const family = [...this.byLastEdit.values()].filter(
      each => this.originOf(each) === this.originOf(used),
    );
    const rest = family.find(
      ({id, lastDay}) => wallet.tickets.has(id) && lastDay >= phone.today,
    );
    const isPart = used.id !== this.originOf(used);
    const [kept, absorbed] = rest && isPart ? [rest, used] : [used, rest];
    if (absorbed) {
      this.record('absorb', absorbed.id, null);
    }
    this.record('undo rescue', kept.id, {
      ...(rest ?? family.at(-1)),
      id: kept.id,
      cents: used.cents + (rest?.cents ?? 0),
    });
    return this.world.act(({actions}) =>
      actions.undoRescue(used.id, {onTheSpot: false}),
    );
  }

  setTime(sinceMidnight: number) {
    this.world.wallet.time = sinceMidnight;
    return this.changeSettings({reminderTime: timeText(sinceMidnight)});
  }

  setEnabled(slot: string, isOn: boolean) {
    const {wallet} = this.world;
    wallet.enabled = {...wallet.enabled, [slot]: isOn};
    return this.changeSettings({offsetsEnabled: wallet.enabled});
  }

  private changeSettings(change) {
    this.world.note('setting change', change);
    return this.world.act(({actions}) => actions.changeSettings(change));
  }

  private save(what: string, ticket: Ticket) {
    this.record(what, ticket.id, ticket);
    return this.world.act(({actions}) =>
      actions.saveItem(ticket.id, draftOf(ticket)),
    );
  }

  private originOf({id}: Ticket) {
    return this.origins.get(id) ?? id;
  }

  private remember(ticket: Ticket) {
    this.byLastEdit.delete(ticket.id);
    this.byLastEdit.set(ticket.id, ticket);
  }

  private record(what: string, id: string, ticket: Ticket | null) {
    const {tickets} = this.world.wallet;
    if (ticket) {
      this.world.note(what, [id, ticket.cents, dayText(ticket.lastDay)]);
      tickets.set(id, ticket);
      this.remember(ticket);
    } else {
      this.world.note(what, id);
      tickets.delete(id);
      this.byLastEdit.delete(id);
    }
  }
}
