// Describe as Home sees it: its state, its Auto switch and Repeat.
import { Store } from '../helpers/Store';
import type { ModeParts, ModeRunner, ModeVisit } from '../modes/ModeRunner';
import type { DescribeView } from './description';
import { Narrator } from './Narrator';

export class DescribeMode implements ModeRunner {
  readonly view = new Store<DescribeView>({
    status: 'idle',
    auto: false,
    description: null,
  });
  private narrator: Narrator | null = null;

  constructor(private readonly parts: ModeParts) {}

  start(visit: ModeVisit): () => void {
    const narrator = new Narrator(this.parts, visit, this.view);
    this.narrator = narrator;
    visit.scope.onClose(() => {
      this.narrator = null;
      // By the next stay, "ahead" would mean somewhere else.
      this.view.patch({ status: 'idle', description: null });
    });
    return () => narrator.tap();
  }

  setAuto(auto: boolean): void {
    this.view.patch({ auto });
  }

  /** Says the description on screen again. */
  repeat(): void {
    const { description } = this.view.get();
    if (description) this.narrator?.say(description.text);
  }
}
