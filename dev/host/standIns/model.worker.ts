// LiteRT.js loads itself by importScripts, which only a classic worker has, and a
// classic worker has no static imports.

import('./modelService').then(() => postMessage('listening'), reportError);
