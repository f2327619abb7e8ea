// From a frame to its blocks of text, whichever way up they are.
import type { TextEngine } from '../services';
import type { Viewfinder } from '../modes/Viewfinder';
import { layOut, type Block } from './layout/layOut';
import { RequestSearch } from './RequestSearch';

/** Long enough for an engine to load its models and read a dense page. */
const READ_LIMIT_MS = 15_000;

export class TextRecognizer {
  private readonly search: RequestSearch;

  constructor(
    private readonly engine: TextEngine,
    private readonly viewfinder: Viewfinder,
  ) {
    this.search = new RequestSearch(engine.scripts);
  }

  /** The next frame's blocks, or null if it went on trying a turn or a script. */
  async blocks(): Promise<Block[] | null> {
    const { request } = this.search;
    try {
      const page = await this.viewfinder.look(READ_LIMIT_MS, async frame => {
        const { width, height } = frame;
        const size =
          request.quarterTurns % 2
            ? { width: height, height: width }
            : { width, height };
        return layOut(await this.engine.read(frame, request), size);
      });
      return this.search.accept(page) ? page.blocks : null;
    } catch (error) {
      this.search.passOver();
      throw error;
    }
  }
}
