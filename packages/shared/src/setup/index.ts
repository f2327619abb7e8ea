// The rules of the screens around Home: Setup, Settings, Sound Test and a crash.
export * from './AlertDemo';
export * from './crash';
export { untilBackground } from './foreground';
export * from './narration';
export * from './outputNotices';
export * from './pages';
