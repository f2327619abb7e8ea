// Runs the chosen mode while Home is in view, and stops it wholly before
// anything else starts.
import { attempt } from '../helpers/attempt';
import type { Scope } from '../helpers/Scope';
import { Store } from '../helpers/Store';
import type { OnboardingState, Settings } from '../settings/records';
import type { StoredRecord } from '../settings/StoredRecord';
import type { SpeechQueue, Utterance } from '../speech/SpeechQueue';
import { CAMERA_ACCESS_NEEDED, type CameraAccess } from './CameraAccess';
import { HeatGuard } from './HeatGuard';
import { MODE_NAMES, modeAfter, type Mode } from './mode';
import type { ModeParts, ModeRunner, ModeVisit } from './ModeRunner';
import { playTutorial } from './tutorials';
import { Viewfinder } from './Viewfinder';
import { watchLight } from './watchLight';

const MODE_PULSE_MS = 60;
const PERMISSION_CHECK_MS = 1000;
/** The longest that a mode's name may hold back news that it cannot run. */
const NAME_LIMIT_MS = 1500;

interface ControllerParts extends ModeParts {
  settings: StoredRecord<Settings>;
  onboarding: StoredRecord<OnboardingState>;
  speech: SpeechQueue;
  access: CameraAccess;
  runners: Record<Mode, ModeRunner>;
}

export class ModeController {
  readonly mode = new Store<Mode>('walking');
  private readonly heat: HeatGuard;
  private homeShown = false;
  private radarRunning = false;
  /** Owns all that the present state does and says. */
  private scope: Scope;
  private onTap: (() => void) | null = null;

  constructor(private readonly parts: ControllerParts) {
    const { appScope, access, services } = parts;
    this.scope = appScope.child();
    this.heat = new HeatGuard(services.device.hot, appScope);
    appScope.watch(access.permission, permission => {
      if (this.onTap) this.restart({ sayName: permission === 'granted' });
    });
    appScope.watch(services.device.foreground, foreground => {
      if (this.homeShown) this.restart();
      else if (foreground) access.refresh();
    });
  }

  /** Home tells when it gains and loses the screen. */
  setHomeShown(shown: boolean): void {
    if (shown === this.homeShown) return;
    this.homeShown = shown;
    this.restart();
  }

  /** A press on a mode's button: it switches to that mode, or taps in it. */
  press(mode: Mode): void {
    if (mode === this.mode.get()) return this.onTap?.();
    this.mode.set(mode);
    this.restart();
    this.parts.settings.update({ lastMode: mode });
  }

  step(steps: 1 | -1): void {
    this.press(modeAfter(this.mode.get(), steps));
  }

  private restart({ sayName } = { sayName: true }): void {
    const { appScope, access, cues, services, vibration } = this.parts;
    this.onTap = null;
    this.scope.close();
    this.scope = appScope.child();
    access.refresh();

    const mode = this.mode.get();
    const inView = this.homeShown && services.device.foreground.get();
    const allowed = access.permission.get() === 'granted';
    const radarWasRunning = this.radarRunning;
    this.radarRunning = inView && allowed && mode === 'walking';

    if (inView && sayName) this.prompt(MODE_NAMES[mode], { fleeting: true });
    if (!inView && radarWasRunning) this.prompt('Walking stopped');

    if (this.radarRunning) cues.play('start');
    else if (radarWasRunning) cues.play('stop');
    else if (inView) vibration.pulse(MODE_PULSE_MS);
    if (!inView) return;

    attempt(() => services.device.keepAwake(true));
    this.scope.onClose(() => services.device.keepAwake(false));
    this.scope.every(PERMISSION_CHECK_MS, () => access.refresh());
    this.onTap = allowed ? this.run(mode) : this.refuse();
  }

  private run(mode: Mode): () => void {
    const { onboarding, runners, services, speech } = this.parts;
    const { scope } = this;
    const visit: ModeVisit = {
      scope,
      viewfinder: new Viewfinder(services.camera, mode, scope),
      say: utterance => speech.say(utterance, scope),
    };
    this.heat.guard(visit);
    const skipTutorial = playTutorial(mode, visit, onboarding);
    const tap = runners[mode].start(visit);
    void watchLight(visit);
    return () => tap({ skippedTutorial: skipTutorial() });
  }

  private refuse(): () => void {
    const explain = (utterance: Partial<Utterance>) =>
      this.prompt(CAMERA_ACCESS_NEEDED, utterance);
    const cancelBreakIn = this.scope.after(NAME_LIMIT_MS, () =>
      explain({ urgency: 'alert' }),
    );
    this.parts.cues.play('fault');
    explain({ onStart: cancelBreakIn });
    return () => explain({});
  }

  private prompt(text: string, more?: Partial<Utterance>): void {
    this.parts.speech.say(
      { text, urgency: 'prompt', topic: text, ...more },
      this.scope,
    );
  }
}
