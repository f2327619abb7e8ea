// The Read Text mode.
import { Store } from '../helpers/Store';
import type { ModeParts, ModeRunner } from '../modes/ModeRunner';

export interface ReadTextView {
  status: 'looking' | 'reading' | 'paused' | 'failed';
  text: string | null;
  language: string | null;
}

export class ReadTextMode implements ModeRunner {
  readonly view = new Store<ReadTextView>({
    status: 'looking',
    text: null,
    language: null,
  });

  constructor(readonly parts: ModeParts) {}

  start(): () => void {
    return () =>
      this.view.patch({
        status: this.view.get().status === 'paused' ? 'looking' : 'paused',
      });
  }

  repeat(): void {
    this.view.patch({ status: 'looking' });
  }
}
