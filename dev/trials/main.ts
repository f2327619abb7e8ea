// `npm run trials`: plays rendered walks through the app's own code and model,
// by camera alone and with a depth sensor, and prints how the radar did.
import { parseArgs } from 'node:util';

import { judge, LATENCY_MS, type Outcome } from './outcome';
import { faults, tables, targets } from './report';
import { runWalk, SOURCES } from './runWalk';
import { readWalks } from './walks';

const USAGE = `Usage: npm run trials -- FOLDER [--only ${SOURCES.join('|')}] [--faults]`;
const TITLES = { camera: 'By camera alone', sensor: 'With a depth sensor' };

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, faults: { type: 'boolean' } },
  });
  const sources = SOURCES.filter(source => source === (values.only ?? source));
  if (positionals.length !== 1 || sources.length === 0) throw new Error(USAGE);
  // npm runs scripts from the project's root, wherever it was called from.
  process.chdir(process.env.INIT_CWD ?? '.');
  const walks = await readWalks(positionals[0]);
  console.log(`${walks.length} walks, ${LATENCY_MS} ms from light to alert`);

  for (const source of sources) {
    const outcomes: Outcome[] = [];
    for (const walk of walks) {
      outcomes.push(judge(walk, source, await runWalk(walk, source)));
    }
    console.log(`\n${TITLES[source]}\n\n${tables(outcomes)}\n`);
    for (const { met, text } of targets(outcomes)) {
      console.log(`${met ? 'Met' : 'Missed'}: ${text}`);
    }
    if (values.faults) console.log(['', ...faults(outcomes)].join('\n'));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
