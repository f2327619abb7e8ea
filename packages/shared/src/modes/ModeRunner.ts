// What a mode is given, and what it must offer.
import type { AlertPlayer } from '../feedback/AlertPlayer';
import type { Cues } from '../feedback/Cues';
import type { Vibration } from '../feedback/Vibration';
import type { Scope } from '../helpers/Scope';
import type { Observable } from '../helpers/Store';
import type { Services } from '../services';
import type { Settings } from '../settings/records';
import type { Speech, Utterance } from '../speech/SpeechQueue';
import type { LazyModel } from './LazyModel';
import type { Viewfinder } from './Viewfinder';

/** The parts that last as long as the app. */
export interface ModeParts {
  services: Services;
  settings: Observable<Settings>;
  alerts: AlertPlayer;
  cues: Cues;
  vibration: Vibration;
  /** Stays loaded, so that the radar always starts at once. */
  depthModel: LazyModel;
  appScope: Scope;
}

/** One stay in a mode. It ends when its scope closes. */
export interface ModeVisit {
  scope: Scope;
  viewfinder: Viewfinder;
  say(utterance: Utterance): Speech;
}

export interface ModeRunner {
  /** Starts the mode, and returns what a tap on its button does. */
  start(visit: ModeVisit): (tap: { skippedTutorial: boolean }) => void;
}
