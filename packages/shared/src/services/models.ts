// The runtime for the bundled .tflite files.

export type ModelName = 'depth' | 'detector' | 'signature';

export interface Model {
  /**
   * Inputs and outputs are in the file's order, and the outputs are the
   * caller's to keep. Overlapping calls take turns. A wrong size rejects.
   */
  run(inputs: readonly (Uint8Array | Float32Array)[]): Promise<Float32Array[]>;
  /** Gives the memory back, after any run that is under way. */
  dispose(): void;
}

export interface ModelRuntime {
  /** A new instance, which never waits for another instance's runs. */
  load(name: ModelName): Promise<Model>;
}
