// Builds the driven page into a folder of its own and serves it on a free port,
// so that runs share nothing and no edit reloads a page under test.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build, preview, type InlineConfig } from 'vite';

const PAGE = 'e2e/driven/index.html';

export async function serveDrivenHost(devFolder: string) {
  const outDir = mkdtempSync(join(tmpdir(), 'forefeel-'));
  process.once('exit', () => rmSync(outDir, { recursive: true }));
  const config: InlineConfig = {
    root: devFolder,
    logLevel: 'error',
    // Jest sets it to "test", which would bundle the libraries' slow builds.
    define: { 'process.env.NODE_ENV': '"production"' },
    oxc: { jsx: { development: false } },
    build: {
      outDir,
      minify: false,
      target: 'esnext',
      reportCompressedSize: false,
      rolldownOptions: { input: join(devFolder, PAGE) },
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: `${server.resolvedUrls!.local[0]}${PAGE}`,
    close: () => server.close(),
  };
}
