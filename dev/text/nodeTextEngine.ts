// The stand-in recogniser in Node. Close it, or its worker keeps Node running.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { LANGUAGE_FILES } from './files';
import { TesseractEngine } from './TesseractEngine';

export function nodeTextEngine(): TesseractEngine {
  // tesseract.js wants every language in one folder.
  const langPath = mkdtempSync(join(tmpdir(), 'forefeel-languages-'));
  process.once('exit', () => rmSync(langPath, { recursive: true }));
  for (const file of LANGUAGE_FILES) {
    copyFileSync(file, join(langPath, basename(file)));
  }
  return new TesseractEngine({ langPath });
}
