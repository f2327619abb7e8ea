// The stand-in recogniser in a browser, on the files that the dev server holds.
import { TesseractEngine } from './TesseractEngine';

export function browserTextEngine(): TesseractEngine {
  return new TesseractEngine({
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract',
    langPath: '/tesseract',
  });
}
