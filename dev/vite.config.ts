// Serves the dev host: the phone's own App, on react-native-web.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { defineConfig } from 'vite';

import { serveTesseract } from './text/serveTesseract.ts';

// React Native's libraries keep their browser code in .web files.
const extensions = ['.mjs', '.js', '.ts', '.tsx'];
const resolve = {
  extensions: [...extensions.map(end => `.web${end}`), ...extensions, '.json'],
};

const liteRt = createRequire(import.meta.url).resolve(
  '@litertjs/core/package.json',
);

export default defineConfig(({ mode }) => ({
  // LiteRT.js picks the build that suits the browser from this folder.
  publicDir: join(dirname(liteRt), 'wasm'),
  plugins: [serveTesseract()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    ...resolve,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    // Found late, a worker's libraries would reload the page in mid-walk.
    entries: ['index.html', '**/*.worker.ts'],
    rolldownOptions: { resolve },
  },
}));
