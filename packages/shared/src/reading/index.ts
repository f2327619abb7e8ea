// Read Text: what the rest of the app may use.
export * from './ReadTextMode';
