// Chooses the quarter turn and the script for each frame. It stays with the last
// that read well, and tries the others when that finds little or nothing.
import type { TextRequest } from '../services';
import type { Page } from './layout/layOut';

const TURNS = [0, 1, 3, 2] as const;
// Wrong-way-up print gives a few likely words too, so a rival must clearly win.
const INCUMBENT_ADVANTAGE = 1.5;
const MIN_RIVAL_SCORE = 2;
const FRAMES_BETWEEN_SURVEYS = 20;

/** A comparison of every turn and script on text that none has read well. */
interface Survey {
  untried: TextRequest[];
  best: TextRequest;
  bestScore: number;
}

const isSame = (a: TextRequest, b: TextRequest) =>
  a.quarterTurns === b.quarterTurns && a.script === b.script;

export class RequestSearch {
  /** What to ask of the engine next. */
  request: TextRequest;
  private lastGood: TextRequest;
  private survey: Survey | null = null;
  private trustedFrames = 0;
  private probes = 0;

  constructor(private readonly scripts: readonly string[]) {
    this.request = this.lastGood = { quarterTurns: 0, script: scripts[0] };
  }

  /** Takes the answer to `request`, and says whether it can be believed. */
  accept(page: Page): boolean {
    const isIncumbent = isSame(this.request, this.lastGood);
    const score = page.score * (isIncumbent ? INCUMBENT_ADVANTAGE : 1);
    const scoreToBeat =
      this.survey?.bestScore ?? (isIncumbent ? 0 : MIN_RIVAL_SCORE);
    if (page.wellRead && score >= scoreToBeat) {
      this.settleOn(page);
      return true;
    }
    if (!this.survey && page.blocks.length === 0) {
      this.passOver();
      return isIncumbent;
    }
    if (this.trustedFrames > 0) {
      this.trustedFrames--;
      return true;
    }
    this.compare(score);
    return false;
  }

  /** After no answer or an empty one: every second frame tries something else. */
  passOver(): void {
    if (this.survey) return this.compare(0);
    const others = this.alternativesTo(this.lastGood);
    this.trustedFrames = 0;
    this.request = isSame(this.request, this.lastGood)
      ? others[this.probes++ % others.length]
      : this.lastGood;
  }

  private settleOn(page: Page): void {
    // An engine that reads turned text by itself still reads upright text best.
    const turns = (this.request.quarterTurns - page.quarterTurns + 4) % 4;
    const quarterTurns = turns as TextRequest['quarterTurns'];
    this.request = this.lastGood = { ...this.request, quarterTurns };
    this.survey = null;
    this.probes = 0;
    this.trustedFrames = Math.max(1, this.trustedFrames - 1);
  }

  private compare(score: number): void {
    const survey = (this.survey ??= {
      untried: this.alternativesTo(this.request),
      best: this.lastGood,
      bestScore: MIN_RIVAL_SCORE,
    });
    if (score > survey.bestScore) {
      survey.best = this.request;
      survey.bestScore = score;
    }
    const next = survey.untried.shift();
    this.request = next ?? survey.best;
    if (next) return;
    this.survey = null;
    this.trustedFrames = FRAMES_BETWEEN_SURVEYS;
  }

  private alternativesTo(request: TextRequest): TextRequest[] {
    return [
      ...TURNS.map(quarterTurns => ({ ...request, quarterTurns })),
      ...this.scripts.map(script => ({ ...request, script })),
    ].filter(other => !isSame(other, request));
  }
}
