export type DiagnosticName =
  | 'app_opened'
  | 'screen_crashed'
  | 'ticket_added'
  | 'ticket_rescued'
  | 'save_failed'
  | 'reminder_failed'
  | 'plus_unlocked'
  | 'backup_exported'
  | 'backup_imported';

/** There is no field for free text, so nothing about a ticket can travel with it. */
export interface DiagnosticEvent {
  name: DiagnosticName;
  installId: string;
}

export interface Diagnostics {
  log(event: DiagnosticEvent): void;
}
