// The worker's side of one model.
import type { Model } from '@forefeel/shared';
import { loadLiteRt } from '@litertjs/core';
import { expose } from 'comlink';

import { liteRtModel } from '../../runtime/liteRtModel';

let model: Model;

const service = {
  async load(fileUrl: string): Promise<void> {
    // Emscripten would look for its .wasm file beside the worker's script, and
    // log its progress as errors.
    const Module = {
      locateFile: (name: string) => `/${name}`,
      printErr: console.debug,
    };
    Object.assign(globalThis, { Module });
    await loadLiteRt('/');
    model = await liteRtModel(fileUrl);
  },
  run: (inputs: Parameters<Model['run']>[0]) => model.run(inputs),
};

export type ModelService = typeof service;

expose(service);
