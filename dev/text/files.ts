// Where the installed packages keep the files that tesseract.js would otherwise
// fetch from a CDN.
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { resolve } = createRequire(join(process.cwd(), 'package.json'));

export const LANGUAGE_FILES = ['eng', 'fra'].map(code =>
  resolve(`@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`),
);

export const BROWSER_FILES = [
  resolve('tesseract.js/dist/worker.min.js'),
  ...['lstm', 'simd-lstm', 'relaxedsimd-lstm'].map(build =>
    resolve(`tesseract.js-core/tesseract-core-${build}.wasm.js`),
  ),
  ...LANGUAGE_FILES,
];
