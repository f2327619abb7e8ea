// Read Text: what the rest of the app may use.
export { chooseLanguage } from './language/chooseLanguage';
export * from './ReadTextMode';
export * from './readTextView';
