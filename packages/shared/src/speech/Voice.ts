// Chooses who says a text, the speech engine or the screen reader, and makes
// sure that saying it always comes to an end.
import { attempt } from '../helpers/attempt';
import type { Scope } from '../helpers/Scope';
import type { Observable } from '../helpers/Store';
import type { Services } from '../services';
import type { Settings } from '../settings/records';
import { APP_LANGUAGE, baseLanguage, languageName } from './languages';
import { speakingTimeMs, splitSentences } from './sentences';

// How long to wait for a "finished" event that should come, but may not.
const PATIENCE_FACTOR = 2;
const PATIENCE_MS = 1000;

export interface Phrase {
  text: string;
  language: string;
  /** Whether a screen reader that is on may say it in its own voice. */
  announceable: boolean;
}

type VoiceServices = Pick<Services, 'speaker' | 'screenReader' | 'device'>;

export class Voice {
  private installed: Set<string> | null = null;
  private lastMissing: string | null = null;

  constructor(
    private readonly services: VoiceServices,
    private readonly settings: Observable<Settings>,
  ) {}

  /** Asks which voices there are. Until that is known, each is tried. */
  async refresh(): Promise<void> {
    try {
      const tags = await this.services.speaker.languages();
      this.installed = new Set(tags.map(baseLanguage));
    } catch {
      this.installed = null;
    }
  }

  /** The phrases that say a text. The app's own words have no language. */
  plan(text: string, language?: string): Phrase[] {
    const { device, screenReader } = this.services;
    const wanted = language ?? APP_LANGUAGE;
    const missing = this.installed?.has(baseLanguage(wanted)) === false;
    const used = missing ? device.language : wanted;
    const announceable =
      !language || baseLanguage(used) === baseLanguage(device.language);
    const parts =
      announceable && screenReader.enabled.get()
        ? splitSentences(text)
        : [text];
    return [
      ...(language ? this.missingVoiceNotice(missing ? language : null) : []),
      ...parts.map(part => ({ text: part, language: used, announceable })),
    ];
  }

  /** Resolves with whether it was said. Closing the turn cuts it short. */
  say(phrase: Phrase, interrupt: boolean, turn: Scope): Promise<boolean> {
    const { speaker, screenReader } = this.services;
    const announced = phrase.announceable && screenReader.enabled.get();
    const rate = announced ? 1 : this.settings.get().speechRate;
    const expectedMs = speakingTimeMs(phrase.text, rate);
    const limitMs =
      announced && !screenReader.reportsFinish
        ? expectedMs
        : expectedMs * PATIENCE_FACTOR + PATIENCE_MS;
    const send = async () =>
      announced
        ? screenReader.announce(phrase.text, { interrupt })
        : speaker.speak(phrase.text, phrase.language, rate);

    return new Promise(resolve => {
      const speaking = turn.child();
      const keepEngine = speaking.onClose(() => {
        if (!announced) attempt(() => speaker.cancel());
        resolve(true);
      });
      const finish = (said: boolean) => {
        keepEngine();
        speaking.close();
        resolve(said);
      };
      speaking.after(limitMs, () => speaking.close());
      send().then(
        () => finish(true),
        () => finish(false),
      );
    });
  }

  private missingVoiceNotice(language: string | null): Phrase[] {
    const isNewRun = language !== this.lastMissing;
    this.lastMissing = language;
    return language && isNewRun
      ? this.plan(`No voice for ${languageName(language)}`)
      : [];
  }
}
