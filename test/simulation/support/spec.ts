import {DAY, HOUR} from './time';

// The reminder rules, written from the requirements. Nothing here comes from src/.

const DAYS_AHEAD = {d30: 30, d7: 7, d1: 1, d0: 0};
export const SLOTS = Object.keys(DAYS_AHEAD);

export interface Ticket {
  id: string;
  kind: string;
  title: string;
  cents: number;
  lastDay: number;
}

/** What the holder has told the app. Deleted and rescued tickets are not in it. */
export const emptyWallet = () => ({
  tickets: new Map<string, Ticket>(),
  time: 9 * HOUR,
  enabled: {d30: true, d7: true, d1: true, d0: true},
});

export type Wallet = ReturnType<typeof emptyWallet>;

export interface Reminder {
  ticketId: string;
  slot: string;
  day: number;
}

export const reminderOf = (ticket: Ticket, slot: string): Reminder => ({
  ticketId: ticket.id,
  slot,
  day: ticket.lastDay - DAYS_AHEAD[slot],
});

export const alarmIdOf = ({ticketId, slot}: Reminder) => `${ticketId}:${slot}`;

export const keyOf = (reminder: Reminder) =>
  `${alarmIdOf(reminder)}:${reminder.day}`;

export const wallOf = ({day}: Reminder, wallet: Wallet) =>
  day * DAY + wallet.time;

export function isWanted({ticketId, slot, day}: Reminder, wallet: Wallet) {
  const ticket = wallet.tickets.get(ticketId);
  return wallet.enabled[slot] && ticket?.lastDay === day + DAYS_AHEAD[slot];
}

/** Soonest first. */
export function remindersAfter(wall: number, wallet: Wallet) {
  const slots = SLOTS.filter(slot => wallet.enabled[slot]);
  return [...wallet.tickets.values()]
    .flatMap(ticket => slots.map(slot => reminderOf(ticket, slot)))
    .filter(reminder => wallOf(reminder, wallet) > wall)
    .sort((a, b) => a.day - b.day);
}

/** Reads "$300 flight credit expires in 7 days" as a holder would. */
export function readHeadline(headline: string) {
  const [, dollars, when, days] =
    /^\$([\d,.]+) .*expires (today|tomorrow|in (\d+) days)$/.exec(headline);
  return {
    cents: Math.round(Number(dollars.replaceAll(',', '')) * 100),
    daysLeft: {today: 0, tomorrow: 1}[when] ?? Number(days),
  };
}
