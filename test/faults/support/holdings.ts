/** What a holder would miss: tickets by id, and settings. */
export interface Holdings {
  tickets: Record<string, object>;
  settings: object;
}

/** Stands for the id that the app gives to the used part of a split ticket. */
export const NEW_PART = 'new part';

export const NOTHING: Holdings = {
  tickets: {},
  settings: {onboarded: false, homeCurrency: 'USD', reminderTime: '09:00'},
};

export function holdingsOf({items, settings}): Holdings {
  const {onboarded, homeCurrency, reminderTime} = settings;
  return {
    tickets: Object.fromEntries(items),
    settings: {onboarded, homeCurrency, reminderTime},
  };
}

/** An undefined ticket is a removal. */
export function withTickets(holdings: Holdings, changes): Holdings {
  const entries = Object.entries({...holdings.tickets, ...changes});
  const tickets = Object.fromEntries(entries.filter(([, ticket]) => ticket));
  return {...holdings, tickets};
}

export const withSettings = (holdings: Holdings, changes): Holdings => ({
  ...holdings,
  settings: {...holdings.settings, ...changes},
});

export const describeTicket = ticket =>
  ticket &&
  [
    ticket.title,
    ticket.amountMinor,
    ticket.expiresOn,
    `note of ${ticket.note?.length ?? 0}`,
    ticket.status === 'rescued' ? `used ${ticket.rescuedAmountMinor}` : 'open',
  ].join(', ');

const linesOf = ({tickets, settings}: Holdings, nameOf = id => id) => [
  JSON.stringify(settings),
  ...Object.entries(tickets).map(
    ([id, ticket]) => `${nameOf(id)}: ${describeTicket(ticket)}`,
  ),
];

/** Empty when they are the same, ticket for ticket and cent for cent. */
export function differences(found: Holdings, wanted: Holdings) {
  const wantedLines = new Set(linesOf(wanted));
  const extra = linesOf(found, id =>
    id in wanted.tickets ? id : NEW_PART,
  ).filter(line => !wantedLines.delete(line));
  return [
    ...extra.map(line => `found ${line}`),
    ...[...wantedLines].map(line => `wanted ${line}`),
  ];
}

/** Each ticket's amount together with the parts used from it. */
export function moneyByOrigin({tickets}: Holdings) {
  const sums = new Map<string, number>();
  for (const {id, splitFrom = id, amountMinor} of Object.values(tickets)) {
    sums.set(splitFrom, (sums.get(splitFrom) ?? 0) + amountMinor);
  }
  return sums;
}
