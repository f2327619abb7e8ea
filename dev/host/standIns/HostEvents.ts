// Everything that the app gives out, as it happens. The loudspeaker, the panel
// and the tests all listen here.
import type { Cancel, Clock } from '@forefeel/shared';

import type { Output } from '../../fakes/fakeServices';

export type HostEvent =
  Output | { kind: 'mute'; muted: boolean } | { kind: 'warm'; warm: boolean };

export type TimedEvent = HostEvent & { atMs: number };

export class HostEvents {
  private readonly listeners = new Set<(event: TimedEvent) => void>();

  constructor(private readonly clock: Clock) {}

  emit(event: HostEvent): void {
    const timed = { ...event, atMs: this.clock.now() };
    this.listeners.forEach(listener => listener(timed));
  }

  subscribe(listener: (event: TimedEvent) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
