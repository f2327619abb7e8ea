// Walking: frames to readings, readings to alerts, and the watches beside them.
import { NO_ALERT } from '../feedback/AlertPlayer';
import { attempt } from '../helpers/attempt';
import { Store } from '../helpers/Store';
import type { ModeParts, ModeRunner, ModeVisit } from '../modes/ModeRunner';
import type { Speech } from '../speech/SpeechQueue';
import type { Measurement } from './depth/DepthReader';
import { DepthSource } from './depth/DepthSource';
import { Radar } from './Radar';
import { isSighted, type DepthReading } from './reading';
import { spokenDistance, STARTING_VIEW, viewOf } from './walkingView';
import { AimWatch } from './warnings/AimWatch';
import { PaceWatch } from './warnings/PaceWatch';
import { SightWatch } from './warnings/SightWatch';
import { watchOutputs } from './warnings/watchOutputs';

/** A frame that takes longer than this tells of the past. */
const FRAME_WORK_LIMIT_MS = 1000;
const RETRY_PAUSE_MS = 200;

export class WalkingMode implements ModeRunner {
  readonly view = new Store(STARTING_VIEW);
  /** The newest frame's depth and reading, while the radar runs. */
  readonly latest = new Store<Measurement<DepthReading> | null>(null);

  constructor(private readonly parts: ModeParts) {}

  start(visit: ModeVisit): () => void {
    const { alerts, services } = this.parts;
    attempt(() => services.tickPlayer.keepWarm(true));
    visit.scope.onClose(() => services.tickPlayer.keepWarm(false));
    visit.scope.onClose(() => {
      alerts.play(NO_ALERT);
      this.view.set(STARTING_VIEW);
      this.latest.set(null);
    });
    watchOutputs(this.parts, visit, alertsOff =>
      this.view.patch({ alertsOff }),
    );
    void this.scan(visit);

    let answer: Speech | null = null;
    return () => {
      answer?.cancel();
      const text = spokenDistance(this.view.get());
      answer = visit.say({ text, urgency: 'prompt', fleeting: true });
    };
  }

  private async scan(visit: ModeVisit): Promise<void> {
    const { alerts, cues, depthModel, settings } = this.parts;
    const { scope, viewfinder } = visit;
    const source = new DepthSource(depthModel, settings);
    const radar = new Radar(settings, scope, alert => {
      alerts.play(alert ?? NO_ALERT);
      this.view.patch(viewOf(alert));
    });
    const sight = new SightWatch(visit, cues);
    const pace = new PaceWatch(visit);
    const aim = new AimWatch(visit);
    scope.watch(sight.warned, () => {
      if (this.view.get().sight === 'starting') this.view.patch(viewOf(null));
    });

    while (scope.isOpen) {
      try {
        const { reading, grid } = await viewfinder.look(
          FRAME_WORK_LIMIT_MS,
          frame => source.measure(frame),
        );
        if (!scope.isOpen) return;
        this.latest.set({ reading: radar.receive(reading), grid });
        sight.note(isSighted(reading));
        pace.noteReading();
        aim.note(reading.pitchDeg);
      } catch {
        sight.note(false);
        await scope.sleep(RETRY_PAUSE_MS);
      }
    }
  }
}
