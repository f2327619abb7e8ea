// Finds and starts the machine's own Chromium or Chrome.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

function usualPlaces(): string[] {
  const { env } = process;
  const folders = (env.PATH ?? '').split(delimiter);
  return [
    ...COMMANDS.flatMap(name => folders.map(folder => join(folder, name))),
    ...['Google Chrome', 'Chromium'].map(
      name => `/Applications/${name}.app/Contents/MacOS/${name}`,
    ),
    ...[env.PROGRAMFILES, env['PROGRAMFILES(X86)'], env.LOCALAPPDATA].map(
      (folder = '') => join(folder, 'Google/Chrome/Application/chrome.exe'),
    ),
  ];
}

export function launchChromium(...moreArgs: string[]): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH || usualPlaces().find(path => existsSync(path));
  if (!executablePath) {
    throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to it.');
  }
  return chromium.launch({
    executablePath,
    args: [
      // The room is drawn in software, so that it looks the same everywhere.
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      ...moreArgs,
    ],
  });
}
