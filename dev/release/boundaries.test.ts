import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const CORE = 'packages/shared/src/radar/sample.ts';
const SCREEN = 'packages/mobile/src/screens/Sample.tsx';
const SERVICE = 'packages/mobile/src/services/sample.ts';
const STORAGE = "import '@react-native-async-storage/async-storage';";

const BARRED = [
  [SERVICE, 'fetch(address);'],
  [SERVICE, 'globalThis.fetch(address);'],
  [SCREEN, 'new WebSocket(address);'],
  [SCREEN, "show({ uri: 'https://example.invalid/a.png' });"],
  [SCREEN, "export { Share } from 'react-native';"],
  [SERVICE, "image.saveToTemporaryFileAsync('jpg');"],
  [SERVICE, 'VisionCamera.createVideoOutput({});'],
  [SERVICE, "import 'react-native-fs';"],
  [SERVICE, "import('node:fs');"],
  [SERVICE, STORAGE],
  [CORE, 'console.log(text);'],
  [CORE, 'console.log(text); // eslint-disable-line'],
  [CORE, "import 'react';"],
  [CORE, "import 'react-native';"],
  [CORE, 'document.open();'],
  [CORE, "import '../../../../dev/fakes/fakeServices';"],
  [SCREEN, "import 'react-native-vision-camera';"],
  [SCREEN, "import '../services/haptics';"],
  [SERVICE, 'if (__DEV__) pretend();'],
];

const ALLOWED = [
  [SERVICE, "import 'react-native-vision-camera';"],
  [SCREEN, "import '../services/types';"],
  ['packages/mobile/src/services/storage.ts', STORAGE],
  [
    'packages/shared/src/a.test.ts',
    "import '../../../dev/fakes/fakeServices';",
  ],
];

// ESLint loads its configuration as an ES module, which Jest's sandbox cannot.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = async ([filePath, code]) =>
    (await eslint.lintText(code, { filePath }))[0].messages.map(found => found.ruleId);
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then(all => console.log(JSON.stringify(all)));
`;

const samples = [...BARRED, ...ALLOWED];
let brokenRules;

beforeAll(() => {
  const cwd = join(__dirname, '../..');
  const output = execFileSync(
    process.execPath,
    ['-e', LINT, JSON.stringify(samples)],
    { cwd },
  );
  const results = JSON.parse(output);
  brokenRules = (file, code) =>
    results[
      samples.findIndex(sample => sample[0] === file && sample[1] === code)
    ];
});

test.each(BARRED)('in %s, lint bars: %s', (file, code) => {
  expect(brokenRules(file, code)).toContainEqual(
    expect.stringMatching(/^no-(restricted|console)/),
  );
});

test.each(ALLOWED)('in %s, lint allows: %s', (file, code) => {
  expect(brokenRules(file, code)).toEqual([]);
});
