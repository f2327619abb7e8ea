// One stay in Describe: it answers taps and, with Auto on, watches for new views.
import type { Store } from '../helpers/Store';
import type { ModeParts, ModeVisit } from '../modes/ModeRunner';
import type { DescribeView } from './description';
import { hasSettled, isNewView, type Glance } from './glance';
import { SceneDescriber, snapshotOf, type Scene } from './SceneDescriber';
import { TIMING } from './tuning';
import { COULD_NOT_DESCRIBE } from './wording/notices';

export class Narrator {
  private readonly describer: SceneDescriber;
  private described: Glance | null = null;
  private answeredAtMs = -Infinity;
  private unansweredTaps = 0;
  private failureTold = false;

  constructor(
    private readonly parts: ModeParts,
    private readonly visit: ModeVisit,
    private readonly view: Store<DescribeView>,
  ) {
    const { depthModel, services } = parts;
    this.describer = new SceneDescriber(
      services.models,
      depthModel,
      visit.scope,
    );
    visit.scope.after(TIMING.stayMs, () => {
      this.describer.preload();
      void this.watchForNewViews();
    });
  }

  tap(): void {
    this.unansweredTaps++;
    this.parts.vibration.pulse(TIMING.tapPulseMs);
    if (!this.isWorking) void this.answer();
  }

  /** Waits its turn, in place of any description that is still waiting. */
  say(text: string): void {
    this.visit.say({ text, topic: 'description' });
  }

  private get isWorking(): boolean {
    return this.view.get().status === 'working';
  }

  private get isWatching(): boolean {
    return this.visit.scope.isOpen && this.view.get().auto && !this.isWorking;
  }

  private async watchForNewViews(): Promise<void> {
    const { scope } = this.visit;
    let latest: Glance | null = null;
    while (scope.isOpen) {
      const justBefore = latest;
      latest = null;
      try {
        if (this.isWatching) latest = await this.glance();
      } catch {
        if (this.isWatching) this.fail();
        await scope.sleep(this.intervalMs);
      }
      if (latest && justBefore && this.isDue(latest, justBefore)) {
        await this.answer();
      }
      await scope.sleep(TIMING.glanceEveryMs);
    }
  }

  private get intervalMs(): number {
    return this.parts.settings.get().describeIntervalS * 1000;
  }

  private isDue(latest: Glance, justBefore: Glance): boolean {
    return (
      this.isWatching &&
      this.visit.scope.now() - this.answeredAtMs >= this.intervalMs &&
      hasSettled(latest, justBefore) &&
      this.isUndescribed(latest) &&
      this.isUndescribed(justBefore)
    );
  }

  private isUndescribed(glance: Glance): boolean {
    return !this.described || isNewView(glance, this.described);
  }

  private glance(): Promise<Glance> {
    return this.visit.viewfinder.look(TIMING.pixelsLimitMs, frame =>
      this.describer.glance(frame),
    );
  }

  private async answer(): Promise<void> {
    this.view.patch({ status: 'working' });
    try {
      this.tell(await this.describeLastAskedFor());
    } catch {
      this.fail();
    }
  }

  /** A tap during the work shares its result, unless it points somewhere new. */
  private async describeLastAskedFor(): Promise<Scene> {
    const taps = this.unansweredTaps;
    const scene = await this.describeClearly(TIMING.retakes);
    const outdated =
      this.unansweredTaps > taps && isNewView(await this.glance(), scene);
    return outdated ? this.describeLastAskedFor() : scene;
  }

  private async describeClearly(retakes: number): Promise<Scene> {
    const { scope, viewfinder } = this.visit;
    const snapshot = await viewfinder.look(TIMING.pixelsLimitMs, snapshotOf);
    const scene = await this.describer.describe(snapshot);
    if (!scene.flaw || retakes === 0) return scene;
    await scope.sleep(TIMING.retakeAfterMs);
    return this.describeClearly(retakes - 1);
  }

  private tell(scene: Scene): void {
    if (!this.visit.scope.isOpen) return;
    const wanted = this.unansweredTaps > 0 || this.view.get().auto;
    if (!wanted) return this.view.patch({ status: 'idle' });
    const { text, things, frameSignature } = scene;
    const createdAtMs = this.visit.scope.now();
    const id = `description-${createdAtMs}`;
    this.noteAnswer(scene);
    this.view.patch({
      status: 'idle',
      description: { id, text, things, createdAtMs, frameSignature },
    });
    this.say(text);
  }

  /** Every tap is answered, but Auto tells of a run of failures only once. */
  private fail(): void {
    if (!this.visit.scope.isOpen) return;
    if (this.unansweredTaps > 0 || !this.failureTold) {
      this.say(COULD_NOT_DESCRIBE);
    }
    this.noteAnswer(null);
    this.view.patch({ status: 'failed' });
  }

  /** After a failure nothing counts as described, so Auto tries again. */
  private noteAnswer(described: Glance | null): void {
    this.described = described;
    this.failureTold = described === null;
    this.answeredAtMs = this.visit.scope.now();
    this.unansweredTaps = 0;
  }
}
