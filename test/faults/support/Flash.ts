export const FAULTS = [
  'fails',
  'landsThenFails',
  'staysFull',
  'killedBefore',
  'killedAfter',
] as const;

export type Fault = (typeof FAULTS)[number];

/** Thrown through a disk's code when the process dies, so that none of the rest runs. */
export class Killed extends Error {}

/** What outlives the process. Each write to it is atomic, and any one can be made to go wrong. */
export class Flash {
  writes = 0;
  /** By the number of the write that they strike. */
  faults = new Map<number, Fault>();
  struck = 0;
  isFull = false;

  constructor(public files = new Map()) {}

  copy() {
    return new Flash(new Map(this.files));
  }

  /** Says whether the system reported success. Removing a file needs no room. */
  write(land: () => void, {needsRoom = true} = {}) {
    const fault = this.faults.get(this.writes++);
    this.isFull ||= fault === 'staysFull';
    const isRefused = fault === 'fails' || (this.isFull && needsRoom);
    this.struck += Number(Boolean(fault) || isRefused);
    if (!isRefused && fault !== 'killedBefore') {
      land();
    }
    if (fault === 'killedBefore' || fault === 'killedAfter') {
      throw new Killed();
    }
    return !isRefused && fault !== 'landsThenFails';
  }
}
