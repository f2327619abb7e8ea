// `replay read`: all that Read Text speaks while a picture is held still.
import { APP_LANGUAGE, type TextEngine, type TextLine } from '@forefeel/shared';

import { headlessApp } from '../node/headlessApp';
import { nodeTextEngine } from '../text/nodeTextEngine';
import type { Replayer } from './Replayer';

const FRAME_MS = 250;
/** Time to try every turn, and for a cut block to stop growing. */
const QUIET_MS = 5000;

/** A still picture gives the same lines every time, so each turn is read once. */
function readingOnce(engine: TextEngine) {
  const answers = new Map<number, Promise<TextLine[]>>();
  const textEngine: TextEngine = {
    scripts: engine.scripts,
    read(frame, request) {
      const answer =
        answers.get(request.quarterTurns) ?? engine.read(frame, request);
      answers.set(request.quarterTurns, answer);
      return answer;
    },
  };
  return { textEngine, answers };
}

export function createReplayer(): Replayer {
  const engine = nodeTextEngine();
  return {
    async run(_, openView) {
      const view = await openView();
      const { textEngine, answers } = readingOnce(engine);
      const app = await headlessApp('readText', { textEngine });
      for (let quietMs = 0; quietMs < QUIET_MS; quietMs += FRAME_MS) {
        await app.show(view);
        await app.clock.advance(FRAME_MS);
        if (app.core.readText.view.get().status === 'reading') quietMs = 0;
      }
      app.core.close();
      // An engine that failed makes this an error, not an empty reading.
      await Promise.all(answers.values());
      // Notices are in plain "en"; English text takes the device's "en-GB".
      const texts = app.log.flatMap(output =>
        output.kind === 'speak' && output.language !== APP_LANGUAGE
          ? output.text
          : [],
      );
      return { text: texts.join('\n') };
    },
    close: () => engine.close(),
  };
}
