// The ways in which the walker moves, and how fast.

/** What an ordinary walker does in a second. Turns go right, tilts go down. */
export const USUAL_PACE = {
  forwardM: 1.2,
  rightM: 0.6,
  turnDeg: 75,
  tiltDeg: 40,
};

export type Way = keyof typeof USUAL_PACE;
export type Move = Partial<Record<Way, number>>;

export interface Leg {
  move: Move;
  durationMs: number;
}

export function atUsualPace(move: Move): Leg {
  const seconds = (Object.keys(USUAL_PACE) as Way[]).map(
    way => Math.abs(move[way] ?? 0) / USUAL_PACE[way],
  );
  return { move, durationMs: Math.max(...seconds) * 1000 };
}
