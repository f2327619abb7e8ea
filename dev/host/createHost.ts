// Builds a phone out of browser stand-ins, with the handles that the panel and
// the tests work it by.
import type { AppServices } from '@forefeel/mobile/src/services/types';
import { Store, type Clock, type Core } from '@forefeel/shared';

import { browserTextEngine } from '../text/browserTextEngine';
import { Walker } from '../walk/Walker';
import { cameraPreview } from './camera/cameraPreview';
import { HostCamera } from './camera/HostCamera';
import { walkSource } from './camera/walkSource';
import { browserSpeech, type SpeechOptions } from './standIns/browserSpeech';
import { browserStorage } from './standIns/browserStorage';
import { HostEvents } from './standIns/HostEvents';
import { PhoneSystem } from './standIns/PhoneSystem';
import { workerModels } from './standIns/workerModels';
import type { Track } from './track';

interface HostOptions extends SpeechOptions {
  clock: Clock;
  framesPerSecond: number;
  track?: Track;
}

export function createHost(options: HostOptions) {
  const { clock, framesPerSecond, track = work => work } = options;
  const events = new HostEvents(clock);
  const system = new PhoneSystem();
  const { switches } = system;
  const walker = new Walker(clock);
  const walk = walkSource(walker, switches.depthSensor);
  const camera = new HostCamera(walk, system, track);
  const speech = browserSpeech(options, { clock, events, switches });
  const textEngine = browserTextEngine();

  camera.film(clock, framesPerSecond);
  switches.muted.subscribe(muted => events.emit({ kind: 'mute', muted }));

  const services: AppServices = {
    clock,
    camera,
    CameraPreview: cameraPreview(camera),
    models: workerModels(track),
    textEngine: {
      scripts: textEngine.scripts,
      read: (frame, request) => track(textEngine.read(frame, request)),
    },
    speaker: speech.speaker,
    screenReader: speech.screenReader,
    haptics: {
      available: switches.haptics,
      tap: strength => events.emit({ kind: 'tap', strength }),
      pulse: (strength, durationMs) =>
        events.emit({ kind: 'pulse', strength, durationMs }),
      hold: strength => events.emit({ kind: 'hold', strength }),
      stop: () => events.emit({ kind: 'stopHold' }),
    },
    tickPlayer: {
      tick: placement => events.emit({ kind: 'tick', ...placement }),
      alarm: placement => events.emit({ kind: 'alarm', ...placement }),
      stopAlarm: () => events.emit({ kind: 'stopAlarm' }),
      cue: (sound, volume) => events.emit({ kind: 'cue', sound, volume }),
      keepWarm: warm => events.emit({ kind: 'warm', warm }),
    },
    device: {
      language: 'en-GB',
      foreground: switches.foreground,
      hot: switches.hot,
      headphones: switches.headphones,
      muted: switches.muted,
      keepAwake: () => undefined,
      openSystemSettings: () => system.openSettings(),
    },
    storage: browserStorage,
    // On react-native-web a view is its DOM element.
    moveFocus: view =>
      (view as unknown as HTMLElement).focus({ preventScroll: true }),
  };

  /** The running app's core, which App hands over at each launch. */
  const core = new Store<Core | null>(null);
  return {
    services,
    events,
    system,
    camera,
    walk,
    walker,
    unvoiced: speech.unvoiced,
    core,
    onLaunch: (launched: Core) => core.set(launched),
  };
}

export type Host = ReturnType<typeof createHost>;
