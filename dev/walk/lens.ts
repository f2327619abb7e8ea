// The built-in walk's camera: a phone's main one, upright, at the lower chest.

export const HORIZONTAL_FOV_DEG = 52;
export const PHONE_HEIGHT_M = 1.2;

/** Drawn only when more detail is asked for than the preview has. */
export const FULL_SIZE = { width: 960, height: 1280 };
export const PREVIEW_SIZE = { width: 300, height: 400 };
export const SENSOR_SIZE = { width: 48, height: 64 };
