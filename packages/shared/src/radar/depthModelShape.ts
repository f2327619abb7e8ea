// The sizes that the bundled depth model takes and gives.

export const DEPTH_INPUT = { width: 160, height: 192 };
export const DEPTH_OUTPUT = { width: 40, height: 48 };
