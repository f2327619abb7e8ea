// `npm run replay`: runs pictures or text through the app's own code and models,
// and prints one line of JSON for each.
import { openImage } from '../node/openImage';
import { listInputs, type ReplayInput } from './inputs';
import type { Replayer } from './Replayer';

const MODES = new Map<string, () => Promise<{ createReplayer(): Replayer }>>([
  ['walking', () => import('./walking')],
  ['describe', () => import('./describe')],
  ['read', () => import('./read')],
  ['language', () => import('./language')],
]);

const USAGE = `Usage: npm run -s replay -- ${[...MODES.keys()].join('|')} INPUTS.json|PICTURE...`;

async function replayOne(replayer: Replayer, input: ReplayInput) {
  let startMs = performance.now();
  const fields = await replayer.run(input, async () => {
    if (!input.image) throw new Error('This mode needs an image');
    const openedMs = performance.now();
    const still = await openImage(input.image);
    startMs += performance.now() - openedMs;
    return { ...still, horizontalFovDeg: input.horizontalFovDeg };
  });
  return { ms: Math.round((performance.now() - startMs) * 10) / 10, ...fields };
}

async function main([mode, ...paths]: string[]): Promise<void> {
  const loadMode = MODES.get(mode);
  if (!loadMode || paths.length === 0) throw new Error(USAGE);
  // npm runs scripts from the project's root, wherever it was called from.
  process.chdir(process.env.INIT_CWD ?? '.');
  const inputs = (await Promise.all(paths.map(listInputs))).flat();
  const replayer = (await loadMode()).createReplayer();
  for (const { id, parse } of inputs) {
    try {
      console.log(
        JSON.stringify({ id, ...(await replayOne(replayer, parse())) }),
      );
    } catch (error) {
      console.log(JSON.stringify({ id, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
  await replayer.close?.();
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
