// The vibration motor at the user's strength. It does one thing at a time, and
// an alert always wins over a pattern.
import { attempt } from '../helpers/attempt';
import type { Scope } from '../helpers/Scope';
import { Store, type Observable } from '../helpers/Store';
import type { Haptics, Strength } from '../services';
import type { Settings } from '../settings/records';

export interface Pulse {
  atMs: number;
  durationMs: number;
}

export class Vibration {
  /** False while the motor's calls are failing. */
  readonly working = new Store(true);
  private pattern: Scope | null = null;
  private held: Strength | null = null;

  constructor(
    private readonly haptics: Haptics,
    private readonly settings: Observable<Settings>,
    private readonly scope: Scope,
  ) {}

  /** Null when vibration is turned off or the phone has none. */
  strength(): Strength | null {
    const { hapticStrength } = this.settings.get();
    return hapticStrength !== 'off' && this.haptics.available.get()
      ? hapticStrength
      : null;
  }

  tap(): void {
    this.drive(this.strength(), strength => {
      this.endPattern();
      this.haptics.tap(strength);
    });
  }

  softTap(): void {
    this.drive(this.strength(), () => this.haptics.tap('low'));
  }

  /** One pulse, which leaves a pattern running. */
  pulse(durationMs: number, strength = this.strength()): void {
    if (this.held) return;
    this.drive(strength, chosen => this.haptics.pulse(chosen, durationMs));
  }

  /** Replaces the running pattern. A given strength overrides the setting. */
  play(pulses: readonly Pulse[], strength?: Strength): void {
    this.endPattern();
    this.pattern = this.scope.child();
    for (const { atMs, durationMs } of pulses) {
      const pulse = () => this.pulse(durationMs, strength);
      // Timers stop when the app is left, and that is when "stop" is played.
      if (atMs === 0) pulse();
      else this.pattern.after(atMs, pulse);
    }
  }

  endPattern(): void {
    this.pattern?.close();
  }

  /** Starts the unbroken vibration, or brings it to the present strength. */
  hold(): void {
    const strength = this.strength();
    if (strength === this.held) return;
    this.release();
    this.drive(strength, chosen => {
      this.endPattern();
      this.haptics.hold(chosen);
      this.held = chosen;
    });
  }

  release(): void {
    this.drive(this.held, () => this.haptics.stop());
    this.held = null;
  }

  private drive(
    strength: Strength | null,
    call: (strength: Strength) => void,
  ): void {
    if (strength) this.working.set(attempt(() => call(strength)));
  }
}
