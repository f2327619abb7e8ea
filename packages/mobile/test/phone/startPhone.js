// Builds the phone's real services over fakes of their libraries. Modules are
// loaded afresh each time, as libraries read the platform when they load.
const core = require('@forefeel/shared');

const { ManualClock } = require('../../../../dev/fakes/ManualClock');

const ASSETS = [
  ...['tick', 'alarm', 'start', 'stop', 'fault', 'warm'].map(
    name => `src/assets/sounds/${name}.wav`,
  ),
  ...['depth', 'detector', 'signature'].map(
    name => `src/assets/models/${name}.tflite`,
  ),
];

/** The screens use the rest of these libraries, which loads only if they do. */
const overReal = (name, fake) =>
  new Proxy(fake, {
    get: (_, key) => (key in fake ? fake : jest.requireActual(name))[key],
  });

const LIBRARIES = {
  // The real core, which knows no platform and is slow to load again.
  '@forefeel/shared': () => core,
  'react-native-vision-camera': () => require('./visionCamera'),
  'react-native-vision-camera-worklets': () => require('./worklets'),
  'react-native-worklets': () =>
    overReal('react-native-worklets', require('./worklets')),
  'react-native-nitro-image': () => require('./nitroImage'),
  'react-native-fast-tflite': () => require('./fastTflite'),
  'react-native-reanimated': () =>
    overReal('react-native-reanimated', require('./smallModules').reanimated),
  'react-native-device-info': () => require('./smallModules').deviceInfo,
  '@sayem314/react-native-keep-awake': () =>
    require('./smallModules').keepAwake,
  '@react-native-async-storage/async-storage': () =>
    require('./smallModules').asyncStorage,
};

/** Where a release build finds an asset. */
function assetUri(os, path) {
  return os === 'ios'
    ? `file:///Forefeel.app/assets/${path}`
    : path.replaceAll('/', '_').replace(/\.\w+$/, '');
}

function fakeReactNative(os, screenReaderOn) {
  const native = require('react-native');
  const { AccessibilityInfo, AppState, DeviceEventEmitter } = native;
  const listen = (event, listener) =>
    DeviceEventEmitter.addListener(event, listener);
  native.Platform.OS = os;
  native.Image.resolveAssetSource = id => ({ uri: assetUri(os, ASSETS[id]) });
  Object.assign(AppState, { currentState: 'active', addEventListener: listen });
  Object.assign(AccessibilityInfo, {
    addEventListener: listen,
    isScreenReaderEnabled: async () => screenReaderOn,
    announceForAccessibilityWithOptions: jest.fn(),
  });
  Object.assign(native.NativeModules, {
    Forefeel: require('./smallModules').Forefeel,
    RNHapticFeedback: require('./nativeHaptics').RNHapticFeedback,
    RNSound: require('./nativeSound').RNSound,
    TextToSpeech: require('./nativeSpeech').TextToSpeech,
    SettingsManager: {
      getConstants: () => ({ settings: { AppleLanguages: ['fr-CA', 'en'] } }),
    },
  });
  return native;
}

/** `conditions` are those of world.ts, and whether a screen reader is on. */
function startPhone(os, { screenReaderOn = false, ...conditions } = {}) {
  jest.resetModules();
  for (const [name, fake] of Object.entries(LIBRARIES)) jest.doMock(name, fake);
  ASSETS.forEach((path, id) => jest.doMock(`../../${path}`, () => id));
  const clock = new ManualClock();
  const { world, alive } = require('./world');
  Object.assign(world, { os, clock }, conditions);
  const native = fakeReactNative(os, screenReaderOn);
  const { createPhone } = require('../../src/services/createPhone');

  return {
    ...createPhone(clock),
    clock,
    world,
    alive,
    native,
    audio: require('./nativeSound').audio,
    camera: require('./visionCamera').camera,
    engine: require('./nativeSpeech').engine,
    motor: require('./nativeHaptics').motor,
    system: require('./smallModules').system,
    tflite: require('./fastTflite').tflite,
    workletErrors: require('./worklets').logged,
    /** Sends an event of AppState or AccessibilityInfo. */
    emit: (event, value) => native.DeviceEventEmitter.emit(event, value),
    /** Moves the clock on until the work has settled. */
    async finish(work) {
      let settled = false;
      void Promise.allSettled([work]).then(() => (settled = true));
      for (let step = 0; !settled && step < 1000; step++)
        await clock.advance(5);
      if (!settled) throw new Error('The work never settled');
      return work;
    },
  };
}

module.exports = { PLATFORMS: ['ios', 'android'], startPhone };
