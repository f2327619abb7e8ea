// The app's two records, in the browser's local storage.
import type { RecordKey, RecordStorage } from '@forefeel/shared';

// Other projects are served from the same local address.
const KEYS: Record<RecordKey, string> = {
  settings: 'forefeel.settings',
  onboarding: 'forefeel.onboarding',
};

export const browserStorage: RecordStorage = {
  read: async key => localStorage.getItem(KEYS[key]),
  write: async (key, json) => localStorage.setItem(KEYS[key], json),
};

export function hasStoredRecords(): boolean {
  return Object.values(KEYS).some(key => key in localStorage);
}

export function forgetStoredRecords(): void {
  Object.values(KEYS).forEach(key => localStorage.removeItem(key));
}
