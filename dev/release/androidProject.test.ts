import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const ROOT = join(__dirname, '../..');
const MOBILE = join(ROOT, 'packages/mobile');
const ANDROID = join(MOBILE, 'android');
const MAIN = join(ANDROID, 'app/src/main');

const read = (...path) => readFileSync(join(...path), 'utf8');
const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});
const parse = file => parser.parse(read(file), true);
const manifestOf = variant =>
  parse(join(ANDROID, 'app/src', variant, 'AndroidManifest.xml')).manifest;

test('every path in the Gradle files resolves', () => {
  const paths = ['settings.gradle', 'app/build.gradle'].flatMap(file =>
    [
      ...read(ANDROID, file).matchAll(
        /["'](\.\.\/[^"']+)["'](?:\)\.path \+ "(.+)")?/g,
      ),
    ].map(([, path, rest = '']) =>
      join(ANDROID, dirname(file), path, rest.replace('%OS-BIN%', 'osx-bin')),
    ),
  );
  expect(paths).toHaveLength(6);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('every resource and class that the XML names is there', () => {
  const files = filesIn(MAIN, /\.xml$/);
  files.forEach(parse);
  const xml = files.map(file => read(file)).join('');
  const named = [...xml.matchAll(/@(\w+)\/(\w+)/g)];
  const missing = named.filter(
    ([, kind, name]) =>
      !xml.includes(`<${kind} name="${name}"`) &&
      !files.some(file => file.includes(kind) && file.endsWith(`${name}.xml`)),
  );
  expect(named.length).toBeGreaterThan(5);
  expect(missing).toEqual([]);
  for (const [, name] of xml.matchAll(/android:name="\.(\w+)"/g)) {
    expect(read(MAIN, `java/app/forefeel/${name}.kt`)).toContain(
      `class ${name}`,
    );
  }
  const { name } = JSON.parse(read(MOBILE, 'app.json'));
  expect(read(MAIN, 'java/app/forefeel/MainActivity.kt')).toContain(
    `"${name}"`,
  );
});

test('the release asks for the camera and vibration, and nothing else', () => {
  const libraries = Object.keys(
    JSON.parse(read(MOBILE, 'package.json')).dependencies,
  )
    .map(name =>
      join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .map(file => parse(file).manifest);
  const permissions = [
    manifestOf('main'),
    manifestOf('release'),
    ...libraries,
  ].flatMap(manifest => manifest['uses-permission'] ?? []);
  const names = wanted =>
    new Set(
      permissions.filter(wanted).map(({ name }) => name.split('.').at(-1)),
    );

  expect(libraries.length).toBeGreaterThan(5);
  expect(names(({ node }) => !node)).toEqual(new Set(['CAMERA', 'VIBRATE']));
  expect(names(({ node }) => node === 'remove')).toContain('INTERNET');
});

test("backups, ML Kit's reports and the install referrer are off", () => {
  expect(manifestOf('main').application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    service: {
      name: expect.stringContaining('TransportBackendDiscovery'),
      node: 'remove',
    },
  });
  expect(read(ANDROID, 'app/build.gradle')).toContain(
    'exclude group: "com.android.installreferrer"',
  );
});

test('the speech engine can be found', () => {
  expect(manifestOf('main').queries.intent.action.name).toMatch(/TTS_SERVICE$/);
});

test('a release is never signed with a debug key', () => {
  const uses = read(ANDROID, 'app/build.gradle').match(/signingConfigs\.\w+/g);
  expect(uses).toEqual(['signingConfigs.release']);
});

test("the fonts are copies of the app's own", () => {
  const contents = folder =>
    filesIn(folder, /./).map(file => readFileSync(file, 'base64'));
  expect(contents(join(MAIN, 'assets/fonts'))).toEqual(
    contents(join(MOBILE, 'src/assets/fonts')),
  );
});
