// A text recogniser. Engines give only lines; the core does the rest.
import type { Frame } from './camera';

export interface TextLine {
  text: string;
  /** 0 to 1. */
  confidence: number;
  /**
   * Clockwise from the text's own top left, as fractions of the turned
   * picture, with y down.
   */
  corners: readonly { x: number; y: number }[];
}

export interface TextRequest {
  /** Clockwise turns to give the frame before reading it. */
  quarterTurns: 0 | 1 | 2 | 3;
  /** One of the engine's `scripts`. */
  script: string;
}

export interface TextEngine {
  /** Its recognisers, the likeliest first; just one if it picks by itself. */
  readonly scripts: readonly string[];
  read(frame: Frame, request: TextRequest): Promise<TextLine[]>;
}
