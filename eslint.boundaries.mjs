// The lint rules that hold privacy and the architecture in the code that ships.
// Imports are allowed by list, so a new library is a decision made here.

const CORE_LIBRARIES = ['eld', 'franc-min', 'valibot'];

const SCREEN_LIBRARIES = [
  '@forefeel/shared',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
];

const SERVICE_LIBRARIES = [
  ...SCREEN_LIBRARIES,
  '@iternio/react-native-tts',
  '@sayem314/react-native-keep-awake',
  'react-native-device-info',
  'react-native-fast-tflite',
  'react-native-haptic-feedback',
  'react-native-nitro-image',
  'react-native-sound',
  'react-native-vision-camera',
  'react-native-vision-camera-worklets',
  'react-native-worklets',
];

const STORAGE_LIBRARY = '@react-native-async-storage/async-storage';

const BARRED_GLOBALS = {
  'Nothing leaves the phone.': [
    'EventSource',
    'fetch',
    'navigator',
    'RTCPeerConnection',
    'WebSocket',
    'XMLHttpRequest',
  ],
  'Nothing is recorded, and only two records are stored.': [
    'caches',
    'indexedDB',
    'localStorage',
    'MediaRecorder',
    'sessionStorage',
  ],
  'The platform is reached only through the services.': [
    'document',
    'global',
    'globalThis',
    'process',
    'require',
    'self',
    'window',
  ],
  'A stand-in is handed in from dev/, never switched on here.': ['__DEV__'],
};

/** What the allowed libraries offer for recording, saving and sending. */
const BARRED_NAMES = [
  '(create|use)(Photo|Video)Output',
  '(request|use)MicrophonePermission',
  'takeSnapshot',
  'saveTo(Temporary)?FileAsync',
  'loadFromURLAsync',
  'openURL',
  'sendIntent',
  'Clipboard',
  'NativeModules',
  'Networking',
  'Share',
];

const ADDRESS = String.raw`/^(https?|wss?|ftp|file):/i`;

const NO_DEV_CODE = {
  regex: '^\\..*/(dev|test)/',
  message: 'The app works with dev/ and its tests deleted.',
};

const NO_OTHER_WORKSPACE = {
  regex: '^\\..*/(mobile|shared|node_modules)/|^@forefeel/shared/',
  message: 'Another package is imported by its name alone.',
};

const NO_PHONE_SERVICE = {
  regex: '^\\..*/services/(?!types$)',
  message: 'Screens are handed their services.',
};

function importsOnly(libraries, ...patterns) {
  const unlisted = {
    regex: `^(?!\\.|(${libraries.join('|')})(/|$))`,
    message: 'It is not listed for this folder in eslint.boundaries.mjs.',
  };
  return {
    'no-restricted-imports': [
      'error',
      { patterns: [unlisted, NO_DEV_CODE, NO_OTHER_WORKSPACE, ...patterns] },
    ],
  };
}

const privacy = {
  'no-console': 'error',
  'no-eval': 'error',
  'no-new-func': 'error',
  'no-restricted-globals': [
    'error',
    ...Object.entries(BARRED_GLOBALS).flatMap(([message, names]) =>
      names.map(name => ({ name, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `Identifier[name=/^(${BARRED_NAMES.join('|')})$/]`,
      message: 'Nothing is recorded, saved to a file or sent.',
    },
    {
      selector: `Literal[value=${ADDRESS}], TemplateElement[value.raw=${ADDRESS}]`,
      message: 'Everything that the app uses is bundled with it.',
    },
    {
      selector: 'ImportExpression',
      message: 'Only static imports can be checked.',
    },
  ],
};

const shipped = (files, rules) => ({
  files: [files],
  ignores: [
    '**/*.test.*',
    'packages/*/test/**',
    'packages/*/*.{config,setup}.js',
  ],
  linterOptions: { noInlineConfig: true },
  rules,
});

// A later entry's list of imports replaces an earlier one's.
export const boundaries = [
  shipped('packages/**', privacy),
  shipped('packages/shared/**', importsOnly(CORE_LIBRARIES)),
  shipped(
    'packages/mobile/**',
    importsOnly(SCREEN_LIBRARIES, NO_PHONE_SERVICE),
  ),
  shipped('packages/mobile/index.js', importsOnly(SCREEN_LIBRARIES)),
  shipped('packages/mobile/src/services/**', importsOnly(SERVICE_LIBRARIES)),
  shipped(
    'packages/mobile/src/services/storage.ts',
    importsOnly(['@forefeel/shared', STORAGE_LIBRARY]),
  ),
];
