import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';

const IOS = join(__dirname, '../../packages/mobile/ios');
const CATALOGUE = 'Forefeel/Images.xcassets';

const read = (...path) => readFileSync(join(IOS, ...path), 'utf8');
const missing = paths => paths.filter(path => !existsSync(join(IOS, path)));

const projectText = read('Forefeel.xcodeproj/project.pbxproj');
const { objects } = parseProject(projectText);
const info = parsePlist(read('Forefeel/Info.plist'));
const ofKind = isa =>
  Object.values(objects).filter(object => object.isa === isa);
const builtIn = phase =>
  ofKind(`PBX${phase}BuildPhase`)[0].files.map(
    id => objects[objects[id].fileRef].name,
  );

test('every object and file that the project and its scheme name is there', () => {
  const scheme = read(
    'Forefeel.xcodeproj/xcshareddata/xcschemes/Forefeel.xcscheme',
  );
  const ids = (projectText + scheme).match(/\b[0-9A-F]{24}\b/g);
  expect(ids.filter(id => !objects[id])).toEqual([]);

  const paths = ofKind('PBXFileReference')
    .filter(({ sourceTree }) => sourceTree === '<group>')
    .map(({ path }) => path)
    // `pod install` makes these.
    .filter(path => !path.startsWith('Target Support Files'));
  const plists = ofKind('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.INFOPLIST_FILE ?? [],
  );
  expect(paths.length).toBeGreaterThan(5);
  expect(missing([...paths, ...plists, '.xcode.env'])).toEqual([]);
});

test('every script of React Native that the build calls is there', () => {
  const scripts = (projectText + read('Podfile')).match(/\/scripts\/[\w/.-]+/g);
  const library = dirname(
    require.resolve('react-native/package.json', { paths: [IOS] }),
  );
  expect(scripts).toHaveLength(3);
  expect(scripts.filter(script => !existsSync(library + script))).toEqual([]);
});

test('every source is compiled, and the fonts and privacy manifest are bundled', () => {
  const sources = readdirSync(join(IOS, 'Forefeel')).filter(file =>
    /\.(swift|mm)$/.test(file),
  );
  expect(builtIn('Sources').sort()).toEqual(sources.sort());
  expect(info.UIAppFonts).toHaveLength(2);
  expect(builtIn('Resources')).toEqual(
    expect.arrayContaining([...info.UIAppFonts, 'PrivacyInfo.xcprivacy']),
  );
});

test('the icon and the launch screen have their pictures', () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const pictures = ['AppIcon.appiconset', `${UIImageName}.imageset`].flatMap(
    set =>
      JSON.parse(read(CATALOGUE, set, 'Contents.json')).images.map(
        ({ filename }) => join(CATALOGUE, set, filename),
      ),
  );
  expect(pictures).toHaveLength(3);
  expect(
    missing([...pictures, `${CATALOGUE}/${UIColorName}.colorset`]),
  ).toEqual([]);
});

test('it is portrait, and starts the component that index.js registers', () => {
  const { name } = JSON.parse(read('../app.json'));
  expect(read('Forefeel/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('it asks only for the camera, collects nothing and is not backed up', () => {
  const purposes = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(purposes).toEqual(['NSCameraUsageDescription']);
  expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(parsePlist(read('Forefeel/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
