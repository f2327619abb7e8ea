// The three modes, in the order that a swipe goes through them.

export const MODES = ['walking', 'describe', 'readText'] as const;

export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = {
  walking: 'Walking',
  describe: 'Describe',
  readText: 'Read Text',
};

export function modeAfter(mode: Mode, steps: 1 | -1): Mode {
  return MODES[(MODES.indexOf(mode) + steps + MODES.length) % MODES.length];
}
