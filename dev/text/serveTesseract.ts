// A Vite plugin that serves the recogniser's files under /tesseract/.
import { createReadStream, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Plugin } from 'vite';

import { BROWSER_FILES } from './files.ts';

export function serveTesseract(): Plugin {
  return {
    name: 'serve-tesseract',
    generateBundle() {
      for (const file of BROWSER_FILES) {
        const fileName = `tesseract/${basename(file)}`;
        this.emitFile({ type: 'asset', fileName, source: readFileSync(file) });
      }
    },
    configureServer({ middlewares }) {
      for (const file of BROWSER_FILES) {
        const type = file.endsWith('.js')
          ? 'text/javascript'
          : 'application/gzip';
        middlewares.use(`/tesseract/${basename(file)}`, (_, response) => {
          response.setHeader('Content-Type', type);
          createReadStream(file).pipe(response);
        });
      }
    },
  };
}
