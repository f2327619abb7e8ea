// The real core and model files in Node, with no screen. Its clock stands still
// while a model, a resize or the text engine is at work.
import { setImmediate } from 'node:timers/promises';

import type {
  Frame,
  Mode,
  Model,
  ModelName,
  ModelRuntime,
  TextEngine,
} from '@forefeel/shared';

import { fakeFrame } from '../fakes/fakeFrame';
import { ManualClock } from '../fakes/ManualClock';
import { testApp } from '../fakes/testApp';
import { WorkInFlight } from '../fakes/WorkInFlight';
import { nodeModels } from './nodeModels';
import type { Still } from './openImage';

const loaded = new Map<ModelName, Promise<Model>>();

/** Loads each model once, however many apps are started. */
function sharedModels({ track }: WorkInFlight): ModelRuntime {
  return {
    async load(name) {
      const loading = loaded.get(name) ?? nodeModels.load(name);
      loaded.set(name, loading);
      const model = await track(loading);
      return { run: inputs => track(model.run(inputs)), dispose() {} };
    },
  };
}

export async function headlessApp(
  mode: Mode,
  { textEngine, voices }: { textEngine?: TextEngine; voices?: string[] } = {},
) {
  const work = new WorkInFlight(setImmediate);
  const app = await testApp({
    mode,
    voices,
    clock: new ManualClock(work.settle),
    services: {
      models: sharedModels(work),
      ...(textEngine && {
        textEngine: {
          scripts: textEngine.scripts,
          read: (frame, request) => work.track(textEngine.read(frame, request)),
        },
      }),
    },
  });

  /** Hands the camera one frame now, and waits for the work that it starts. */
  async function show(view: Still & Partial<Frame>): Promise<void> {
    await work.settle();
    app.camera.capture(() =>
      fakeFrame(app.clock.now(), {
        ...view,
        resized: size => work.track(view.resized(size)),
      }),
    );
    await work.settle();
  }

  return { ...app, show };
}

export type HeadlessApp = Awaited<ReturnType<typeof headlessApp>>;
