// One stay in Read Text: it reads frame after frame, and answers pause and Repeat.
import type { Store } from '../helpers/Store';
import type { ModeParts, ModeVisit } from '../modes/ModeRunner';
import type { Block } from './layout/layOut';
import { Narrator } from './Narrator';
import { Reader } from './Reader';
import { READ_TEXT_NOTICES, type ReadTextView } from './readTextView';
import { TextRecognizer } from './TextRecognizer';

// Frames closer together cost battery, and share their blur and so their misreadings.
const MIN_FRAME_GAP_MS = 100;
const FAILED_AFTER_MS = 1000;
const RECOVERED_AFTER_FRAMES = 3;
const SOFT_TAP_GAP_MS = 2000;
// Repeat takes what its first frames show, and gives that time to be agreed on.
const REPEAT = { frames: 3, giveUpFrames: 5, giveUpMs: 2000 };

export class ReadingSession {
  private readonly reader = new Reader();
  private readonly narrator: Narrator;
  private paused = false;
  private failed = false;
  private failingSinceMs: number | null = null;
  private goodFrames = 0;
  private softTapAtMs = -Infinity;
  private repeating: { atMs: number; frames: number; found: boolean } | null =
    null;

  constructor(
    private readonly parts: ModeParts,
    private readonly visit: ModeVisit,
    private readonly view: Store<ReadTextView>,
  ) {
    this.narrator = new Narrator(parts, visit, this.reader, view);
    visit.scope.watch(this.narrator.speaking, () => this.showStatus());
  }

  /** Resolves when the mode is left. */
  async run(): Promise<void> {
    const { scope, viewfinder } = this.visit;
    const recognizer = new TextRecognizer(
      this.parts.services.textEngine,
      viewfinder,
    );
    while (scope.isOpen) {
      const gap = scope.sleep(MIN_FRAME_GAP_MS);
      if (!this.paused) await this.readFrame(recognizer);
      await gap;
    }
  }

  togglePause(): void {
    this.paused = !this.paused;
    this.narrator.stop();
    this.answer(READ_TEXT_NOTICES[this.paused ? 'paused' : 'resumed']);
    this.carryOn();
  }

  /** Drops what was waiting, which stays unread, and reads what is in view now. */
  repeat(): void {
    this.narrator.stop();
    this.reader.lookAfresh();
    this.repeating = { atMs: this.visit.scope.now(), frames: 0, found: false };
    this.paused = false;
    if (this.failed) this.answer(READ_TEXT_NOTICES.failed);
    this.showStatus();
  }

  private async readFrame(recognizer: TextRecognizer): Promise<void> {
    const { scope } = this.visit;
    const startMs = scope.now();
    try {
      const blocks = await recognizer.blocks();
      if (!scope.isOpen) return;
      if (blocks && !this.paused) this.see(blocks, scope.now());
      this.failingSinceMs = null;
      if (++this.goodFrames >= RECOVERED_AFTER_FRAMES) this.failed = false;
    } catch {
      if (!scope.isOpen) return;
      this.noteFailure(startMs);
    }
    this.carryOn();
  }

  private see(blocks: Block[], nowMs: number): void {
    const { reader, repeating } = this;
    const isAskedAgain = repeating && ++repeating.frames <= REPEAT.frames;
    const hasReturned = reader.see(
      blocks,
      nowMs,
      isAskedAgain ? repeating.atMs : undefined,
    );
    if (hasReturned) {
      if (nowMs - this.softTapAtMs >= SOFT_TAP_GAP_MS)
        this.parts.vibration.softTap();
      this.softTapAtMs = nowMs;
    }

    if (!repeating) return;
    repeating.found ||= reader.memory.waiting.length > 0;
    if (
      repeating.frames >= REPEAT.giveUpFrames &&
      nowMs - repeating.atMs >= REPEAT.giveUpMs
    ) {
      if (!repeating.found) this.answer(READ_TEXT_NOTICES.nothingInView);
      this.repeating = null;
    }
  }

  private noteFailure(startMs: number): void {
    this.goodFrames = 0;
    this.failingSinceMs ??= startMs;
    const failingMs = this.visit.scope.now() - this.failingSinceMs;
    if (this.failed || failingMs < FAILED_AFTER_MS) return;
    this.failed = true;
    this.parts.cues.play('fault');
    this.visit.say({ text: READ_TEXT_NOTICES.failed });
  }

  private carryOn(): void {
    if (!this.paused) this.narrator.carryOn();
    this.showStatus();
  }

  private answer(text: string): void {
    this.visit.say({ text, urgency: 'prompt', topic: 'readText' });
  }

  private showStatus(): void {
    const idle = this.failed ? 'failed' : 'looking';
    const running = this.narrator.speaking.get() ? 'reading' : idle;
    this.view.patch({ status: this.paused ? 'paused' : running });
  }
}
