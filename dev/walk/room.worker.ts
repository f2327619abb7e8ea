// Draws the built-in walk off the page's thread, where software WebGL would make
// the ticks uneven.
import { expose } from 'comlink';

import { RoomCamera } from './scene/RoomCamera';

expose(new RoomCamera());
