// The one queue through which everything is spoken.
import type { Scope } from '../helpers/Scope';
import { Store } from '../helpers/Store';
import type { Phrase, Voice } from './Voice';

const URGENCIES = ['normal', 'prompt', 'alert'] as const;

export interface Utterance {
  text: string;
  /** The language of recognised text. The app's own words have none. */
  language?: string;
  /**
   * `normal` waits its turn; `prompt` answers the user; `alert` tells of a
   * fault. A higher one breaks into a lower, which then carries on.
   */
  urgency?: (typeof URGENCIES)[number];
  /** Replaces a waiting utterance of the same topic, never one being said. */
  topic?: string;
  /** Dropped when broken into, as it would mislead after news of a fault. */
  fleeting?: boolean;
  onStart?: () => void;
}

export type SpeechOutcome = 'spoken' | 'cancelled' | 'failed';

export interface Speech {
  /** Always resolves. */
  outcome: Promise<SpeechOutcome>;
  cancel(): void;
}

interface Entry extends Utterance {
  rank: number;
  /** What is left to say; null until it starts. */
  phrases: Phrase[] | null;
  end(outcome: SpeechOutcome): void;
}

export class SpeechQueue {
  readonly speaking = new Store(false);
  /** In speaking order, the one being said first. */
  private entries: Entry[] = [];
  private current: { entry: Entry; turn: Scope } | null = null;

  constructor(
    private readonly voice: Voice,
    private readonly scope: Scope,
  ) {}

  /** Queues an utterance, which is cancelled if its owner closes first. */
  say(utterance: Utterance, owner: Scope): Speech {
    const life = owner.child();
    let result: SpeechOutcome = 'cancelled';
    const entry: Entry = {
      ...utterance,
      rank: URGENCIES.indexOf(utterance.urgency ?? 'normal'),
      phrases: null,
      end(outcome) {
        result = outcome;
        life.close();
      },
    };
    const outcome = new Promise<SpeechOutcome>(resolve =>
      life.onClose(() => {
        this.remove(entry);
        resolve(result);
      }),
    );
    if (life.isOpen) this.add(entry);
    return { outcome, cancel: () => life.close() };
  }

  private add(entry: Entry): void {
    this.entries
      .filter(other => entry.topic && other.topic === entry.topic)
      .filter(other => other !== this.current?.entry)
      .forEach(other => other.end('cancelled'));
    const ahead = this.entries.filter(other => other.rank >= entry.rank);
    const brokenInto = ahead.length === 0 ? this.current?.entry : null;
    if (brokenInto?.fleeting) brokenInto.end('cancelled');
    this.entries.splice(ahead.length, 0, entry);
    this.advance();
  }

  private remove(entry: Entry): void {
    this.entries = this.entries.filter(other => other !== entry);
    if (this.current?.entry !== entry) return;
    this.endTurn();
    // A closing mode removes its entries one by one; none may start meanwhile.
    void Promise.resolve().then(() => this.advance());
  }

  private endTurn(): void {
    this.current?.turn.close();
    this.current = null;
  }

  private advance(): void {
    this.speaking.set(this.entries.length > 0);
    const [entry] = this.entries;
    if (!entry || entry === this.current?.entry) return;
    this.endTurn();
    this.current = { entry, turn: this.scope.child() };
    void this.speak(entry, this.current.turn);
  }

  private async speak(entry: Entry, turn: Scope): Promise<void> {
    if (!entry.phrases) {
      entry.phrases = this.voice.plan(entry.text, entry.language);
      entry.onStart?.();
    }
    let interrupt = entry.rank > 0;
    while (turn.isOpen) {
      if (entry.phrases.length === 0) return entry.end('spoken');
      const said = await this.voice.say(entry.phrases[0], interrupt, turn);
      if (!turn.isOpen) return;
      if (!said) return entry.end('failed');
      entry.phrases.shift();
      interrupt = false;
    }
  }
}
