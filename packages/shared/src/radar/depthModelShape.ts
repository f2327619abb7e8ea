// The sizes that the bundled depth model takes and gives.

export const DEPTH_INPUT = { width: 128, height: 160 };
export const DEPTH_OUTPUT = { width: 32, height: 40 };
