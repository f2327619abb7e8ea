// The largest picture that the dev host and the replay command will open.

export const MAX_MEGAPIXELS = 110;
