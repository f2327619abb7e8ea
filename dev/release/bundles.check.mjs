// Makes each platform's release bundle once, and checks what is in it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { describe, test } from 'node:test';

import {
  MOBILE,
  reactNative,
  read,
  ROOT,
  run,
  scratchFolder,
} from './reactNative.mjs';

const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** As Gradle and Xcode do: an unminified bundle, then Hermes bytecode. */
async function build(platform) {
  const folder = scratchFolder();
  const bundle = join(folder, 'index.js');
  const bytecode = join(folder, 'index.hbc');
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
    // The two platforms are built side by side, a core each.
    '--max-workers=1',
  );
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  return { platform, folder, bundle, bytecode };
}

const builds = await Promise.all(['android', 'ios'].map(build));

for (const { platform, folder, bundle, bytecode } of builds) {
  describe(`the ${platform} release bundle`, () => {
    test('compiles to Hermes bytecode', () => {
      assert.ok(statSync(bytecode).size > 1_000_000);
    });

    for (const [kind, count] of [
      ['models', 3],
      ['sounds', 6],
    ]) {
      test(`holds the ${kind}, byte for byte`, () => {
        const source = join(MOBILE, 'src/assets', kind);
        const names = readdirSync(source).filter(name =>
          /\.(tflite|wav)$/.test(name),
        );
        assert.equal(names.length, count);
        for (const name of names) {
          // The sound library takes a name that starts with "asset" for a URL.
          const copy =
            platform === 'android'
              ? join(folder, 'raw', `src_assets_${kind}_${name}`)
              : join(folder, 'assets/src/assets', kind, name);
          assert.ok(
            readFileSync(copy).equals(readFileSync(join(source, name))),
          );
        }
      });
    }

    test('holds nothing from dev/, of tests or of the browser', () => {
      const sources = JSON.parse(read(`${bundle}.map`)).sources.map(source =>
        relative(ROOT, resolve(MOBILE, source)),
      );
      const stray =
        /^dev\/|^packages\/.*(\/test\/|\.test\.)|node_modules\/(react-native-web|@litertjs|tesseract\.js)\//;
      assert.ok(sources.includes('packages/shared/src/createCore.ts'));
      assert.deepEqual(
        sources.filter(source => stray.test(source)),
        [],
      );
    });

    test("holds the camera's worklets as source for their own threads", () => {
      for (const call of ['getPixelBuffer', 'getDepthData']) {
        const worklet = new RegExp(`code: ?"[^"]*scheduleOnRN[^"]*${call}`);
        assert.ok(worklet.test(read(bundle)), `No worklet calls ${call}`);
      }
    });
  });
}
