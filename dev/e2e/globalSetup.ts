// Serves the driven page once for all the tests in Chromium.
import { join } from 'node:path';

import { serveDrivenHost } from './serve';

declare global {
  var drivenServer: Awaited<ReturnType<typeof serveDrivenHost>>;
}

export default async function globalSetup(): Promise<void> {
  globalThis.drivenServer = await serveDrivenHost(join(__dirname, '..'));
  process.env.DRIVEN_HOST_URL = drivenServer.url;
}
