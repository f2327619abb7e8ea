// From an engine's lines to legible blocks in reading order.
import type { Size, TextLine } from '../../services';
import type { OpenEnds } from '../text/containment';
import { Passage } from '../text/Passage';
import { boxAround, type Box } from './box';
import { isLegible, qualityOf, type Quality } from './legibility';
import { inReadingOrder } from './order';
import { levelledGroups } from './pieces';
import { rowsOf, type Row } from './rows';
import { stacksOf } from './stacks';

export interface Block extends Box {
  passage: Passage;
  /** Each row's open ends if the frame's edge may cut the block; else null. */
  cut: OpenEnds[] | null;
}

export interface Page extends Quality {
  blocks: Block[];
  /** How far clockwise most of the text lies, in whole quarter turns. */
  quarterTurns: number;
}

function blockOf(rows: Row[]): Block | [] {
  const passage = new Passage(rows.map(row => row.text).join('\n'));
  let [sure, characters] = [0, 0];
  for (const row of rows) {
    sure += row.confidence * row.text.length;
    characters += row.text.length;
  }
  if (!isLegible(passage, sure / characters)) return [];
  const isCut = rows.some(
    row => row.mayHideRows || row.open.start || row.open.end,
  );
  return {
    ...boxAround(rows),
    passage,
    cut: isCut ? rows.map(row => row.open) : null,
  };
}

/** `size` is that of the picture as the engine saw it. */
export function layOut(lines: readonly TextLine[], size: Size): Page {
  const groups = levelledGroups(lines, size);
  return {
    ...qualityOf(lines),
    blocks: groups.flatMap(({ pieces }) =>
      inReadingOrder(stacksOf(rowsOf(pieces)).flatMap(blockOf)),
    ),
    quarterTurns: Math.round((groups[0]?.angle ?? 0) / (Math.PI / 2)),
  };
}
