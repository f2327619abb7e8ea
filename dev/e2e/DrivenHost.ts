// Works the driven page from Node, as a user would and by its clock.
import type { Browser, Locator, Page } from 'playwright-core';

import type { LoggedOutput } from '../fakes/fakeServices';
import type { Spot } from '../walk/layout';
import type { Move } from '../walk/pace';
import type { DriveOptions, SwitchValues } from './driven/drive';

const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1440, height: 900 };
/** Only a hang takes this long, however busy the machine is. */
export const PATIENCE_MS = 90_000;

const SWIPE_POINTS = 140;
const SWIPES = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };

export interface HostOptions extends DriveOptions {
  phone?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  /** Refuses every request that is not to the page's own server. */
  offline?: boolean;
}

export class DrivenHost {
  readonly phone: Locator;
  /** What the page has thrown and not caught. */
  readonly errors: string[] = [];
  /** The addresses that an offline page has asked for in vain. */
  readonly refused: string[] = [];

  static async open(browser: Browser, url: string, options: HostOptions = {}) {
    const page = await browser.newPage({
      viewport: options.panel ? DESKTOP : (options.phone ?? PHONE),
      colorScheme: options.colorScheme,
    });
    const host = new DrivenHost(page, options);
    if (options.offline) await host.refuseAllBut(new URL(url).host);
    await page.goto(url);
    await host.start(options);
    return host;
  }

  private constructor(
    readonly page: Page,
    private readonly options: HostOptions,
  ) {
    this.phone = page.getByRole('region', { name: 'Phone', exact: true });
    page.setDefaultTimeout(PATIENCE_MS);
    page.on('pageerror', error => this.errors.push(error.stack || `${error}`));
  }

  /** Loads the page again, with whatever the app has stored. */
  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.start({ ...this.options, freshInstall: true });
  }

  close(): Promise<void> {
    return this.page.close();
  }

  advance(durationMs: number): Promise<void> {
    return this.page.evaluate(ms => window.driver.advance(ms), durationMs);
  }

  now(): Promise<number> {
    return this.page.evaluate(() => window.driver.clock.now());
  }

  async press(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
    await this.advance(0);
  }

  async swipe(direction: keyof typeof SWIPES): Promise<void> {
    const { x, y, width, height } = (await this.phone.boundingBox())!;
    const [across, down] = SWIPES[direction].map(way => way * SWIPE_POINTS);
    const [fromX, fromY] = [x + (width - across) / 2, y + height * 0.6];
    const { mouse } = this.page;
    await mouse.move(fromX, fromY);
    await mouse.down();
    await mouse.move(fromX + across, fromY + down, { steps: 6 });
    await mouse.up();
    await this.advance(0);
  }

  async set(switches: SwitchValues): Promise<void> {
    await this.page.evaluate(values => window.driver.set(values), switches);
    await this.advance(0);
  }

  goTo(spot: Spot): Promise<void> {
    return this.page.evaluate(to => window.driver.host.walker.goTo(to), spot);
  }

  async move(move: Move, durationMs: number): Promise<void> {
    await this.page.evaluate(leg => window.driver.host.walker.walk(leg), {
      move,
      durationMs,
    });
    await this.advance(durationMs);
  }

  /** What the app has given out so far, of the given kinds or of all. */
  async outputs(...kinds: LoggedOutput['kind'][]): Promise<LoggedOutput[]> {
    const log = await this.page.evaluate(() => window.driver.log);
    return log
      .filter(event => event.kind !== 'mute' && event.kind !== 'warm')
      .filter(({ kind }) => kinds.length === 0 || kinds.includes(kind));
  }

  async spoken(): Promise<string[]> {
    const outputs = await this.outputs();
    return outputs.flatMap(output => ('text' in output ? output.text : []));
  }

  /** Renders the app's sound files as they were played between two times. */
  heard(fromMs: number, toMs: number) {
    return this.page.evaluate(
      ([from, to]) => window.driver.heard(from, to),
      [fromMs, toMs],
    );
  }

  /** Everything in local storage, by the name of its record. */
  stored(): Promise<Record<string, unknown>> {
    return this.page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage).map(([key, json]) => [
          key.replace('forefeel.', ''),
          JSON.parse(json),
        ]),
      ),
    );
  }

  async screenshot(path: string): Promise<void> {
    await this.page.screenshot({ path });
  }

  private async refuseAllBut(server: string): Promise<void> {
    const context = this.page.context();
    const isElsewhere = (url: URL) => url.host !== server;
    await context.route(isElsewhere, route => {
      this.refused.push(route.request().url());
      return route.abort('internetdisconnected');
    });
    await context.routeWebSocket(isElsewhere, socket => {
      this.refused.push(socket.url());
      return socket.close();
    });
  }

  private async start(options: DriveOptions): Promise<void> {
    if (this.errors.length > 0) throw new Error(this.errors.join('\n'));
    await this.page.evaluate(async chosen => {
      window.driver = await window.drive(chosen);
    }, options);
    await this.advance(0);
  }
}
