// Measures what the driven page is holding on to.
import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import type { Browser, CDPSession, JSHandle } from 'playwright-core';

import type { DrivenHost } from '../e2e/DrivenHost';
import type { Loudspeaker } from '../host/standIns/Loudspeaker';

export const GAUGE_ARGS = ['--js-flags=--expose-gc'];

const WIND_DOWN_MS = 10_000;
/** Sounds play in real time; this is longer than the longest. */
const LAST_SOUND_MS = 3000;

const megabytes = (bytes: number) => Math.round(bytes / 1e5) / 10;

export class Gauges {
  static async on(browser: Browser, host: DrivenHost): Promise<Gauges> {
    const { page } = host;
    return new Gauges(
      host,
      await browser.newBrowserCDPSession(),
      await page.context().newCDPSession(page),
      await page.evaluateHandle(() => window.driver.playAloud()),
    );
  }

  private constructor(
    private readonly host: DrivenHost,
    private readonly browserTools: CDPSession,
    private readonly pageTools: CDPSession,
    private readonly loudspeaker: JSHandle<Loudspeaker>,
  ) {}

  /** After collecting garbage. The process figure takes in every worker. */
  async memory() {
    const { page } = this.host;
    for (const worker of page.workers()) await worker.evaluate('gc()');
    await this.pageTools.send('HeapProfiler.collectGarbage');
    const heap = await this.pageTools.send('Runtime.getHeapUsage');
    const dom = await this.pageTools.send('Memory.getDOMCounters');
    return {
      heapMb: megabytes(heap.usedSize),
      buffersMb: megabytes(heap.backingStorageSize),
      processMb: megabytes(await this.residentBytes()),
      nodes: dom.nodes,
      listeners: dom.jsEventListeners,
    };
  }

  /** What is still running once the app has been left for a while. */
  async leftBehind() {
    const { host } = this;
    await host.set({ foreground: false });
    await host.advance(WIND_DOWN_MS);
    await setTimeout(LAST_SOUND_MS);
    const left = await this.loudspeaker.evaluate(loudspeaker => ({
      // One timer is the stand-in camera's own.
      timers: window.driver.clock.pendingTimers - 1,
      frames: window.driver.host.camera.framesHeld,
      sounds: loudspeaker.soundsPlaying,
    }));
    const workers = host.page.workers().length;
    await host.set({ foreground: true });
    return { ...left, workers };
  }

  private async residentBytes(): Promise<number> {
    const { processInfo } = await this.browserTools.send(
      'SystemInfo.getProcessInfo',
    );
    const ids = processInfo
      .filter(({ type }) => type === 'renderer' || type === 'GPU')
      .map(({ id }) => id);
    return execFileSync('ps', ['-o', 'rss=', '-p', ids.join()])
      .toString()
      .split('\n')
      .reduce((bytes, kibibytes) => bytes + Number(kibibytes) * 1024, 0);
  }
}

export type Memory = Awaited<ReturnType<Gauges['memory']>>;
