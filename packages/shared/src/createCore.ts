// Builds the whole app, less its screens, on the services that it is handed.
import { DescribeMode } from './describe';
import { AlertPlayer } from './feedback/AlertPlayer';
import { BRAILLE_HELLO } from './feedback/brailleHello';
import { Cues } from './feedback/Cues';
import { Vibration } from './feedback/Vibration';
import { Scope } from './helpers/Scope';
import { CameraAccess } from './modes/CameraAccess';
import { LazyModel } from './modes/LazyModel';
import { ModeController } from './modes/ModeController';
import { WalkingMode } from './radar/WalkingMode';
import { ReadTextMode } from './reading';
import type { Services } from './services';
import { parseOnboarding, parseSettings } from './settings/records';
import { StoredRecord } from './settings/StoredRecord';
import { SpeechQueue } from './speech/SpeechQueue';
import { Voice } from './speech/Voice';

export const SAVE_FAILED =
  "Couldn't save your settings. They last until you close Forefeel.";
const LOAD_FAILED = "Couldn't load your settings. Using the defaults for now.";

export function createCore(services: Services) {
  const { clock, device, haptics, storage, tickPlayer } = services;
  const scope = new Scope(clock);
  const settings = new StoredRecord('settings', parseSettings, storage, scope);
  const onboarding = new StoredRecord(
    'onboarding',
    parseOnboarding,
    storage,
    scope,
  );
  const voice = new Voice(services, settings);
  const speech = new SpeechQueue(voice, scope);
  const vibration = new Vibration(haptics, settings, scope);
  const parts = {
    services,
    settings,
    onboarding,
    speech,
    vibration,
    cues: new Cues(tickPlayer, vibration, settings),
    alerts: new AlertPlayer({
      tickPlayer,
      device,
      vibration,
      settings,
      speaking: speech.speaking,
      scope,
    }),
    access: new CameraAccess(services),
    depthModel: new LazyModel(services.models, 'depth', scope),
    appScope: scope,
  };
  const runners = {
    walking: new WalkingMode(parts),
    describe: new DescribeMode(parts),
    readText: new ReadTextMode(parts),
  };
  const modes = new ModeController({ ...parts, runners });

  const tell = (text: string) => speech.say({ text, topic: text }, scope);
  for (const { saveFailed } of [settings, onboarding]) {
    scope.watch(saveFailed, failed => failed && tell(SAVE_FAILED));
  }
  // The user may have left to install a voice.
  scope.watch(device.foreground, foreground => foreground && voice.refresh());

  return {
    ...parts,
    ...runners,
    modes,

    /** Loads the stored records and taps hello. Always resolves. */
    async launch(): Promise<void> {
      void voice.refresh();
      parts.depthModel.preload();
      const loaded = await Promise.all([settings.load(), onboarding.load()]);
      if (loaded.includes(false)) tell(LOAD_FAILED);
      modes.mode.set(settings.get().lastMode);
      if (settings.get().brailleHello) vibration.play(BRAILLE_HELLO);
    },

    /** Stops everything, for good. */
    close: () => scope.close(),
  };
}

export type Core = ReturnType<typeof createCore>;
