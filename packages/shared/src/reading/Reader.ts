// Decides what is to be spoken, and in what order: each block that frames agree
// on and that has not been heard.
import { CUT_HOLD_MS, type Reading, type Track } from './agreement/Track';
import { Tracker } from './agreement/Tracker';
import { isStillInView, regroupedFrom } from './regrouping';
import { holdsPart, holdsWhole } from './text/containment';
import { Passage } from './text/Passage';
import { sameTextAs } from './text/similarity';
import { speechParts } from './text/speechParts';
import { TextMemory, type TextEntry } from './TextMemory';

/** What a track was last found to say, and the entry that covers it. */
interface Verdict extends Reading {
  entry: TextEntry;
}

export class Reader {
  readonly memory = new TextMemory();
  private tracker = new Tracker();
  private inView: Track[] = [];
  private readonly verdicts = new WeakMap<Track, Verdict>();
  /** For a track that is to be read again, when that was asked. */
  private readonly askedAgainAtMs = new WeakMap<Track, number>();
  /** Worked out at most once a frame. */
  private cachedWordsInView: Set<string> | null = null;

  /**
   * Takes a frame's blocks, and says whether spoken text has come back into view.
   * With `askedAgainAtMs`, they are read even if they were spoken before then.
   */
  see(
    blocks: readonly Reading[],
    nowMs: number,
    askedAgainAtMs?: number,
  ): boolean {
    this.inView = this.tracker.follow(blocks, nowMs);
    this.cachedWordsInView = null;
    let hasReturned = false;
    this.inView.forEach((track, index) => {
      if (askedAgainAtMs !== undefined)
        this.askedAgainAtMs.set(track, askedAgainAtMs);
      const entry = this.judge(index, nowMs)?.entry;
      if (!entry) return;
      hasReturned ||=
        entry.spokenAtMs !== null && !this.tracker.isRecent(entry.seenAtMs);
      entry.seenAtMs = nowMs;
    });
    return hasReturned;
  }

  /** The entry to speak. It waits a little for undecided blocks that come before it. */
  next(nowMs: number): TextEntry | null {
    const { current, waiting } = this.memory;
    if (
      !current &&
      waiting.length > 0 &&
      nowMs - waiting[0].queuedAtMs < CUT_HOLD_MS
    ) {
      const entries = this.entriesOf(this.inView);
      const undecided = entries.indexOf(undefined);
      if (undecided >= 0 && undecided < entries.indexOf(waiting[0]))
        return null;
    }
    return this.memory.takeNext();
  }

  /** Forgets what was in view and what was waiting, but not what was spoken. */
  lookAfresh(): void {
    this.tracker = new Tracker();
    this.inView = [];
    this.memory.dropUnspoken();
  }

  private entriesOf(tracks: Track[]): (TextEntry | undefined)[] {
    return tracks.map(track => this.verdicts.get(track)?.entry);
  }

  private judge(index: number, nowMs: number): Verdict | undefined {
    const track = this.inView[index];
    const last = this.verdicts.get(track);
    const reading = this.memory.isQueueFull ? null : track.agreed();
    if (!reading) return last;
    // A part passed over as cut is judged again once it proves to be whole.
    const isUnchanged =
      reading.passage.normalized === last?.passage.normalized &&
      (reading.cut || !last.cut);
    if (isUnchanged) return last;
    const entry =
      this.recall(reading, track) ?? this.enqueue(reading, index, nowMs);
    const verdict = { passage: reading.passage, cut: reading.cut, entry };
    this.verdicts.set(track, verdict);
    this.askedAgainAtMs.delete(track);
    return verdict;
  }

  /** The entry that makes it needless to speak a reading. */
  private recall(
    { passage, cut }: Reading,
    track: Track,
  ): TextEntry | undefined {
    const sinceMs = this.askedAgainAtMs.get(track) ?? -Infinity;
    const counts = (entry: TextEntry) =>
      (entry.spokenAtMs ?? Infinity) > sinceMs;
    const entries = this.memory.entries();
    const find = (matches: (heard: Passage) => boolean) =>
      entries.find(entry => matches(entry.passage) && counts(entry));
    const match =
      find(sameTextAs(passage)) ?? (cut && find(holdsPart(passage, cut)));
    if (match) return match;

    return regroupedFrom(
      entries,
      passage,
      entry =>
        counts(entry) &&
        isStillInView(entry.passage, this.wordsInView()) &&
        !this.isIntactElsewhere(entry, track),
    );
  }

  private wordsInView(): Set<string> {
    return (this.cachedWordsInView ??= new Set(
      this.inView.flatMap(track => track.passage.words),
    ));
  }

  /** Whether another block is still all of the entry, as "No exit" beside "Exit". */
  private isIntactElsewhere(entry: TextEntry, track: Track): boolean {
    const fewestWords =
      entry.passage.words.length - track.passage.words.length / 2;
    return this.inView.some(
      other =>
        other !== track &&
        this.verdicts.get(other)?.entry === entry &&
        other.passage.words.length > fewestWords,
    );
  }

  private enqueue(
    { passage, cut }: Reading,
    index: number,
    nowMs: number,
  ): TextEntry {
    const earlier = this.verdicts.get(this.inView[index])?.entry;
    const isBegun =
      earlier &&
      (earlier.spokenAtMs !== null || earlier === this.memory.current);
    const entry: TextEntry = {
      passage,
      cut,
      unsaid: unheardParts(passage, isBegun ? earlier : undefined),
      neighbours: [this.inView[index - 1], this.inView[index + 1]]
        .map(track => track?.passage.text ?? '')
        .join('\n'),
      language: null,
      queuedAtMs: nowMs,
      seenAtMs: nowMs,
      spokenAtMs: null,
    };
    const later = new Set(this.entriesOf(this.inView.slice(index + 1)));
    this.memory.enqueue(entry, other => later.has(other));
    return entry;
  }
}

/** Down a long page, leaves out the sentences heard while the block was cut. */
function unheardParts(passage: Passage, earlier?: TextEntry): string[] {
  const parts = speechParts(passage);
  if (!earlier?.cut) return parts;
  const first = parts.findIndex(
    part => !holdsWhole(new Passage(part))(earlier.passage),
  );
  return parts.slice(Math.max(0, first));
}
