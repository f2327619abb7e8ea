// What Describe says when it has nothing to name.
import type { Flaw } from '../glance';

export const COULD_NOT_DESCRIBE = "Couldn't describe this";

export const NOTHING_RECOGNISED =
  "Can't recognise anything here. There may still be things in the way.";

/** Naming only the sides would sound as if the way were clear. */
export const UNKNOWN_AHEAD = "Can't recognise what is ahead.";

export const FLAW_NOTICES: Record<Flaw, string> = {
  dark: 'It is too dark to see, or the camera is covered.',
  blank: 'The camera is covered, or is facing something plain like a wall.',
  blurred: 'The picture is blurred. Hold the phone still, or wipe the lens.',
};
