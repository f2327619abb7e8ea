// What each mode of the replay command provides.
import type { Frame } from '@forefeel/shared';

import type { Still } from '../node/openImage';
import type { ReplayInput } from './inputs';

export type View = Still & Pick<Frame, 'horizontalFovDeg'>;

export interface Replayer {
  /** The fields of one input's line. Time in `openView` is left out of `ms`. */
  run(input: ReplayInput, openView: () => Promise<View>): Promise<object>;
  close?(): Promise<void>;
}
