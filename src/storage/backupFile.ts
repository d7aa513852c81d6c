import * as v from 'valibot';
import {
  BackupSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_TICKETS,
  type Backup,
  type BackupProblem,
} from '@domain/backup';
import {fail, succeed, type Result} from '@domain/result';
import {FORMAT_VERSION} from './keys';

const APP = 'goodthru';

// Looked at first: a newer file may differ in everything else.
const EnvelopeSchema = v.looseObject({
  app: v.literal(APP),
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const writeBackup = (backup: Backup): string =>
  JSON.stringify({app: APP, format: FORMAT_VERSION, ...backup}, null, 2) + '\n';

function readJson(text: string): Result<unknown, BackupProblem> {
  // Trimming also takes a byte-order mark off.
  const json = text.trim();
  if (json === '') {
    return fail({cause: 'empty'});
  }
  try {
    return succeed(JSON.parse(json));
  } catch {
    return fail({cause: json.startsWith('{') ? 'cutOff' : 'notABackup'});
  }
}

function problemAt(path: string): BackupProblem {
  const [section, index, field = ''] = path.split('.');
  return section === 'tickets' && index
    ? {cause: 'invalidTicket', position: Number(index) + 1, field}
    : {cause: 'invalidField', field: path};
}

export function readBackup(text: string): Result<Backup, BackupProblem> {
  if (text.length > MAX_BACKUP_BYTES) {
    return fail({cause: 'tooLarge'});
  }
  const json = readJson(text);
  if (!json.ok) {
    return json;
  }
  if (!v.is(EnvelopeSchema, json.value)) {
    return fail({cause: 'notABackup'});
  }
  const {format, tickets} = json.value;
  if (format > FORMAT_VERSION) {
    return fail({cause: 'tooNew'});
  }
  if (Array.isArray(tickets) && tickets.length > MAX_BACKUP_TICKETS) {
    return fail({cause: 'tooMany'});
  }
  const backup = v.safeParse(BackupSchema, json.value, {abortEarly: true});
  if (!backup.success) {
    return fail(problemAt(v.getDotPath(backup.issues[0]) ?? ''));
  }
  const seen = new Set<string>();
  const repeated = backup.output.tickets.findIndex(
    ({id}, index) => seen.add(id).size === index,
  );
  return repeated < 0
    ? succeed(backup.output)
    : fail({cause: 'repeatedTicket', position: repeated + 1});
}
