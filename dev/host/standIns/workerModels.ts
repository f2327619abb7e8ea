// The app's model files, each in a worker of its own: no run delays a tick or
// another model, and ending the worker gives all its memory back.
import type { Model, ModelName, ModelRuntime } from '@forefeel/shared';
import { wrap } from 'comlink';

import type { Track } from '../track';
import type { ModelService } from './modelService';

async function loadInWorker(name: ModelName, track: Track): Promise<Model> {
  const file = new URL(
    `../../../packages/mobile/src/assets/models/${name}.tflite`,
    import.meta.url,
  );
  const worker = new Worker(new URL('./model.worker.ts', import.meta.url));
  const service = wrap<ModelService>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.addEventListener('message', resolve, { once: true });
      worker.addEventListener('error', reject, { once: true });
    });
    await service.load(file.href);
  } catch (error) {
    worker.terminate();
    throw error;
  }

  let lastRun: Promise<unknown> = Promise.resolve();
  return {
    run(inputs) {
      const outputs = track(service.run(inputs));
      lastRun = outputs.catch(() => undefined);
      return outputs;
    },
    dispose: () => void lastRun.then(() => worker.terminate()),
  };
}

export function workerModels(track: Track): ModelRuntime {
  return { load: name => track(loadInWorker(name, track)) };
}
