// The phone's state, and its storage.
import type { Observable } from '../helpers/Store';

export interface Device {
  /** The BCP-47 tag that the phone is set to. */
  readonly language: string;
  /** False when the app is left, locked or covered by a call. */
  readonly foreground: Observable<boolean>;
  readonly hot: Observable<boolean>;
  readonly headphones: Observable<boolean>;
  /** True when the system's volume makes the app's sounds inaudible. */
  readonly muted: Observable<boolean>;
  keepAwake(awake: boolean): void;
  openSystemSettings(): void;
}

/** The only two things that are ever stored. */
export type RecordKey = 'settings' | 'onboarding';

export interface RecordStorage {
  /** Null when nothing is stored; rejects when that cannot be found out. */
  read(key: RecordKey): Promise<string | null>;
  write(key: RecordKey, json: string): Promise<void>;
}
