import * as v from 'valibot';
import {ItemSchema} from './items/item';
import {TimestampSchema} from './schemas';
import {PreferencesSchema} from './settings';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const MAX_BACKUP_TICKETS = 10_000;

export const BackupSchema = v.object({
  exportedAt: TimestampSchema,
  settings: PreferencesSchema,
  tickets: v.array(ItemSchema),
});

export type Backup = v.InferOutput<typeof BackupSchema>;

export type BackupProblem =
  | {
      cause:
        | 'unreadable'
        | 'tooLarge'
        | 'tooMany'
        | 'empty'
        | 'notABackup'
        | 'cutOff'
        | 'tooNew';
    }
  | {cause: 'invalidField'; field: string}
  /** Positions count from 1. */
  | {cause: 'invalidTicket'; position: number; field: string}
  | {cause: 'repeatedTicket'; position: number};
