// Runs autolinking and codegen, and holds our native code to what they make.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import {
  filesIn,
  MOBILE,
  reactNative,
  read,
  ROOT,
  scratchFolder,
} from './reactNative.mjs';

const { dependencies: linked } = JSON.parse(await reactNative('config'));
const folder = scratchFolder();
await reactNative('codegen', '--platform=all', `--outputPath=${folder}`);

const generated = name =>
  read(filesIn(folder).find(file => file.endsWith(name)));
const squeezed = text => text.replace(/\s+/g, '');

test('every library with native code is linked on both platforms', () => {
  const native = Object.keys(
    JSON.parse(read(MOBILE, 'package.json')).dependencies,
  ).filter(name => existsSync(join(ROOT, 'node_modules', name, 'android')));
  assert.deepEqual(Object.keys(linked).sort(), native.sort());
  for (const { platforms } of Object.values(linked)) {
    assert.ok(existsSync(platforms.ios.podspecPath));
    assert.ok(existsSync(platforms.android.sourceDir));
  }
});

test('iOS links no ML Kit, which reports its use to Google', () => {
  const podspecs = Object.values(linked).map(
    ({ platforms }) => platforms.ios.podspecPath,
  );
  for (const file of [...podspecs, join(MOBILE, 'ios/Podfile')]) {
    assert.doesNotMatch(
      read(file),
      /MLKit|Firebase|GoogleDataTransport/i,
      file,
    );
  }
});

test("our Kotlin module has each method of codegen's class", () => {
  const spec = generated('NativeForefeelSpec.java');
  const kotlin = read(
    MOBILE,
    'android/app/src/main/java/app/forefeel/ForefeelModule.kt',
  );
  const methods = [...spec.matchAll(/abstract void (\w+\(.*\));/g)];
  assert.equal(methods.length, 3);
  assert.ok(
    kotlin.includes(
      `import ${spec.match(/package (.*);/)[1]}.NativeForefeelSpec`,
    ),
  );
  for (const [, method] of methods) {
    const signature = method.replace(/(\w+) (\w+)/g, '$2: $1');
    assert.ok(kotlin.includes(`override fun ${signature}`), signature);
  }
});

test("our Objective-C++ module has each method of codegen's protocol", () => {
  const spec = generated('ReactCodegen/ForefeelSpec/ForefeelSpec.h');
  const module = read(MOBILE, 'ios/Forefeel/ForefeelModule.mm');
  const methods = spec.match(/@protocol[^@]+/)[0].match(/- \(void\)[^;]+/g);
  assert.equal(methods.length, 3);
  for (const method of methods) {
    assert.ok(squeezed(module).includes(squeezed(method)), method);
  }
  const [, name] = generated('RCTModuleProviders.mm').match(
    /@"Forefeel": @"(\w+)"/,
  );
  assert.ok(module.includes(`@implementation ${name}`));
});
