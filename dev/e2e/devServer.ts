// The server of `npm run dev`, for a test to fork: from an empty cache, on a free
// port, and blind to edits. It sends its address, and ends when it is let go.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createServer } from 'vite';

const cacheDir = await mkdtemp(join(tmpdir(), 'forefeel-'));
const server = await createServer({
  root: fileURLToPath(new URL('..', import.meta.url)),
  cacheDir,
  logLevel: 'warn',
  server: { host: '127.0.0.1', port: 0, watch: null },
});
await server.listen();
process.send?.(server.resolvedUrls!.local[0]);
process.on('disconnect', async () => {
  await server.close();
  await rm(cacheDir, { recursive: true });
});
