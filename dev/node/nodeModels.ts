// The app's model files in Node, on the same LiteRT.js as the dev host.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { ModelName, ModelRuntime } from '@forefeel/shared';
import { loadLiteRt } from '@litertjs/core';

import { liteRtModel, type LiteRtModel } from '../runtime/liteRtModel';

let started: Promise<unknown> | undefined;

/** LiteRT.js expects a worker's globals, and would log to standard output. */
async function startLiteRt(): Promise<void> {
  const load = createRequire(import.meta.url);
  const quiet = { print: () => undefined, printErr: () => undefined };
  if (!('navigator' in globalThis)) {
    Object.assign(globalThis, { navigator: {} });
  }
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: (script: string) =>
      Object.assign(globalThis, { ModuleFactory: load(script), Module: quiet }),
  });
  const root = dirname(load.resolve('@litertjs/core/package.json'));
  // It always looks for WebGPU, and warns that Node has none.
  const { warn } = console;
  console.warn = () => undefined;
  await loadLiteRt(join(root, 'wasm')).finally(() => (console.warn = warn));
}

export async function loadModelFile(path: string): Promise<LiteRtModel> {
  await (started ??= startLiteRt());
  return liteRtModel(new Uint8Array(await readFile(path)));
}

export function modelPath(name: ModelName): string {
  const path = `../../packages/mobile/src/assets/models/${name}.tflite`;
  return fileURLToPath(new URL(path, import.meta.url));
}

export const nodeModels: ModelRuntime = {
  load: name => loadModelFile(modelPath(name)),
};
