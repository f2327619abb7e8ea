// Halves the camera's rate while the phone is hot, and says so once an episode.
import type { Scope } from '../helpers/Scope';
import { Store, type Cancel, type Observable } from '../helpers/Store';
import type { ModeVisit } from './ModeRunner';

const COOL_FOR_MS = 60_000;

export class HeatGuard {
  private readonly slowed: Store<boolean>;
  private cancelRestore: Cancel | null = null;
  private told = false;

  constructor(hot: Observable<boolean>, scope: Scope) {
    this.slowed = new Store(hot.get());
    scope.watch(hot, isHot => {
      this.cancelRestore?.();
      if (isHot) return this.slowed.set(true);
      this.cancelRestore = scope.after(COOL_FOR_MS, () => {
        this.told = false;
        this.slowed.set(false);
      });
    });
  }

  guard(visit: ModeVisit): void {
    const apply = (slowed: boolean) => {
      visit.viewfinder.setHalfRate(slowed);
      if (!slowed || this.told) return;
      visit.say({
        text: 'Reducing speed',
        urgency: 'prompt',
        onStart: () => (this.told = true),
      });
    };
    apply(this.slowed.get());
    visit.scope.watch(this.slowed, apply);
  }
}
