import programs from '@data/state-programs.json';

export interface StateProgram {
  code: string;
  name: string;
  officialUrl: string;
}

export const STATE_PROGRAMS: readonly StateProgram[] = programs;

export const programOf = (code: string | undefined): StateProgram | undefined =>
  STATE_PROGRAMS.find(program => program.code === code);

/**
 * The host that an https address really leads to, or null for any other address.
 * React Native's URL takes an "@" in the query for the end of a user name.
 */
export function secureHostOf(url: string): string | null {
  const authority = /^https:\/\/([^/\\?#]+)/i.exec(url)?.[1] ?? '';
  const host = authority
    .slice(authority.lastIndexOf('@') + 1)
    .replace(/:\d*$/, '')
    .toLowerCase();
  return /^[a-z0-9._-]+$/.test(host) ? host : null;
}
