import type {Unsubscribe} from './subscription';

export interface Lifecycle {
  /** False in the background, in the app switcher and under a system prompt. */
  isInFront(): boolean;
  onChange(listener: (inFront: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** True only when the phone is sure that it has no connection. */
  isOffline(): Promise<boolean>;
}

export interface SystemSettings {
  /** Whether this system stops the alarms of an app left unused for months. */
  readonly pausesUnusedApps: boolean;
  openNotifications(): Promise<void>;
  openAppPausing(): Promise<void>;
}
