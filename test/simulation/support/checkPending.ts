import {must} from './must';
import type {Phone} from './Phone';
import {alarmIdOf, wallOf, type Reminder, type Wallet} from './spec';
import {HOUR, MINUTE, wallAt} from './time';

export const MOST_PENDING = 50;
const SOONEST = 24;

function checkTime({instant, wall}, wantedWall: number, phone: Phone) {
  const shown = phone.system.keepsInstants ? wallAt(instant, phone.zone) : wall;
  // Daylight saving may skip the wanted time, which then keeps the offset of before.
  must(
    shown === wantedWall ||
      wallAt(instant - HOUR, phone.zone) + HOUR === wantedWall,
    'a reminder is set for the reminder time on its day',
    {shown, wantedWall},
  );
}

function checkShares(placed: Reminder[], leftOut: Reminder[], overdue) {
  const soonest = SOONEST - overdue.length;
  must(
    placed.filter(({day}) => day <= leftOut[0].day).length >= soonest,
    'the soonest 24 have a place',
    leftOut[0],
  );
  const covered = new Set([
    ...placed.map(({ticketId}) => ticketId),
    ...overdue.map(({itemId}) => itemId),
  ]);
  const placesForFirstWarnings =
    MOST_PENDING - 1 - Math.max(SOONEST, overdue.length);
  must(
    covered.size > placesForFirstWarnings ||
      leftOut.every(({ticketId}) => covered.has(ticketId)),
    'every ticket has a place before any has more',
  );
}

/** Holds the phone's alarms against the reminders still ahead, and gives those without a place. */
export function checkPending(
  phone: Phone,
  wallet: Wallet,
  ahead: Reminder[],
  lastNoticeDay: number,
) {
  const others = new Map(phone.alarms);
  const placed = [];
  const leftOut = [];
  for (const reminder of ahead) {
    const alarm = others.get(alarmIdOf(reminder));
    (alarm ? placed : leftOut).push(reminder);
    if (alarm) {
      others.delete(alarm.id);
      must(!alarm.isDropped, 'a launch re-arms dropped alarms', alarm);
      checkTime(alarm, wallOf(reminder, wallet), phone);
    }
  }
  const notice = others.get('app:notice');
  others.delete('app:notice');
  if (leftOut.length === 0) {
    must(!notice, 'there is no notice when all fit', notice);
    return leftOut;
  }

  must(
    ahead.length + others.size > MOST_PENDING,
    'when all fit, all are pending',
    leftOut[0],
  );
  must(placed.length + others.size === MOST_PENDING - 1, 'no place is wasted');
  checkShares(placed, leftOut, [...others.values()]);
  const firstGap = wallOf(leftOut[0], wallet);
  const isTooLateOrSaid =
    firstGap - phone.wall <= MINUTE || lastNoticeDay >= leftOut[0].day;
  must(
    isTooLateOrSaid ||
      (notice && !notice.isDropped && isBefore(notice, firstGap, phone)),
    'a notice comes ahead of the first reminder left out',
    {notice, first: leftOut[0]},
  );
  return leftOut;
}

const isBefore = ({instant}, wall: number, {zone}: Phone) =>
  Math.min(wallAt(instant, zone), wallAt(instant - HOUR, zone) + HOUR) < wall;
