// The core's public face: what screens, services and dev tools may use.
export * from './createCore';
export * from './describe';
export * from './feedback/AlertPlayer';
export * from './helpers/numbers';
export * from './helpers/Scope';
export * from './helpers/Store';
export * from './helpers/Turns';
export * from './modes/CameraAccess';
export * from './modes/mode';
export { TUTORIALS, WALKING_ADVICE } from './modes/tutorials';
export * from './radar';
export * from './reading';
export * from './services';
export * from './settings/records';
export * from './setup';
export * from './speech/languages';
export * from './speech/sentences';
export type * from './speech/SpeechQueue';
