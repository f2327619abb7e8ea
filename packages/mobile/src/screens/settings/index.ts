// Settings, and the Sound Test that it opens.
export { SettingsScreen } from './SettingsScreen';
export { SoundTestScreen } from './SoundTestScreen';
