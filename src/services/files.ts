export type ShareOutcome = 'shared' | 'cancelled';

export interface PickedFile {
  /** In bytes, where the system tells it. */
  size: number | null;
  readText(): Promise<string>;
}

/** The share sheet and the file picker. A failure rejects; cancelling does not. */
export interface Files {
  /** `name` includes its extension. */
  sharePng(name: string, base64: string): Promise<ShareOutcome>;
  shareJson(name: string, text: string): Promise<ShareOutcome>;
  /** Null when the holder cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the app's own folders. */
  discardCopies(): Promise<void>;
}
