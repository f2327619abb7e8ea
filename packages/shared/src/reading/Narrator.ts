// Speaks the reader's blocks one at a time, each in its own language, and records
// a block only once all of it has been said.
import type { Scope } from '../helpers/Scope';
import { Store } from '../helpers/Store';
import type { ModeParts, ModeVisit } from '../modes/ModeRunner';
import type { SpeechOutcome, Utterance } from '../speech/SpeechQueue';
import { chooseLanguage } from './language/chooseLanguage';
import type { Reader } from './Reader';
import { READ_TEXT_NOTICES, type ReadTextView } from './readTextView';
import type { TextEntry } from './TextMemory';

const ATTEMPTS = 2;
const RETRY_AFTER_MS = 1000;

export class Narrator {
  readonly speaking = new Store(false);
  /** Open for as long as blocks follow each other without a break. */
  private run: Scope | null = null;

  constructor(
    private readonly parts: ModeParts,
    private readonly visit: ModeVisit,
    private readonly reader: Reader,
    private readonly view: Store<ReadTextView>,
  ) {}

  /** Starts on whatever is waiting, unless it is already speaking. */
  carryOn(): void {
    if (this.run?.isOpen) return;
    const run = (this.run = this.visit.scope.child());
    run.onClose(() => this.speaking.set(false));
    void this.speakAll(run).finally(() => run.close());
  }

  /** Falls silent. The part that was broken off is said again by `carryOn`. */
  stop(): void {
    this.run?.close();
  }

  private async speakAll(run: Scope): Promise<void> {
    let lastWasCut = false;
    while (run.isOpen) {
      const entry = this.reader.next(run.now());
      if (!entry) return;
      this.speaking.set(true);
      // "Give 2" may be all that shows of "Give 25 ml".
      if (entry.cut && !lastWasCut) {
        void this.say({ text: READ_TEXT_NOTICES.cutOff }, run);
      }
      lastWasCut = entry.cut !== null;
      await this.speak(entry, run);
    }
  }

  private async speak(entry: TextEntry, run: Scope): Promise<void> {
    const { cues, services } = this.parts;
    const text = entry.passage.text.replace(/\n/g, ' ');
    const language = (entry.language ??= chooseLanguage(
      text,
      services.device.language,
      entry.neighbours,
    ));
    const onStart = () => this.view.patch({ text, language });
    let failures = 0;
    while (run.isOpen) {
      if (entry.unsaid.length === 0)
        return this.reader.memory.recordSpoken(run.now());
      if (failures === ATTEMPTS) {
        cues.play('fault');
        return this.reader.memory.dropCurrent();
      }
      const outcome = await this.say(
        { text: entry.unsaid[0], language, onStart },
        run,
      );
      if (outcome === 'spoken') entry.unsaid.shift();
      else if (++failures < ATTEMPTS) await run.sleep(RETRY_AFTER_MS);
    }
  }

  private say(utterance: Utterance, run: Scope): Promise<SpeechOutcome> {
    const speech = this.visit.say(utterance);
    return speech.outcome.finally(run.onClose(speech.cancel));
  }
}
