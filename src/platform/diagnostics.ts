import type {Diagnostics} from '@services/diagnostics';

/** Sends and keeps nothing. A version that sends has to ask the holder first. */
export const silentDiagnostics: Diagnostics = {log() {}};
