// The Read Text mode. All that it has read is forgotten when it is left.
import { Store } from '../helpers/Store';
import type { ModeParts, ModeRunner, ModeVisit } from '../modes/ModeRunner';
import { ReadingSession } from './ReadingSession';
import type { ReadTextView } from './readTextView';

const NOTHING_READ: ReadTextView = {
  status: 'looking',
  text: null,
  language: null,
};

export class ReadTextMode implements ModeRunner {
  readonly view = new Store(NOTHING_READ);
  private session: ReadingSession | null = null;

  constructor(private readonly parts: ModeParts) {}

  start(visit: ModeVisit): ReturnType<ModeRunner['start']> {
    visit.scope.onClose(() => {
      this.session = null;
      this.view.set(NOTHING_READ);
    });
    const session = new ReadingSession(this.parts, visit, this.view);
    this.session = session;
    void session.run();
    return ({ skippedTutorial }) => {
      if (!skippedTutorial) session.togglePause();
    };
  }

  /** Reads what is in view now, whether or not it has been read. */
  repeat(): void {
    this.session?.repeat();
  }
}
