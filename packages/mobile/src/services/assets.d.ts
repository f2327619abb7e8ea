// Metro turns an imported file into the number of a bundled asset.
declare module '*.tflite' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
