// Lets a screen watch a value of the core.
import type { Observable } from '@forefeel/shared';
import { useSyncExternalStore } from 'react';

export function useObservable<T>(source: Observable<T>): T {
  return useSyncExternalStore(source.subscribe, source.get);
}

/** Renders again only when that one field changes. */
export function useField<T, Key extends keyof T>(
  source: Observable<T>,
  key: Key,
): T[Key] {
  return useSyncExternalStore(source.subscribe, () => source.get()[key]);
}
