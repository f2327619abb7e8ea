// Says how to hold the phone, once each time it stays aimed at floor or sky.
import type { ModeVisit } from '../../modes/ModeRunner';
import { WALKING_ADVICE } from '../../modes/tutorials';

const FLOOR_BEYOND_DEG = 45;
const SKY_BEYOND_DEG = -20;
const SETTLED_AFTER_MS = 3000;

type Aim = 'ahead' | 'down' | 'up';

function aimAt(pitchDeg: number): Aim {
  if (pitchDeg > FLOOR_BEYOND_DEG) return 'down';
  return pitchDeg < SKY_BEYOND_DEG ? 'up' : 'ahead';
}

export class AimWatch {
  private present = { aim: 'ahead' as Aim, sinceMs: 0 };
  private settled: Aim = 'ahead';

  constructor(private readonly visit: Pick<ModeVisit, 'scope' | 'say'>) {}

  note(pitchDeg: number | null): void {
    const nowMs = this.visit.scope.now();
    const aim = aimAt(pitchDeg ?? 0);
    if (aim !== this.present.aim) this.present = { aim, sinceMs: nowMs };
    if (aim === this.settled) return;
    if (nowMs - this.present.sinceMs < SETTLED_AFTER_MS) return;
    this.settled = aim;
    if (aim === 'ahead') return;
    this.visit.say({
      text: `Pointing too far ${aim}. ${WALKING_ADVICE.hold}`,
      urgency: 'prompt',
    });
  }
}
